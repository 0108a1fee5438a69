import type { BoundingBox } from "@/geo/boundingBox";

export interface PackDefinition {
  id: string;
  bbox: BoundingBox;
  minZoom: number;
  maxZoom: number;
  /** The lake's chart. Null for a topographic region, which holds the Outdoors style alone. */
  tilesetId: string | null;
}

export interface PackProgress {
  /** From 0 to 1. */
  progress: number;
  bytes: number;
}

export interface StoredPack {
  id: string;
  isComplete: boolean;
}

/** Mapbox refused a pack because the device would hold more tile packs than it allows. */
export class TilePackLimitError extends Error {}

/** The map's offline tile storage. The caller runs one download at a time. */
export interface MapPacks {
  /**
   * Downloads a pack, reusing the tiles that an earlier attempt with the same id stored. Resolves once
   * every tile is stored. Rejects on failure, keeping the stored tiles, and when the pack is deleted.
   */
  createPack(definition: PackDefinition, onProgress: (progress: PackProgress) => void): Promise<void>;
  /** Stops the pack's download and frees the tiles that no other pack uses. Ignores an unknown id. */
  deletePack(packId: string): Promise<void>;
  /** Must not be called during a download: Mapbox would lose the handle that cancels it. */
  list(): Promise<StoredPack[]>;
}
