import { proxy } from "valtio/vanilla";
import { z } from "zod";

import type { Database } from "@/database/database";
import { DEPTH_UNITS, DISTANCE_UNITS } from "@/units/measurements";

export const MIN_GPS_INTERVAL_S = 1;
export const MAX_GPS_INTERVAL_S = 30;

const settingsSchema = z.object({
  distanceUnit: z.enum(DISTANCE_UNITS).default("mi"),
  depthUnit: z.enum(DEPTH_UNITS).default("ft"),
  keepAwake: z.boolean().default(false),
  gpsIntervalS: z.int().min(MIN_GPS_INTERVAL_S).max(MAX_GPS_INTERVAL_S).default(2),
  mapMode: z.enum(["offline", "satellite", "roads"]).default("offline"),
  expanded: z.boolean().default(false),
  communityLayer: z.boolean().default(false),
  mapTelemetry: z.boolean().default(false),
  hasAcceptedChartNotice: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsService {
  /** A valtio proxy of the stored settings. */
  values: Readonly<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export async function createSettingsService(database: Database): Promise<SettingsService> {
  const rows = await database.queryRows<{ name: string; value_json: string }>("SELECT * FROM settings");
  const storedValues = Object.fromEntries(rows.map((row) => [row.name, JSON.parse(row.value_json)]));
  const values = proxy(settingsSchema.parse(storedValues));

  return {
    values,
    async updateSettings(changes) {
      settingsSchema.parse(changes);
      await database.write(["settings"], async (transaction) => {
        for (const [name, value] of Object.entries(changes)) {
          await transaction.run("REPLACE INTO settings VALUES (?, ?)", [name, JSON.stringify(value)]);
        }
      });
      Object.assign(values, changes);
    },
  };
}
