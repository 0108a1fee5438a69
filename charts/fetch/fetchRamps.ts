import { strFromU8 } from "fflate";
import type { Feature } from "geojson";
import { z } from "zod";

import { parseFeatures, parseSourceJson } from "../sources/parseSource";
import { rampFeatureSchema } from "../sources/sourceSchemas";
import { downloadBytes } from "./download";

const PAGE_SIZE = 1000;
const OPEN_STATUS = "Open for Business";
const PUBLIC_ACCESS_PATTERN = /General Public Use/;
const MISSING_TEXT_PATTERN = /^(unknown|n\/a|)$/i;

const textSchema = z
  .string()
  .nullable()
  .transform((text) => (text === null || MISSING_TEXT_PATTERN.test(text.trim()) ? null : text.trim()));

const attributesSchema = z.object({
  RampID: z.string(),
  RampName: textSchema,
  RampType: textSchema,
  WaterBodyName: textSchema,
  AccessType: textSchema,
  Status: textSchema,
  TotalLanes: z.number().nullable(),
  isFeeRequired: textSchema,
  Hours: textSchema,
});

const recordSchema = z.object({
  attributes: attributesSchema,
  geometry: z.object({ x: z.number(), y: z.number() }).nullish(),
});

/** ArcGIS reports an error with status 200 and an `error` member. */
const pageSchema = z.object({
  error: z.object({ code: z.number(), message: z.string() }).optional(),
  features: z.array(recordSchema).default([]),
  exceededTransferLimit: z.boolean().default(false),
});

type RampRecord = z.infer<typeof recordSchema>;

async function fetchPage(queryUrl: URL, offset: number): Promise<z.infer<typeof pageSchema>> {
  const url = new URL(queryUrl);
  url.search = new URLSearchParams({
    where: "1=1",
    outFields: Object.keys(attributesSchema.shape).join(","),
    outSR: "4326",
    orderByFields: "RampID",
    resultOffset: String(offset),
    resultRecordCount: String(PAGE_SIZE),
    f: "json",
  }).toString();
  const location = `${queryUrl} at resultOffset ${offset}`;
  const page = parseSourceJson(pageSchema, strFromU8(await downloadBytes(url)), location);
  if (page.error) throw new Error(`${location}: ArcGIS error ${page.error.code}: ${page.error.message}`);
  return page;
}

/** Returns nothing for a ramp that is closed, restricted or has no position. */
function toPublicRamp({ attributes, geometry }: RampRecord): Feature[] {
  const isPublic =
    attributes.Status === OPEN_STATUS && PUBLIC_ACCESS_PATTERN.test(attributes.AccessType ?? "");
  if (!isPublic || !geometry) return [];
  const properties = {
    id: attributes.RampID,
    name: attributes.RampName ?? "Boat ramp",
    rampType: attributes.RampType,
    waterBody: attributes.WaterBodyName,
    hours: attributes.Hours,
    feeRequired: attributes.isFeeRequired,
    laneCount: attributes.TotalLanes || null,
  };
  return [
    { type: "Feature", properties, geometry: { type: "Point", coordinates: [geometry.x, geometry.y] } },
  ];
}

/** Downloads FWC's boat ramp inventory page by page, and returns the ramps that are open to the public. */
export async function fetchRamps(
  queryUrl: URL,
  reportProgress: (message: string) => void,
): Promise<Feature[]> {
  const records: RampRecord[] = [];
  let hasNextPage = true;
  while (hasNextPage) {
    const page = await fetchPage(queryUrl, records.length);
    hasNextPage = page.exceededTransferLimit;
    // A service without paging repeats its first page for ever.
    const [firstRecord] = page.features;
    if (hasNextPage && (!firstRecord || firstRecord.attributes.RampID === records[0]?.attributes.RampID)) {
      throw new Error(`${queryUrl}: paging did not advance at resultOffset ${records.length}`);
    }
    records.push(...page.features);
    reportProgress(`Ramp records received: ${records.length}`);
  }

  const ramps = records.flatMap(toPublicRamp);
  if (ramps.length === 0)
    throw new Error(`${queryUrl}: none of ${records.length} records is an open public ramp`);
  // Refuses here what the build would refuse later, while the earlier files are still in place.
  parseFeatures(rampFeatureSchema, ramps, queryUrl.href);
  return ramps;
}
