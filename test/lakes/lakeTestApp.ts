import { CHART_INDEX_PATH, type ChartIndex } from "@/api/chartSchemas";
import { openDatabase } from "@/database/openDatabase";
import type { PackRequest } from "@/lakes/downloads/offlinePack";
import { createLakeServices } from "@/lakes/lakeServices";
import { CREATE_LAKE_TABLES } from "@/lakes/migrations";
import { createObservableValue } from "@/system/observableValue";

import { openNodeConnection } from "../../dev/node/nodeConnection";
import { createSimulatedLakeAdapters } from "../../dev/simulator/lakes/simulatedLakeAdapters";
import {
  DOWNLOAD_STEP_COUNT,
  DOWNLOAD_STEP_MS,
  type SimulatedPack,
} from "../../dev/simulator/lakes/simulatedMapPacks";
import { createSimulatedSystem } from "../../dev/simulator/simulatedSystem";
import { flushPromises } from "../support/flushPromises";
import { createSquareChart } from "./chartFixtures";

export const TOHO = "lake-tohopekaliga-osceola";
export const KISSIMMEE = "lake-kissimmee-osceola";

/** Answers the chart routes in place of the server. `statusCode` applies to the feature files. */
function mockChartServer() {
  const server = { index: { lakes: [] } as ChartIndex, statusCode: 200 };
  jest.spyOn(globalThis, "fetch").mockImplementation(async (url) => {
    const body = String(url).endsWith(CHART_INDEX_PATH) ? server.index : createSquareChart();
    const status = body === server.index ? 200 : server.statusCode;
    return {
      ok: status === 200,
      status,
      headers: new Headers(),
      text: async () => JSON.stringify(body),
    } as Response;
  });
  return server;
}

/** What survives the end of the app's process. */
export async function createTestPhone() {
  const database = await openDatabase(openNodeConnection(), [CREATE_LAKE_TABLES]);
  const storedPacks = createObservableValue<readonly SimulatedPack[]>([]);
  const server = mockChartServer();

  /** Each launch has a clock of its own, so the downloads of an earlier launch stand still. */
  async function launchApp({ isOnline = true } = {}) {
    const system = createSimulatedSystem();
    system.isOnline.set(isOnline);
    const adapters = createSimulatedLakeAdapters({ ...system, storedPacks });
    const lakes = await createLakeServices({ ...system, ...adapters, database });
    await lakes.start();
    await flushPromises();

    const getListing = (lakeId: string) => lakes.listings.get().find(({ lake }) => lake.id === lakeId)!;
    const createRequest = (lakeId: string): PackRequest => lakes.createLakeRequest(getListing(lakeId).lake);

    async function advanceSteps(stepCount = DOWNLOAD_STEP_COUNT): Promise<void> {
      await flushPromises();
      for (let step = 0; step < stepCount; step++) {
        system.clock.advance(DOWNLOAD_STEP_MS);
        await flushPromises();
      }
    }

    return {
      lakes,
      system,
      mapPacks: adapters.mapPacks,
      database,
      storedPacks,
      server,
      launchApp,
      advanceSteps,
      getListing,
      createRequest,
      getPack: (packId: string) => lakes.packs.get().find(({ id }) => id === packId),
      requestLake: (lakeId: string) => lakes.requestDownload(createRequest(lakeId)),
      async downloadLake(lakeId: string) {
        await lakes.requestDownload(createRequest(lakeId));
        await advanceSteps();
      },
    };
  }

  return { server, launchApp };
}

export async function launchLakeApp() {
  return (await createTestPhone()).launchApp();
}
