import { readFileSync } from "node:fs";
import path from "node:path";

import { MIGRATIONS } from "@/migrations";
import { openDatabase } from "@/database/openDatabase";

import { openNodeConnection } from "../../dev/node/nodeConnection";
import { listTracks } from "../recording/recordingSupport";
import { launchTestApp } from "../support/launchTestApp";

const SCHEMA_SQL = "SELECT name, sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name";

async function openVersion1() {
  const connection = openNodeConnection();
  await connection.execAsync(readFileSync(path.join(__dirname, "fixtures/version1.sql"), "utf8"));
  return connection;
}

it("migrates version 1 to the schema of a fresh install", async () => {
  const migrated = await openDatabase(await openVersion1(), MIGRATIONS);
  const fresh = await openDatabase(openNodeConnection(), MIGRATIONS);

  expect(await migrated.queryRows(SCHEMA_SQL)).toEqual(await fresh.queryRows(SCHEMA_SQL));
});

it("opens version 1's settings, marker and anchor watch", async () => {
  const { settings, markers, anchor } = await launchTestApp({ connection: await openVersion1() });

  expect([settings.values.distanceUnit, await markers.countMarkers(), anchor.state.watch.radiusM]).toEqual([
    "nm",
    1,
    40,
  ]);
});

it("finishes a track that version 1 was recording", async () => {
  const app = await launchTestApp({ connection: await openVersion1() });

  await app.recorder.stopRecording();

  const finishedTrack = { state: "finished", pointCount: 5, distanceM: expect.closeTo(12.8, 0) };
  expect(await listTracks(app)).toMatchObject([finishedTrack, finishedTrack]);
});
