// Usage: npm run points:import -- FILE.geojson
import { readFile } from "node:fs/promises";

import { databaseConfigurationSchema, parseConfiguration } from "../configuration";
import { parsePointCollection, type PointRow, upsertPoints } from "../points/pointImport";
import { openMigratedDatabase } from "./openMigratedDatabase";
import { describeError, runCommand } from "./runCommand";

async function readPoints(filePath: string): Promise<PointRow[]> {
  try {
    // Unlike Buffer's own decoding, TextDecoder drops a byte order mark.
    return parsePointCollection(JSON.parse(new TextDecoder().decode(await readFile(filePath))));
  } catch (cause) {
    throw new Error(`Imported nothing from ${filePath}: ${describeError(cause)}`, { cause });
  }
}

runCommand(async () => {
  const [filePath, ...extraArguments] = process.argv.slice(2);
  if (!filePath || extraArguments.length > 0) throw new Error("Usage: npm run points:import -- FILE.geojson");
  const { DATABASE_URL } = parseConfiguration(databaseConfigurationSchema, process.env);
  const points = await readPoints(filePath);

  const { database, pool } = await openMigratedDatabase(DATABASE_URL);
  await upsertPoints(database, points);
  await pool.end();
  console.log(`Imported ${points.length} ${points.length === 1 ? "point" : "points"}`);
});
