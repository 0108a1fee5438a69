import type { SqlValue } from "./database";

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

/** Matches the values of one JSON array parameter, so a statement takes any number of ids. */
export const IN_JSON_ARRAY = "IN (SELECT value FROM json_each(?))";

/** The expressions that read `columnCount` columns from a `json_each` row whose value is an array. */
export function selectJsonColumns(columnCount: number): string {
  return Array.from({ length: columnCount }, (_, index) => `value ->> ${index}`).join(", ");
}

/** Sorts "Pin 9" before "Pin 10", regardless of case. Released indexes hold these terms, so they must not change. */
export const NAME_SORT_TERMS = "rtrim(name, '0123456789') COLLATE NOCASE, length(name), name";
