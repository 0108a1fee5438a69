import { strFromU8, unzipSync } from "fflate";
import type { Feature, Geometry, Position } from "geojson";
import proj4 from "proj4";
import { read } from "shapefile";

type Projection = (position: Position) => Position;

/** Leaves other geometry types as they are, for validation to reject. */
function projectArea(geometry: Geometry, project: Projection): Geometry {
  const projectRings = (rings: Position[][]): Position[][] => rings.map((ring) => ring.map(project));
  // The geometry of a null shape is null, contrary to its type.
  if (geometry?.type === "Polygon") return { ...geometry, coordinates: projectRings(geometry.coordinates) };
  if (geometry?.type === "MultiPolygon")
    return { ...geometry, coordinates: geometry.coordinates.map(projectRings) };
  return geometry;
}

/** Reads the one polygon shapefile of a ZIP archive, and converts it from the projection of its .prj to WGS84. */
export async function readZippedShapefile(archive: Uint8Array): Promise<Feature[]> {
  const entries = Object.entries(unzipSync(archive, { filter: ({ name }) => !name.startsWith("__MACOSX/") }));

  function getEntry(extension: string): Uint8Array {
    const [entry, ...others] = entries.filter(([name]) => name.toLowerCase().endsWith(extension));
    if (!entry || others.length > 0)
      throw new Error(`the archive must contain exactly one ${extension} file`);
    return entry[1];
  }

  const converter = proj4(strFromU8(getEntry(".prj")), "WGS84");
  const { features } = await read(getEntry(".shp"), getEntry(".dbf"));
  return features.map((feature) => ({
    ...feature,
    geometry: projectArea(feature.geometry, (position) => converter.forward(position)),
  }));
}
