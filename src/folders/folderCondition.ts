import type { SqlCondition } from "@/database/sqlFragments";

/** A null `folderId` matches every item. The two forms are separate so that each can use its index. */
export function getFolderCondition(folderId: string | null): SqlCondition {
  return folderId === null
    ? { sql: "TRUE", parameters: [] }
    : { sql: "folder_id = ?", parameters: [folderId] };
}
