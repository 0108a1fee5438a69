import type { Checkpoint } from "@/exchange/checkpoint";
import type { TrackStatistics } from "@/tracks/track";
import { formatCount } from "@/units/measurements";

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

export function describeSkippedEntries({ invalidCount, unsupportedCount }: ImportPreview): string {
  const causes = [
    invalidCount > 0 && `${formatCount(invalidCount, "entry", "entries")} with no valid position`,
    unsupportedCount > 0 &&
      formatCount(unsupportedCount, "shape, overlay or link", "shapes, overlays or links"),
  ];
  return `Skipped ${causes.filter(Boolean).join(", and ")}.`;
}

/** Explains a readable file that has no tracks or markers. */
export function describeEmptyFile(preview: ImportPreview): string {
  if (preview.hasNetworkLink) {
    return "It only links to a map online. Export that map again with its data in the file, not as a network link.";
  }
  return getSkippedCount(preview) > 0
    ? describeSkippedEntries(preview)
    : "Check that something was selected when the file was saved.";
}
