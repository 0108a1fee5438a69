import type { Feature } from "geojson";
import { z } from "zod";

import type { PolygonRings } from "@/api/chartSchemas";
import { containsBox, padBox } from "@/geo/boundingBox";
import { getLinesBox } from "@/geo/polygon";
import type { Lake } from "@/lakes/catalog/lakeCatalog";

import { parseFeatures } from "../sources/parseSource";
import { areaGeometrySchema } from "../sources/sourceSchemas";
import { downloadBytes } from "./download";
import { readZippedShapefile } from "./readShapefile";

/** Allows for datum shifts and small edits since the catalogue's bounds were measured. */
const BOUNDS_TOLERANCE_M = 100;

const shapeSchema = z
  .object({ properties: z.object({ NAME: z.string().nullable() }), geometry: areaGeometrySchema })
  .transform(({ properties, geometry }) => ({ name: properties.NAME, polygons: geometry }));

type Shape = z.infer<typeof shapeSchema>;

export type CatalogLake = Pick<Lake, "id" | "name" | "alternateNames" | "bbox">;

export interface Shorelines {
  lakes: Feature[];
  otherLakes: Feature[];
}

/** Names repeat across the state, and one lake can be several shapes. */
function isPartOfLake({ name, polygons }: Shape, lake: CatalogLake): boolean {
  return (
    [lake.name, ...lake.alternateNames].includes(name ?? "") &&
    containsBox(padBox(lake.bbox, BOUNDS_TOLERANCE_M), getLinesBox(polygons.flat()))
  );
}

function createFeature(properties: Feature["properties"], coordinates: PolygonRings[]): Feature {
  return { type: "Feature", properties, geometry: { type: "MultiPolygon", coordinates } };
}

/** Downloads Florida DEP's lake polygons, and separates the catalogue's lakes from the rest. */
export async function fetchShorelines(url: URL, catalog: readonly CatalogLake[]): Promise<Shorelines> {
  const features = await readZippedShapefile(await downloadBytes(url)).catch((error: unknown) => {
    // proj4 throws strings.
    throw new Error(`${url}: ${(error as Error).message ?? error}`, { cause: error });
  });
  const otherShapes = new Set(parseFeatures(shapeSchema, features, url.href));

  const lakes = catalog.map((lake) => {
    const { id, name, bbox } = lake;
    const shapes = [...otherShapes].filter((shape) => isPartOfLake(shape, lake));
    if (shapes.length === 0) throw new Error(`${url}: no shape named "${name}" within ${bbox} for ${id}`);
    shapes.forEach((shape) => otherShapes.delete(shape));
    return createFeature(
      { id, name },
      shapes.flatMap(({ polygons }) => polygons),
    );
  });
  return {
    lakes,
    otherLakes: [...otherShapes].map(({ name, polygons }) => createFeature({ name }, polygons)),
  };
}
