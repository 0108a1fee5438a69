import type { Checkpoint } from "@/exchange/checkpoint";
import type { TrackStatistics } from "@/tracks/track";

import type { FileContents, FileMarker, FileTrack } from "./fileContents";
import { getFolderName } from "./itemFields";
import type { PointBuffer } from "./pointBuffer";
import { computeTrackStatistics } from "./trackStatistics";

const MARKERS_PER_CHECKPOINT = 4096;

/** `index` is the position among the file's items of the same kind. */
export interface PreviewTrack {
  kind: "track";
  index: number;
  item: FileTrack;
  statistics: TrackStatistics;
}

export interface PreviewMarker {
  kind: "marker";
  index: number;
  item: FileMarker;
}

export type PreviewItem = PreviewTrack | PreviewMarker;

export interface ImportPreview extends Pick<
  FileContents,
  "invalidCount" | "unsupportedCount" | "hasNetworkLink"
> {
  folderName: string;
  tracks: PreviewTrack[];
  markers: PreviewMarker[];
  points: PointBuffer;
  photoCount: number;
}

export async function createImportPreview(
  fileName: string | null,
  contents: FileContents,
  checkpoint: Checkpoint,
): Promise<ImportPreview> {
  const { points, invalidCount, unsupportedCount, hasNetworkLink } = contents;
  const tracks: PreviewTrack[] = [];
  const markers: PreviewMarker[] = [];
  let photoCount = 0;

  for (const item of contents.tracks) {
    const statistics = await computeTrackStatistics(item, points, checkpoint);
    tracks.push({ kind: "track", index: tracks.length, item, statistics });
    photoCount += item.photos?.length ?? 0;
    await checkpoint();
  }
  for (const item of contents.markers) {
    markers.push({ kind: "marker", index: markers.length, item });
    photoCount += item.photos?.length ?? 0;
    if (markers.length % MARKERS_PER_CHECKPOINT === 0) await checkpoint();
  }

  const folderName = getFolderName(fileName, contents.title);
  return { folderName, tracks, markers, points, photoCount, invalidCount, unsupportedCount, hasNetworkLink };
}

export function getSkippedCount({ invalidCount, unsupportedCount }: ImportPreview): number {
  return invalidCount + unsupportedCount;
}
