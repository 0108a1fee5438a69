import type { Database, Reader } from "@/database/database";
import type { Coordinate } from "@/geo/coordinate";
import type { LocationFix } from "@/location/locationFix";

import { type AlarmCause, type AnchorWatch, DEFAULT_RADIUS_M } from "./anchorWatch";

export const SWING_TABLE = "anchor_swing_points";
const WATCH_TABLE = "anchor_watch";
const SWING_DURATION_MS = 30 * 60_000;

interface WatchRow {
  is_armed: number;
  lat: number;
  lon: number;
  radius_m: number;
  last_fix_at: number;
  last_accurate_fix_at: number;
  outside_fix_count: number;
  drift_m: number | null;
  alarm_cause: AlarmCause | null;
  triggered_at: number | null;
  dismissed_at: number | null;
}

function toWatch(row: WatchRow): AnchorWatch {
  return {
    anchor: { lat: row.lat, lon: row.lon },
    radiusM: row.radius_m,
    lastFixAt: row.last_fix_at,
    lastAccurateFixAt: row.last_accurate_fix_at,
    outsideFixCount: row.outside_fix_count,
    driftM: row.drift_m,
    alarm:
      row.alarm_cause === null || row.triggered_at === null
        ? null
        : { cause: row.alarm_cause, triggeredAt: row.triggered_at, dismissedAt: row.dismissed_at },
  };
}

/** `watch` is null when disarmed. `radiusM` is that of the current or the previous watch. */
export async function loadWatch(reader: Reader): Promise<{ watch: AnchorWatch | null; radiusM: number }> {
  const row = await reader.queryRow<WatchRow>("SELECT * FROM anchor_watch");
  return { watch: row?.is_armed ? toWatch(row) : null, radiusM: row?.radius_m ?? DEFAULT_RADIUS_M };
}

/** Stores `watch`, appends `swingFixes` to the swing and deletes the expired part of the swing. */
export function saveWatch(
  database: Database,
  watch: AnchorWatch,
  swingFixes: readonly LocationFix[],
): Promise<void> {
  const changedTables = swingFixes.length > 0 ? [WATCH_TABLE, SWING_TABLE] : [WATCH_TABLE];
  return database.write(changedTables, async (transaction) => {
    await transaction.run("REPLACE INTO anchor_watch VALUES (1, 1, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)", [
      watch.anchor.lat,
      watch.anchor.lon,
      watch.radiusM,
      watch.lastFixAt,
      watch.lastAccurateFixAt,
      watch.outsideFixCount,
      watch.driftM,
      watch.alarm?.cause ?? null,
      watch.alarm?.triggeredAt ?? null,
      watch.alarm?.dismissedAt ?? null,
    ]);
    for (const { time, lat, lon } of swingFixes) {
      await transaction.run("REPLACE INTO anchor_swing_points VALUES (?, ?, ?)", [time, lat, lon]);
    }
    await transaction.run("DELETE FROM anchor_swing_points WHERE time <= ?", [
      watch.lastFixAt - SWING_DURATION_MS,
    ]);
  });
}

/** Keeps the radius for the next watch, and erases where the boat was. */
export function saveDisarmed(database: Database): Promise<void> {
  return database.write([WATCH_TABLE, SWING_TABLE], (transaction) =>
    transaction.runScript(
      "UPDATE anchor_watch SET is_armed = 0, lat = 0, lon = 0; DELETE FROM anchor_swing_points",
    ),
  );
}

export function listSwingPoints(reader: Reader): Promise<Coordinate[]> {
  return reader.queryRows("SELECT lat, lon FROM anchor_swing_points ORDER BY time");
}
