import { type ReactElement, useCallback, useMemo } from "react";

import type { BoundingBox } from "@/geo/boundingBox";
import { useMapRegion } from "@/map/hooks/useMap";
import { useDatabase, useLiveQuery } from "@/ui/hooks/useLiveQuery";
import { useObservableValue } from "@/ui/hooks/useSystem";

import { useTrackService } from "../hooks/useTrackService";
import {
  type MapTrack,
  MAX_FULL_DETAIL_POINT_COUNT,
  readMapTracksJson,
  snapToGrid,
  WORLD_BOUNDS,
} from "../trackFeatures";
import { TRACK_TABLES } from "../trackRepository";
import { FocusedTrackLayers } from "./FocusedTrackLayers";
import { TrackLineSource } from "./TrackLineSource";

const MIN_DETAIL_ZOOM = 14;

/** Coarse lines everywhere, and detailed lines around the view once it is close enough to show the difference. */
function TieredTrackLines(props: { tracks: readonly MapTrack[]; focusedTrackId?: string }): ReactElement {
  const region = useMapRegion();
  const [west, south, east, north] = snapToGrid(region.bounds);
  const bounds = useMemo((): BoundingBox => [west, south, east, north], [east, north, south, west]);
  const isClose = region.zoomLevel >= MIN_DETAIL_ZOOM;

  return (
    <>
      <TrackLineSource
        {...props}
        id="tracks-overview"
        resolution="overview"
        bounds={WORLD_BOUNDS}
        maxzoom={MIN_DETAIL_ZOOM}
      />
      {isClose && (
        <TrackLineSource
          {...props}
          id="tracks-nearby"
          resolution="detail"
          bounds={bounds}
          minzoom={MIN_DETAIL_ZOOM}
        />
      )}
    </>
  );
}

/** The visible finished tracks. The recorder draws the live one. */
export function TrackLayers(): ReactElement {
  const database = useDatabase();
  const focusedTrack = useObservableValue(useTrackService().focusedTrack);
  const loadTracksJson = useCallback(() => readMapTracksJson(database), [database]);
  const tracksJson = useLiveQuery(TRACK_TABLES, loadTracksJson).data ?? "[]";
  const tracks = useMemo((): MapTrack[] => JSON.parse(tracksJson), [tracksJson]);
  const pointCount = tracks.reduce((sum, track) => sum + track.pointCount, 0);
  const lineProps = { tracks, focusedTrackId: focusedTrack?.id };

  return (
    <>
      {pointCount > MAX_FULL_DETAIL_POINT_COUNT ? (
        <TieredTrackLines {...lineProps} />
      ) : (
        <TrackLineSource {...lineProps} id="tracks" resolution="detail" bounds={WORLD_BOUNDS} />
      )}
      {focusedTrack?.state === "finished" && (
        <FocusedTrackLayers key={focusedTrack.id} track={focusedTrack} />
      )}
    </>
  );
}
