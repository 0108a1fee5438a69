import type { Reader } from "@/database/database";
import { queryIds } from "@/database/queryValues";
import { NAME_SORT_TERMS } from "@/database/sqlFragments";
import { getFolderCondition } from "@/folders/folderCondition";

import type { Track } from "./track";
import { queryTracks } from "./trackRepository";

const SORT_CLAUSES = { date: "date DESC, key DESC", name: `${NAME_SORT_TERMS}, key` } as const;

export type TrackSort = keyof typeof SORT_CLAUSES;

export function listTracks(
  reader: Reader,
  { folderId, sort, limit }: { folderId: string | null; sort: TrackSort; limit: number },
): Promise<Track[]> {
  const { sql, parameters } = getFolderCondition(folderId);
  return queryTracks(reader, `WHERE ${sql} ORDER BY ${SORT_CLAUSES[sort]} LIMIT ?`, [...parameters, limit]);
}

/** The track that is being recorded can be neither shared nor deleted, so it is not selectable. */
export function listSelectableTrackIds(reader: Reader, folderId: string | null): Promise<string[]> {
  const { sql, parameters } = getFolderCondition(folderId);
  return queryIds(reader, `SELECT id FROM listed_tracks WHERE state = 'finished' AND ${sql}`, parameters);
}
