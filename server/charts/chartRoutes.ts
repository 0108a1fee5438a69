import type { FastifyInstance, FastifyReply } from "fastify";

import { CHART_INDEX_PATH, getLakeChartPath, lakeIdSchema } from "@/api/chartSchemas";

import type { ChartFiles } from "./chartFiles";

export interface ChartRouteOptions {
  chartFiles: ChartFiles;
}

function sendJsonFile(reply: FastifyReply, content: string | null): FastifyReply | void {
  return content === null ? reply.callNotFound() : reply.type("application/json").send(content);
}

/** Fastify plugin for the chart index and the feature files. It needs no database. */
export async function registerChartRoutes(
  server: FastifyInstance,
  { chartFiles }: ChartRouteOptions,
): Promise<void> {
  server.get(CHART_INDEX_PATH, async (_request, reply) => sendJsonFile(reply, await chartFiles.readIndex()));

  server.get<{ Params: { lakeId: string } }>(getLakeChartPath(":lakeId"), async (request, reply) => {
    // The id becomes a file name, so nothing but a valid id may reach chartFiles.
    const lakeId = lakeIdSchema.safeParse(request.params.lakeId);
    return sendJsonFile(reply, lakeId.success ? await chartFiles.readLakeChart(lakeId.data) : null);
  });
}
