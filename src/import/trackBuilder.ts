import type { FilePoint } from "@/exchange/filePoint";
import { isValidCoordinate } from "@/geo/coordinate";

import type { FileContents, FileItem, FileTrack, PointRange } from "./fileContents";

/** Collects the points of one track, leaving out invalid points and empty segments. */
export class TrackBuilder {
  private readonly segments: PointRange[] = [];
  private openSegment: PointRange | null = null;
  private hasInvalidPoint = false;

  constructor(private readonly contents: FileContents) {}

  /** Returns the point's index in `contents.points`, or null if it was skipped. */
  addPoint(point: FilePoint): number | null {
    if (!isValidCoordinate(point)) {
      this.contents.invalidCount++;
      this.hasInvalidPoint = true;
      return null;
    }

    const { points } = this.contents;
    if (!this.openSegment) {
      this.openSegment = { start: points.length, end: points.length };
      this.segments.push(this.openSegment);
    }
    points.append(point);
    return this.openSegment.end++;
  }

  endSegment(): void {
    this.openSegment = null;
  }

  /** Returns null for a track with no valid point. */
  finish(item: FileItem): FileTrack | null {
    if (this.segments.length === 0) {
      if (!this.hasInvalidPoint) this.contents.invalidCount++;
      return null;
    }
    const track = { ...item, segments: this.segments };
    this.contents.tracks.push(track);
    return track;
  }
}
