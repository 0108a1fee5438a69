import { useCallback } from "react";

import { useLiveQuery } from "@/ui/hooks/useLiveQuery";
import type { LoadResult } from "@/ui/hooks/useLoader";

import type { Photo, PhotoOwner } from "../photo";
import { usePhotoService } from "./usePhotoService";

const PHOTO_TABLES = ["photos"];

export function usePhotos({ kind, id }: PhotoOwner): LoadResult<Photo[]> {
  const { listPhotos } = usePhotoService();
  return useLiveQuery(
    PHOTO_TABLES,
    useCallback(() => listPhotos(kind, [id]), [id, kind, listPhotos]),
  );
}
