import path from "node:path";

import fastify from "fastify";

import { CHART_INDEX_PATH, getLakeChartPath } from "@/api/chartSchemas";

import { openChartDirectory } from "../../server/charts/chartFiles";
import { registerChartRoutes } from "../../server/charts/chartRoutes";
import { createDirectoryFactory } from "./support/sourceFixtures";

const directory = createDirectoryFactory()({
  "output/index.json": { lakes: [] },
  "output/square-lake.json": { id: "square-lake" },
  "private.json": {},
});
const server = fastify().register(registerChartRoutes, {
  chartFiles: openChartDirectory(path.join(directory, "output")),
});
afterAll(() => server.close());

describe("chart routes", () => {
  it("serves the index", async () => {
    expect((await server.inject(CHART_INDEX_PATH)).json()).toEqual({ lakes: [] });
  });

  it("serves a feature file as JSON", async () => {
    const response = await server.inject(getLakeChartPath("square-lake"));
    expect(response.headers["content-type"]).toContain("application/json");
    expect(response.json()).toEqual({ id: "square-lake" });
  });

  it.each(["unknown-lake", "..%2Fprivate", "index"])("answers 404 for the lake id %s", async (lakeId) => {
    expect((await server.inject(getLakeChartPath(lakeId))).statusCode).toBe(404);
  });
});
