import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";

import { createTemporaryDatabase, type TemporaryDatabase } from "../../dev/server/databases";
import { type SmtpInbox, startSmtpInbox } from "../../dev/server/smtpInbox";
import { openMigratedDatabase } from "../../server/commands/openMigratedDatabase";
import { MARINA } from "../fakes/communityFixtures";

const START_SERVER = ["--import", "tsx", "server/commands/startServer.ts"];
const IMPORT_POINTS = ["--import", "tsx", "server/commands/importPoints.ts"];

let temporaryDatabase: TemporaryDatabase;
let temporaryDirectory: string;
let inbox: SmtpInbox;

beforeEach(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  temporaryDirectory = mkdtempSync(path.join(tmpdir(), "limpkin-points-"));
  inbox = await startSmtpInbox();
});

afterEach(async () => {
  await inbox.close();
  rmSync(temporaryDirectory, { recursive: true });
  await temporaryDatabase.drop();
});

function createEnvironment(variables: Record<string, string>): NodeJS.ProcessEnv {
  return { NODE_ENV: "test", PATH: process.env.PATH, ...variables };
}

function importFile(content: string) {
  const filePath = path.join(temporaryDirectory, "points.geojson");
  writeFileSync(filePath, content);
  const env = createEnvironment({ DATABASE_URL: temporaryDatabase.url });
  return spawnSync(process.execPath, [...IMPORT_POINTS, filePath], { env, encoding: "utf8" });
}

async function readListeningUrl(logStream: NodeJS.ReadableStream): Promise<string> {
  for await (const line of createInterface(logStream)) {
    const url = /^Server listening at (.+)$/.exec(JSON.parse(line).msg)?.[1];
    if (url) return url;
  }
  throw new Error("The server exited before it listened");
}

it("stops the server and names each missing variable", () => {
  const { status, stderr } = spawnSync(process.execPath, START_SERVER, {
    env: createEnvironment({}),
    encoding: "utf8",
  });
  expect(status).toBe(1);
  expect(stderr).toMatch(/DATABASE_URL is required.*SMTP_URL is required.*MAIL_FROM is required/s);
});

it("starts the server on an empty database, and exits with status 0 on SIGTERM", async () => {
  const env = createEnvironment({
    DATABASE_URL: temporaryDatabase.url,
    SMTP_URL: inbox.url,
    MAIL_FROM: "sign-in@example.com",
    PORT: "0",
  });
  const child = spawn(process.execPath, START_SERVER, { env });
  const exitEvent = once(child, "exit");
  try {
    const url = await readListeningUrl(child.stdout);
    expect((await fetch(`${url}/health`)).status).toBe(200);
    expect(await (await fetch(`${url}/search?q=Orlando`)).text()).toContain("Orlando, Florida");
  } finally {
    child.kill("SIGTERM");
  }
  expect(await exitEvent).toEqual([0, null]);
});

it("migrates one database from several instances at once", async () => {
  const connections = await Promise.all([1, 2, 3].map(() => openMigratedDatabase(temporaryDatabase.url)));
  expect((await connections[0]?.pool.query("SELECT name FROM kysely_migration"))?.rowCount).toBe(1);
  await Promise.all(connections.map(({ pool }) => pool.end()));
});

it("imports the points of a file that starts with a byte order mark", async () => {
  const feature = { geometry: { type: "Point", coordinates: [MARINA.lon, MARINA.lat] }, properties: MARINA };
  const { stdout } = importFile(
    `\uFEFF${JSON.stringify({ type: "FeatureCollection", features: [feature] })}`,
  );

  const { pool } = await openMigratedDatabase(temporaryDatabase.url);
  const { rows } = await pool.query("SELECT * FROM points");
  await pool.end();
  expect([stdout, rows]).toEqual(["Imported 1 point\n", [MARINA]]);
});

it("fails the import of a file that is not GeoJSON", () => {
  expect(importFile("lat,lon")).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("Imported nothing"),
  });
});
