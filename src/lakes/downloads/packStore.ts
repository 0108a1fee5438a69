import type { Database } from "@/database/database";
import { createObservableValue } from "@/system/observableValue";
import type { ObservableValue, SystemAdapters } from "@/system/systemAdapters";

import { isPackComplete, type OfflinePack, type PackRequest, type PackStatus } from "./offlinePack";

const TABLES = ["offline_packs"];

const SELECT_PACKS = `
  SELECT id, kind, lake_id AS lakeId, name, tileset_id AS tilesetId,
    min_lon AS minLon, min_lat AS minLat, max_lon AS maxLon, max_lat AS maxLat,
    min_zoom AS minZoom, max_zoom AS maxZoom,
    state, failure, progress, bytes, chart_bytes AS chartBytes, updated_at AS updatedAt
  FROM offline_packs ORDER BY rowid`;

const INSERT_PACK = `
  INSERT OR IGNORE INTO offline_packs (
    id, kind, lake_id, name, tileset_id, min_lon, min_lat, max_lon, max_lat, min_zoom, max_zoom,
    chart_bytes, updated_at, state, progress, bytes
  ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, 'queued', 0, 0)`;

const UPDATE_STATUS = `
  UPDATE offline_packs SET state = ?, failure = ?, progress = ?, bytes = ?, updated_at = ? WHERE id = ?`;

type PackRow = Omit<OfflinePack, "bbox"> & Record<"minLon" | "minLat" | "maxLon" | "maxLat", number>;

/** The offline_packs table, mirrored in memory because the map reads it on every camera change. */
export interface PackStore {
  /** Oldest first. A change replaces the array and the changed pack, and keeps the other objects. */
  packs: ObservableValue<readonly OfflinePack[]>;
  /** Changes only when a pack completes or stops being complete, and not with progress. */
  completePacks: ObservableValue<readonly OfflinePack[]>;
  findPack(packId: string): OfflinePack | null;
  /** Adds a queued pack, unless its id exists. */
  addPack(request: PackRequest): Promise<void>;
  /** Takes effect at once. A failed write is only logged: the next launch recovers from any stored status. */
  updateStatus(packId: string, changes: Partial<PackStatus>): void;
  /** Takes effect after the commit, so that a pack shown as downloaded stays so if the process ends. */
  completePack(packId: string): Promise<void>;
  deletePack(packId: string): Promise<void>;
}

type Dependencies = Pick<SystemAdapters, "clock" | "logError"> & { database: Database };

function toPack({ minLon, minLat, maxLon, maxLat, ...fields }: PackRow): OfflinePack {
  return { ...fields, bbox: [minLon, minLat, maxLon, maxLat] };
}

export async function createPackStore({ database, clock, logError }: Dependencies): Promise<PackStore> {
  const rows = await database.queryRows<PackRow>(SELECT_PACKS);
  const packs = createObservableValue<readonly OfflinePack[]>(rows.map(toPack));
  const completePacks = createObservableValue<readonly OfflinePack[]>(packs.get().filter(isPackComplete));

  // A change affects one pack, and a complete pack is never updated in place, so comparing counts is enough.
  packs.subscribe((changedPacks) => {
    const changedCompletePacks = changedPacks.filter(isPackComplete);
    if (changedCompletePacks.length !== completePacks.get().length) completePacks.set(changedCompletePacks);
  });

  function findPack(packId: string): OfflinePack | null {
    return packs.get().find((pack) => pack.id === packId) ?? null;
  }

  function applyChanges(packId: string, changes: Partial<PackStatus>): OfflinePack | null {
    const pack = findPack(packId);
    return pack && { ...pack, ...changes, updatedAt: clock.now() };
  }

  function replacePack(updatedPack: OfflinePack): void {
    packs.set(packs.get().map((pack) => (pack.id === updatedPack.id ? updatedPack : pack)));
  }

  async function writeStatus({ id, state, failure, progress, bytes, updatedAt }: OfflinePack): Promise<void> {
    const values = [state, failure, progress, bytes, updatedAt, id];
    await database.write(TABLES, (transaction) => transaction.run(UPDATE_STATUS, values));
  }

  return {
    packs,
    completePacks,
    findPack,

    async addPack(request) {
      const { id, kind, lakeId, name, tilesetId, bbox, minZoom, maxZoom, chartBytes } = request;
      const updatedAt = clock.now();
      const values = [id, kind, lakeId, name, tilesetId, ...bbox, minZoom, maxZoom, chartBytes, updatedAt];
      const { changes } = await database.write(TABLES, (transaction) => transaction.run(INSERT_PACK, values));
      if (changes === 0) return;
      const status: PackStatus = { state: "queued", failure: null, progress: 0, bytes: 0 };
      packs.set([...packs.get(), { ...request, ...status, updatedAt }]);
    },

    updateStatus(packId, changes) {
      const pack = applyChanges(packId, changes);
      if (!pack) return;
      replacePack(pack);
      writeStatus(pack).catch((error) => logError("updatePackStatus", error));
    },

    async completePack(packId) {
      const pack = applyChanges(packId, { state: "complete", progress: 1 });
      if (!pack) return;
      await writeStatus(pack);
      replacePack(pack);
    },

    async deletePack(packId) {
      await database.write(TABLES, (transaction) =>
        transaction.run("DELETE FROM offline_packs WHERE id = ?", [packId]),
      );
      packs.set(packs.get().filter((pack) => pack.id !== packId));
    },
  };
}
