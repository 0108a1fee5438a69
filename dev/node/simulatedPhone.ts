import { createHttpClient } from "@/api/httpClient";
import { createHttpCommunityApi } from "@/community/communityApi";
import type { SessionStore } from "@/community/sessionManager";
import { createHttpPlaceSearch } from "@/search/placeSearch";
import { type Adapters, createServiceLoader, type Services } from "@/services";
import { createObservableValue } from "@/system/observableValue";

import {
  createSimulatedAnchorAdapters,
  type SimulatedAnchorAdapters,
} from "../simulator/anchor/simulatedAnchorAdapters";
import { createSimulatedFiles, type SimulatedFiles } from "../simulator/files/simulatedFiles";
import {
  createSimulatedLakeAdapters,
  type SimulatedLakeAdapters,
} from "../simulator/lakes/simulatedLakeAdapters";
import { createSimulatedPhotoAdapters } from "../simulator/photos/simulatedPhotoAdapters";
import {
  createMemoryKeyValueStore,
  createSimulatedDevice,
  type SimulatedDevice,
} from "../simulator/simulatedDevice";
import { failCommitsWhenFull } from "../simulator/simulatedDisk";
import type { SimulatedSystemOptions } from "../simulator/simulatedSystem";
import { type NodeConnection, openNodeConnection } from "./nodeConnection";
import { createSimulatedProcess, type SimulatedProcess } from "./simulatedProcess";

type SimulatedAdapters = Adapters &
  SimulatedAnchorAdapters &
  SimulatedLakeAdapters &
  ReturnType<typeof createSimulatedPhotoAdapters>;

/** The real services on real SQLite, with stand-ins for the rest. Tests, commands and benchmarks use it. */
export interface SimulatedPhone extends SimulatedDevice {
  adapters: SimulatedAdapters;
  files: SimulatedFiles;
  connection: NodeConnection;
  /** Starts a new process as the system does for a background fix, in place of any running one. */
  launchHeadless(): Promise<Services>;
  /** Starts a new process as the user does, in place of any running one. */
  launch(): Promise<Services>;
  /** Ends the process. The background task stays registered, and delivers again after `launchHeadless`. */
  killProcess(): Promise<void>;
}

export interface SimulatedPhoneOptions extends SimulatedSystemOptions {
  connection?: NodeConnection;
  adapters?: Partial<Adapters>;
}

function createMemorySessionStore(): SessionStore {
  const session = createObservableValue<string | null>(null);
  return {
    readSession: async () => session.get(),
    writeSession: async (json) => session.set(json),
    deleteSession: async () => session.set(null),
  };
}

export function createSimulatedPhone(options: SimulatedPhoneOptions = {}): SimulatedPhone {
  const { connection = openNodeConnection() } = options;
  const device = createSimulatedDevice(options);
  const { system, location } = device;
  const httpClient = createHttpClient(system);
  const files = createSimulatedFiles();
  const defaultAdapters = {
    ...system,
    ...createSimulatedAnchorAdapters(system.clock),
    ...createSimulatedLakeAdapters(system),
    ...createSimulatedPhotoAdapters(),
    ...files,
    communityApi: createHttpCommunityApi(httpClient),
    placeSearch: createHttpPlaceSearch(httpClient),
    sessionStore: createMemorySessionStore(),
    locationProvider: location,
    keyValueStore: createMemoryKeyValueStore(),
    openConnection: async () => failCommitsWhenFull(connection, system),
  };
  const adapters = Object.assign(defaultAdapters, options.adapters);
  let appProcess: SimulatedProcess | null = null;

  async function killProcess(): Promise<void> {
    location.connectProcess(async () => undefined);
    await appProcess?.kill();
    appProcess = null;
  }

  async function launchHeadless(): Promise<Services> {
    await killProcess();
    appProcess = createSimulatedProcess(adapters);
    const { loadServices, processBatch } = createServiceLoader(appProcess.adapters);
    location.connectProcess(processBatch);
    return loadServices();
  }

  return {
    ...device,
    adapters,
    files,
    connection,
    killProcess,
    launchHeadless,
    async launch() {
      const services = await launchHeadless();
      device.foreground.set("app");
      await services.start();
      return services;
    },
  };
}
