import { type ReactElement, useMemo } from "react";

import { MarkerBadge } from "@/markers/components/MarkerBadge";
import { formatDecimalPosition } from "@/markers/positionText";
import { useSettings } from "@/settings/hooks/useSettings";
import { TrackTile } from "@/tracks/components/TrackTile";
import type { SegmentPoint } from "@/tracks/track";
import { createThumbnailPath } from "@/tracks/trackThumbnail";
import { ListRow } from "@/ui/ListRow";
import { formatCount, formatQuantity, toDistanceQuantity } from "@/units/measurements";
import { formatMonthDay } from "@/units/time";

import { countTrackPoints, type FileItem, type FileTrack } from "../fileContents";
import type { PreviewItem, PreviewMarker, PreviewTrack } from "../importPreview";
import { getMarkerFields, getTrackFields } from "../itemFields";
import type { PointBuffer } from "../pointBuffer";

const THUMBNAIL_POINT_COUNT = 200;

interface PreviewRowProps<Item> {
  item: Item;
  points: PointBuffer;
  isChosen: boolean;
  onToggle(item: PreviewItem): void;
}

function samplePoints(track: FileTrack, points: PointBuffer): SegmentPoint[] {
  const step = Math.ceil(countTrackPoints(track) / THUMBNAIL_POINT_COUNT);
  const samples: SegmentPoint[] = [];
  let index = track.segments[0]?.start ?? 0;
  for (const [segmentIndex, { end }] of track.segments.entries()) {
    for (; index < end; index += step) samples.push({ ...points.get(index), segmentIndex });
  }
  return samples;
}

function joinDetails({ photos }: FileItem, details: string[]): string {
  return [...details, ...(photos ? [formatCount(photos.length, "photo")] : [])].join(" · ");
}

function TrackRow({ item: track, points, isChosen, onToggle }: PreviewRowProps<PreviewTrack>): ReactElement {
  const { distanceUnit } = useSettings();
  const { item, index, statistics } = track;
  const { name, color } = getTrackFields(item, index);
  const thumbnailPath = useMemo(() => createThumbnailPath(samplePoints(item, points)), [item, points]);
  const { startedAt, distanceM } = statistics;
  const date =
    startedAt === null ? [] : [`${formatMonthDay(startedAt)}, ${new Date(startedAt).getFullYear()}`];

  return (
    <ListRow
      title={name}
      subtitle={joinDetails(item, [...date, formatQuantity(toDistanceQuantity(distanceM, distanceUnit))])}
      leading={<TrackTile thumbnailPath={thumbnailPath} color={color} />}
      isChecked={isChosen}
      onPress={() => onToggle(track)}
    />
  );
}

function MarkerRow({ item: marker, isChosen, onToggle }: PreviewRowProps<PreviewMarker>): ReactElement {
  const { name, icon } = getMarkerFields(marker.item, marker.index);
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(marker.item, [formatDecimalPosition(marker.item, 5)])}
      leading={<MarkerBadge icon={icon} />}
      isChecked={isChosen}
      onPress={() => onToggle(marker)}
    />
  );
}

export function PreviewRow({ item, ...props }: PreviewRowProps<PreviewItem>): ReactElement {
  return item.kind === "track" ? <TrackRow item={item} {...props} /> : <MarkerRow item={item} {...props} />;
}
