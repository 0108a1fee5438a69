import type { PackDefinition, PackProgress } from "./mapPacks";

/** "paused" is a queued pack that waits for a network connection. */
export type PackState = "queued" | "downloading" | "complete" | "failed" | "paused";

export type PackFailure =
  | "interrupted"
  | "tilePackLimit"
  /** The server has no chart for the lake. */
  | "chartUnavailable"
  /** The pack was complete, but its data is gone, as after restoring a backup to another phone. */
  | "dataMissing";

export interface PackRequest extends PackDefinition {
  kind: "lake" | "topo";
  lakeId: string | null;
  name: string;
  /** The size of the lake's tiles and features, which no other pack shares. Zero for a region. */
  chartBytes: number;
}

export interface PackStatus extends PackProgress {
  state: PackState;
  /** Set while `state` is "failed". */
  failure: PackFailure | null;
}

export interface OfflinePack extends PackRequest, PackStatus {
  updatedAt: number;
}

export const DATA_MISSING_STATUS: PackStatus = {
  state: "failed",
  failure: "dataMissing",
  progress: 0,
  bytes: 0,
};

export function isPackComplete(pack: OfflinePack | null): boolean {
  return pack?.state === "complete";
}
