import type { BoundingBox } from "@/geo/boundingBox";
import type { Coordinate } from "@/geo/coordinate";

import type { TrackColor } from "./trackColors";

/** Anything faster is a GPS error. */
export const MAX_SPEED_MS = 40;

export type TrackState = "recording" | "paused" | "finished";

/** Points of one segment are consecutive. Distance and lines never cross segments. */
export interface SegmentPoint extends Coordinate {
  segmentIndex: number;
}

export interface TrackPoint extends SegmentPoint {
  time: number | null;
  elevationM: number | null;
  speedMs: number | null;
  accuracyM: number | null;
}

/** The values that need times are null for an imported track that has none. */
export interface TrackStatistics {
  startedAt: number | null;
  endedAt: number | null;
  distanceM: number;
  durationS: number | null;
  maxSpeedMs: number | null;
}

/** The statistics, `pointCount`, `bounds` and `thumbnailPath` are set when the track is finished. */
export interface Track extends TrackStatistics {
  /** The compact key that points and chunks refer to. */
  key: number;
  id: string;
  name: string;
  color: TrackColor;
  notes: string;
  folderId: string | null;
  isVisible: boolean;
  state: TrackState;
  source: "recorded" | "imported";
  /** `startedAt`, or the time of the import for a track without times. */
  date: number;
  pointCount: number;
  bounds: BoundingBox | null;
  thumbnailPath: string;
}
