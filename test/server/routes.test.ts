import { gunzipSync } from "node:zlib";

import { CHART_INDEX_PATH } from "@/api/chartSchemas";
import { MAX_POINTS_PER_RESPONSE } from "@/api/communitySchemas";

import { upsertPoints } from "../../server/points/pointImport";
import { MARINA } from "../fakes/communityFixtures";
import { setUpTestServers } from "../support/testServer";

const REVIEWS_PATH = `/points/${MARINA.id}/reviews`;

const startServer = setUpTestServers();

async function startServerWithMarina() {
  const instance = await startServer();
  await upsertPoints(instance.database, [MARINA]);
  return instance;
}

it.each([
  ["/points", "bbox"],
  ["/points?bbox=1,2,3", "bbox"],
  ["/points?bbox=1,,3,4", "bbox"],
  ["/points?bbox=a,b,c,d", "bbox"],
  ["/points?bbox=-81,28,-82,29", "bbox"],
  ["/points?bbox=-82,28,-81,91", "bbox"],
  [`${REVIEWS_PATH}?before=x`, "before"],
  [`${REVIEWS_PATH}?before=99999999999`, "before"],
  ["/search", "q"],
  ["/search?q=%20a%20", "q"],
  [`/search?q=${"a".repeat(121)}`, "q"],
])("answers GET %s with 400 and the field %s", async (url, field) => {
  const { sendRequest } = await startServerWithMarina();
  const response = await sendRequest("GET", url);
  expect([response.statusCode, response.json().field]).toEqual([400, field]);
});

it("answers 400 for a body that is not JSON", async () => {
  const { server } = await startServer();
  const headers = { "content-type": "application/json" };
  expect((await server.inject({ method: "POST", url: "/auth/request", headers, body: "{" })).statusCode).toBe(
    400,
  );
});

it("answers 413 for an oversized body", async () => {
  const { sendRequest } = await startServer();
  expect(
    (await sendRequest("POST", "/auth/request", { body: { email: "a".repeat(40_000) } })).statusCode,
  ).toBe(413);
});

it("answers 404 for a point id that PostgreSQL cannot store", async () => {
  const { sendRequest } = await startServer();
  expect((await sendRequest("GET", "/points/a%00b/reviews")).statusCode).toBe(404);
});

it("answers 401 for a post without a token", async () => {
  const { sendRequest } = await startServerWithMarina();
  expect((await sendRequest("POST", REVIEWS_PATH, { body: { rating: 5 } })).statusCode).toBe(401);
});

it("stores one review for concurrent posts", async () => {
  const { sendRequest, signIn } = await startServerWithMarina();
  const request = { token: (await signIn("angler@example.com")).token, body: { rating: 5, text: "Good" } };
  await Promise.all(Array.from({ length: 8 }, () => sendRequest("POST", REVIEWS_PATH, request)));
  expect((await sendRequest("GET", REVIEWS_PATH)).json()).toHaveLength(1);
});

it("publishes no email address with a review", async () => {
  const { sendRequest, signIn } = await startServerWithMarina();
  const { token } = await signIn("angler@example.com");
  await sendRequest("POST", REVIEWS_PATH, { token, body: { rating: 5 } });
  const [review] = (await sendRequest("GET", REVIEWS_PATH)).json();
  expect(Object.keys(review)).toEqual(["id", "userName", "rating", "text", "updatedAt"]);
});

it("keeps the points nearest to the centre when the box holds too many", async () => {
  const { sendRequest, database } = await startServer();
  const centralPoints = Array.from({ length: MAX_POINTS_PER_RESPONSE }, (_, index) => ({
    ...MARINA,
    id: `central-${index}`,
  }));
  await upsertPoints(database, [{ ...MARINA, id: "corner", lat: 28.9 }, ...centralPoints]);
  expect((await sendRequest("GET", "/points?bbox=-82,27.4,-81,29")).body).not.toContain("corner");
});

it("hides the cause of an internal error from the client and logs it", async () => {
  const { sendRequest, pool, logLines } = await startServer();
  await pool.query("ALTER TABLE points RENAME TO renamed_points");
  const response = await sendRequest("GET", "/points?bbox=0,0,1,1");
  await pool.query("ALTER TABLE renamed_points RENAME TO points");

  expect([response.statusCode, response.json()]).toEqual([500, { message: "Internal server error" }]);
  expect(logLines.join("")).toContain("does not exist");
});

it("serves chart files compressed", async () => {
  const chartJson = JSON.stringify({ padding: "x".repeat(5000) });
  const { server } = await startServer({
    chartFiles: { readIndex: async () => chartJson, readLakeChart: async () => null },
  });
  const response = await server.inject({ url: CHART_INDEX_PATH, headers: { "accept-encoding": "gzip" } });
  expect(gunzipSync(response.rawPayload).toString()).toBe(chartJson);
});

it("stays healthy after losing a database connection that was in use", async () => {
  const { sendRequest, pool } = await startServer();
  const client = await pool.connect();
  const { rows } = await client.query("SELECT pg_backend_pid() AS pid");
  const disconnection = new Promise((resolve) => client.once("end", resolve));
  await pool.query("SELECT pg_terminate_backend($1)", [rows[0].pid]);
  await disconnection;
  client.release();

  expect((await sendRequest("GET", "/health")).statusCode).toBe(200);
});
