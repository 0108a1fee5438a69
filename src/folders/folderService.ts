import type { Database } from "@/database/database";
import { queryIds } from "@/database/queryValues";
import { type BoundingBox, mergeBoxes } from "@/geo/boundingBox";
import { createObservableValue, type WritableValue } from "@/system/observableValue";
import type { SystemAdapters } from "@/system/systemAdapters";

import { type FolderSummary, listFolderSummaries } from "./folderTotals";
import { itemNameSchema } from "./itemName";

/** One kind of item that folders hold. The track and marker services each add theirs. */
export interface FolderContent {
  purgeFolderItems(folderId: string): Promise<void>;
  getFolderBounds(folderId: string): Promise<BoundingBox | null>;
}

export interface ItemSelection {
  trackIds: readonly string[];
  markerIds: readonly string[];
}

export interface FolderService {
  /** What the share screen exports. It is passed here because 10,000 ids do not fit in a route's URL. */
  shareSelection: WritableValue<ItemSelection>;
  addContent(content: FolderContent): void;
  /** Purges the folders that an earlier process left hidden. */
  start(): Promise<void>;
  /** Creates a folder whose items are absent from lists, counts and the map until `publishFolder`. */
  createPendingFolder(name: string): Promise<string>;
  publishFolder(folderId: string): Promise<void>;
  renameFolder(folderId: string, name: string): Promise<void>;
  /** Deletes a pending or published folder with its items and their photo files. */
  deleteFolderWithItems(folderId: string): Promise<void>;
  deleteFolderKeepingItems(folderId: string): Promise<void>;
  listFolders(): Promise<FolderSummary[]>;
  getFolderBounds(folderId: string): Promise<BoundingBox | null>;
}

type Dependencies = Pick<SystemAdapters, "clock" | "createUuid"> & { database: Database };

export function createFolderService({ database, clock, createUuid }: Dependencies): FolderService {
  const contents: FolderContent[] = [];
  // "Open with" can start an import before `start` has run.
  const idsCreatedByThisProcess = new Set<string>();

  async function writeFolder(sql: string, parameters: (string | number)[]): Promise<void> {
    await database.write(["folders"], (transaction) => transaction.run(sql, parameters));
  }

  async function purgeFolder(folderId: string): Promise<void> {
    for (const content of contents) await content.purgeFolderItems(folderId);
    await writeFolder("DELETE FROM folders WHERE id = ?", [folderId]);
  }

  return {
    shareSelection: createObservableValue<ItemSelection>({ trackIds: [], markerIds: [] }),

    addContent(content) {
      contents.push(content);
    },

    async start() {
      for (const id of await queryIds(database, "SELECT id FROM folders WHERE is_hidden")) {
        if (!idsCreatedByThisProcess.has(id)) await purgeFolder(id);
      }
    },

    async createPendingFolder(name) {
      const folderId = createUuid();
      idsCreatedByThisProcess.add(folderId);
      await writeFolder("INSERT INTO folders VALUES (?, ?, TRUE, ?)", [folderId, name, clock.now()]);
      return folderId;
    },

    publishFolder: (folderId) => writeFolder("UPDATE folders SET is_hidden = FALSE WHERE id = ?", [folderId]),

    async renameFolder(folderId, name) {
      await writeFolder("UPDATE folders SET name = ? WHERE id = ?", [itemNameSchema.parse(name), folderId]);
    },

    async deleteFolderWithItems(folderId) {
      await writeFolder("UPDATE folders SET is_hidden = TRUE WHERE id = ?", [folderId]);
      await purgeFolder(folderId);
    },

    // The items' foreign keys are ON DELETE SET NULL.
    deleteFolderKeepingItems: (folderId) => writeFolder("DELETE FROM folders WHERE id = ?", [folderId]),

    listFolders: () => listFolderSummaries(database),

    async getFolderBounds(folderId) {
      const boxes = await Promise.all(contents.map((content) => content.getFolderBounds(folderId)));
      const presentBoxes = boxes.filter((box) => box !== null);
      return presentBoxes.length > 0 ? presentBoxes.reduce(mergeBoxes) : null;
    },
  };
}
