import AsyncStorage from "@react-native-async-storage/async-storage";
import { openDatabaseAsync } from "expo-sqlite";

import type { SqlConnection } from "@/database/database";
import type { Adapters } from "@/services";
import { systemClock } from "@/system/clock";
import { createObservableValue } from "@/system/observableValue";

import { createSimulatedLakeAdapters } from "../simulator/lakes/simulatedLakeAdapters";
import type { SimulatedPack } from "../simulator/lakes/simulatedMapPacks";
import { failCommitsWhenFull } from "../simulator/simulatedDisk";
import { createPreviewAnchorAdapters } from "./anchor/previewAnchorAdapters";
import { createPreviewCommunityAdapters } from "./community/createPreviewCommunityAdapters";
import { createPreviewFiles, type PreviewFiles } from "./files/previewFiles";
import { persistValue } from "./persistValue";
import { createPreviewPhotoAdapters, type PreviewPhotoAdapters } from "./photos/previewPhotoAdapters";
import type { Simulator } from "./simulator";

export type PreviewAdapters = Adapters &
  ReturnType<typeof createPreviewAnchorAdapters> &
  ReturnType<typeof createPreviewCommunityAdapters> &
  PreviewPhotoAdapters &
  ReturnType<typeof createSimulatedLakeAdapters> & { files: PreviewFiles };

async function openConnection({ startupFault, system }: Simulator): Promise<SqlConnection> {
  if (startupFault.get() === "database") {
    // Try again then succeeds.
    startupFault.set("none");
    throw new Error("Simulated failure to open the database");
  }
  return failCommitsWhenFull(await openDatabaseAsync("limpkin.db"), system);
}

export async function createPreviewAdapters(simulator: Simulator): Promise<PreviewAdapters> {
  const files = createPreviewFiles();
  const system = {
    ...simulator.system,
    // Timers such as Undo's stay in real time, however fast the simulated boat runs.
    clock: { now: simulator.system.clock.now, schedule: systemClock.schedule },
    logError: (operation: string, error: unknown) => console.info(`${operation} failed`, error),
  };

  return {
    ...system,
    ...createPreviewAnchorAdapters(simulator.system.clock),
    ...createPreviewCommunityAdapters(system),
    ...(await createPreviewPhotoAdapters()),
    ...files,
    files,
    ...createSimulatedLakeAdapters({
      ...system,
      tileServerUrl: simulator.tileServerUrl,
      storedPacks: persistValue("packs", createObservableValue<readonly SimulatedPack[]>([])),
    }),
    locationProvider: simulator.location,
    keyValueStore: AsyncStorage,
    openConnection: () => openConnection(simulator),
  };
}
