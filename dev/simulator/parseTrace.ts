import { parse } from "csv-parse/browser/esm/sync";

import type { LocationFix } from "@/location/locationFix";

const DEFAULT_ACCURACY_M = 5;

function parseOptionalNumber(text: string | undefined): number | null {
  return text ? Number(text) : null;
}

/** Reads a CSV file with the columns time, lat, lon and, optionally, accuracyM, speedMs and ele. */
export function parseTrace(csvText: string): LocationFix[] {
  const rows = parse<Record<string, string>>(csvText, {
    columns: true,
    bom: true,
    skip_empty_lines: true,
    trim: true,
  });
  const missingColumn = ["time", "lat", "lon"].find((column) => rows[0]?.[column] === undefined);
  if (missingColumn) throw new Error(`The trace has no rows with a "${missingColumn}" column`);

  return rows.map((row) => {
    const speedMs = parseOptionalNumber(row.speedMs);
    return {
      time: Date.parse(row.time ?? ""),
      lat: parseOptionalNumber(row.lat) ?? NaN,
      lon: parseOptionalNumber(row.lon) ?? NaN,
      accuracyM: parseOptionalNumber(row.accuracyM) ?? DEFAULT_ACCURACY_M,
      speedMs: speedMs !== null && speedMs >= 0 ? speedMs : null,
      headingDeg: null,
      elevationM: parseOptionalNumber(row.ele),
    };
  });
}
