import type { BoundingBox } from "@/geo/boundingBox";
import { getDistanceM } from "@/geo/distance";
import {
  type DistanceUnit,
  formatByteCount,
  formatNumber,
  METERS_PER_UNIT,
  type Quantity,
} from "@/units/measurements";

import type { OfflinePack, PackFailure, PackRequest } from "./downloads/offlinePack";
import { estimateBaseMapBytes } from "./downloads/tilePacks";

export const FAILURE_EXPLANATIONS: Record<PackFailure, string> = {
  interrupted: "Check your connection and free space. Retry picks up where it stopped.",
  tilePackLimit:
    "Your phone holds as much offline map as it can. Delete a lake or region you no longer need, then retry.",
  chartUnavailable: "This lake's chart can't be downloaded right now. Try again later.",
  dataMissing:
    "The map was removed from this phone, which can happen after restoring a backup. Retry downloads it again.",
};

function formatPercentage(progress: number): string {
  return `${Math.round(progress * 100)}%`;
}

function describeFailure({ failure, progress }: OfflinePack): string {
  if (failure === "tilePackLimit") return "Offline map limit reached";
  if (failure === "chartUnavailable") return "Chart not available";
  if (failure === "dataMissing") return "Needs downloading again";
  return progress > 0 ? `Download stopped at ${formatPercentage(progress)}` : "Couldn't download";
}

export function describePackState(pack: OfflinePack): string {
  switch (pack.state) {
    case "queued":
      return "Waiting to download";
    case "paused":
      return "Waiting for a connection";
    case "downloading":
      return `Downloading · ${formatPercentage(pack.progress)}`;
    case "failed":
      return describeFailure(pack);
    case "complete":
      return "On this phone";
  }
}

export function toAreaQuantity([west, south, east, north]: BoundingBox, unit: DistanceUnit): Quantity {
  const lat = (south + north) / 2;
  const widthM = getDistanceM({ lat, lon: west }, { lat, lon: east });
  const heightM = getDistanceM({ lat: south, lon: west }, { lat: north, lon: west });
  const area = (widthM * heightM) / METERS_PER_UNIT[unit] ** 2;
  return { value: formatNumber(area, area < 10 ? 1 : 0), unit: `sq ${unit}` };
}

/** The stored size of a complete pack, or else an estimate, marked with a tilde, of its chart and base map. */
export function formatDownloadSize({ bbox, chartBytes }: PackRequest, pack: OfflinePack | null): string {
  if (pack?.state === "complete") return formatByteCount(pack.bytes);
  return `~${formatByteCount(chartBytes + estimateBaseMapBytes(bbox, []))}`;
}
