import fastify, { type FastifyInstance } from "fastify";

import { publishCharts } from "../../charts/publish/publishCharts";
import { createDirectoryFactory } from "./support/sourceFixtures";

/** The SDK reads the account from the token's payload. */
const ACCESS_TOKEN = `sk.${Buffer.from(JSON.stringify({ u: "acme", a: "key" })).toString("base64url")}.signature`;
const ENTRY = {
  sizeBytes: 1,
  chartBounds: [-82, 27, -81, 28],
  outline: [],
  hasSurvey: false,
  isSample: false,
};

const createDirectory = createDirectoryFactory();
const OUTPUT_DIRECTORY = createDirectory({
  "index.json": { lakes: ["north-lake", "south-lake"].map((id) => ({ id, ...ENTRY })) },
  "north-lake.mbtiles": "north tiles",
  "south-lake.mbtiles": "south tiles",
});

let server: FastifyInstance;
afterEach(() => server.close());

/** Runs the publisher against a mock of the Uploads API and its bucket. Returns the content of each tileset. */
async function publishToMock({
  outputDirectory = OUTPUT_DIRECTORY,
  lakeIds = undefined as string[] | undefined,
  validToken = ACCESS_TOKEN,
  stagingStatus = 200,
  getStatus = (_tileset: string): object => ({ complete: true }),
}): Promise<Record<string, unknown>> {
  const stagedFiles = new Map<string, string>();
  const tilesets: Record<string, unknown> = {};
  server = fastify({ forceCloseConnections: true });
  server.addContentTypeParser("*", { parseAs: "string" }, (_request, body, done) => done(null, body));

  server.post<{ Querystring: { access_token: string } }>(
    "/uploads/v1/acme/credentials",
    async ({ query }, reply) => {
      if (query.access_token !== validToken) return reply.code(401).send({ message: "Not Authorized" });
      const url = `${server.listeningOrigin}/bucket/${stagedFiles.size}`;
      return { url, accessKeyId: "KEY", secretAccessKey: "SECRET", sessionToken: "SESSION" };
    },
  );
  server.put<{ Body: string }>("/bucket/:key", async ({ url, headers, body }, reply) => {
    const isSigned =
      headers["x-amz-security-token"] === "SESSION" &&
      /KEY\/\d+\/us-east-1\/s3/.test(headers.authorization ?? "");
    stagedFiles.set(server.listeningOrigin + url, body);
    return reply.code(isSigned ? stagingStatus : 403).send();
  });
  server.post<{ Body: { tileset: string; url: string } }>("/uploads/v1/acme", async ({ body }) => {
    tilesets[body.tileset] = stagedFiles.get(body.url);
    return { id: body.tileset, complete: false, error: null };
  });
  server.get<{ Params: { id: string } }>("/uploads/v1/acme/:id", async ({ params: { id } }) => ({
    id,
    ...getStatus(id),
  }));

  const origin = await server.listen({ host: "127.0.0.1", port: 0 });
  await publishCharts({
    outputDirectory,
    lakeIds,
    mapbox: { origin, account: "acme", accessToken: ACCESS_TOKEN },
    polling: { intervalMs: 1, timeoutMs: 3 },
    reportProgress: () => {},
  });
  return tilesets;
}

describe("publishCharts", () => {
  it("uploads each MBTiles file as the tileset ACCOUNT.LAKE_ID", async () => {
    expect(await publishToMock({})).toEqual({
      "acme.north-lake": "north tiles",
      "acme.south-lake": "south tiles",
    });
  });

  it("uploads only the selected lakes", async () => {
    expect(await publishToMock({ lakeIds: ["south-lake"] })).toEqual({ "acme.south-lake": "south tiles" });
  });

  it("reports a refused token without printing it", async () => {
    const result = publishToMock({ validToken: "other" });
    await expect(result).rejects.toThrow("HTTP 401: Not Authorized");
    await expect(result).rejects.not.toThrow(ACCESS_TOKEN);
  });

  it("reports a refusal by the staging bucket", async () => {
    await expect(publishToMock({ stagingStatus: 400 })).rejects.toThrow("Staging on S3 failed with HTTP 400");
  });

  it("reports a processing error, with the options that resume from that lake", async () => {
    const getStatus = (tileset: string) =>
      tileset === "acme.south-lake" ? { complete: false, error: "Invalid tile" } : { complete: true };
    await expect(publishToMock({ getStatus })).rejects.toThrow(
      /Invalid tile\nTo resume, pass: --lake south-lake$/,
    );
  });

  it("times out when processing never completes", async () => {
    await expect(publishToMock({ getStatus: () => ({ complete: false }) })).rejects.toThrow(
      "not complete after 3 ms",
    );
  });

  it("names charts:build when nothing is built", async () => {
    await expect(publishToMock({ outputDirectory: createDirectory() })).rejects.toThrow("charts:build");
  });
});
