import cors from "@fastify/cors";
import fastify from "fastify";
import { LRUCache } from "lru-cache";
import { z } from "zod";

import type { TileAddress } from "../../charts/render/tileGrid";
import { readSources } from "../../charts/sources/readSources";
import type { ChartFiles } from "../../server/charts/chartFiles";
import { createBaseMapIndex } from "./baseMaps/baseMapIndex";
import { createOutdoorsStyle, encodeVectorTile } from "./baseMaps/outdoorsMap";
import { renderRasterTile } from "./baseMaps/rasterMaps";
import { createPreviewCharts } from "./previewCharts";
import { createSampleSources } from "./samples/createSampleSources";

const MAX_CACHE_BYTES = 200e6;
const MAX_TILE_ZOOM = 24;

const tileIndexSchema = z.coerce.number().int().nonnegative();
const tileParametersSchema = z
  .object({
    z: tileIndexSchema.max(MAX_TILE_ZOOM),
    x: tileIndexSchema,
    y: tileIndexSchema,
    lakeId: z.string().default(""),
  })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z);

export interface ChartPreviewOptions {
  /** The default is a free port. */
  port?: number;
  /** Real shorelines and ramps. Without it they are generated. */
  sourceDirectory?: string;
}

export interface ChartPreview {
  /** The `baseUrl` for previewUrls.ts. */
  url: string;
  /** For the server's chart routes. */
  chartFiles: ChartFiles;
  close(): Promise<void>;
}

/** Defers `create` to the first use, so that the server starts at once. */
function createLazyValue<Value extends object>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}

/** Stands in for Mapbox on loopback: chart tiles from the builder's renderer, and three base maps. */
export async function startChartPreview(options: ChartPreviewOptions = {}): Promise<ChartPreview> {
  const { port = 0, sourceDirectory } = options;
  const getSources = createLazyValue(() =>
    sourceDirectory ? readSources(sourceDirectory) : createSampleSources(),
  );
  const getCharts = createLazyValue(() => createPreviewCharts(getSources(), !sourceDirectory));
  const getBaseMapIndex = createLazyValue(() => createBaseMapIndex(getSources()));
  const cache = new LRUCache<string, Buffer>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (tile) => tile.length + 1,
  });

  const server = fastify({ forceCloseConnections: true, logger: { level: "error" } });
  await server.register(cors);

  function serveTiles(
    route: string,
    contentType: string,
    render: (tile: TileAddress & { lakeId: string }) => Promise<Buffer> | Buffer | undefined,
  ): void {
    server.get(route, async (request, reply) => {
      const tile = tileParametersSchema.safeParse(request.params);
      const content = tile.success ? (cache.get(request.url) ?? (await render(tile.data))) : undefined;
      if (!content) return reply.callNotFound();
      cache.set(request.url, content);
      return reply.type(contentType).send(content);
    });
  }

  serveTiles("/tiles/:account.:lakeId/:z/:x/:y.png", "image/png", (tile) =>
    getCharts().getChart(tile.lakeId)?.renderTile(tile),
  );
  serveTiles("/outdoors/:z/:x/:y.pbf", "application/x-protobuf", (tile) =>
    encodeVectorTile(getBaseMapIndex()(tile)),
  );
  for (const name of ["satellite", "roads"] as const) {
    serveTiles(`/${name}/:z/:x/:y.jpg`, "image/jpeg", (tile) =>
      renderRasterTile(name, tile, getBaseMapIndex()(tile)),
    );
  }
  for (const theme of ["light", "dark"] as const) {
    server.get(`/outdoors/${theme}.json`, async () => createOutdoorsStyle(server.listeningOrigin, theme));
  }

  return {
    url: await server.listen({ host: "127.0.0.1", port }),
    chartFiles: {
      readIndex: async () => JSON.stringify(getCharts().index),
      async readLakeChart(lakeId) {
        const previewChart = getCharts().getChart(lakeId);
        return previewChart && JSON.stringify(previewChart.chart);
      },
    },
    close: () => server.close(),
  };
}
