import { z } from "zod";

import { chartIndexEntrySchema } from "@/api/chartSchemas";

import catalogJson from "./lakeCatalog.json";

/** `npm run charts:build -- --update-catalog` measures `sizeBytes` and `chartBounds`. */
const lakeSchema = chartIndexEntrySchema.pick({ id: true, sizeBytes: true, chartBounds: true }).extend({
  name: z.string(),
  alternateNames: z.array(z.string()),
  /** The county that the lake is filed under; `counties` lists all that it touches. */
  county: z.string(),
  counties: z.array(z.string()),
  areaAcres: z.number(),
  /** The bounds of the shoreline. */
  bbox: chartIndexEntrySchema.shape.chartBounds,
});

export type Lake = z.infer<typeof lakeSchema>;

/** The lakes that have a chart, largest first. */
export function loadLakeCatalog(): Lake[] {
  return z.array(lakeSchema).parse(catalogJson);
}
