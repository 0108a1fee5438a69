import type { Presentation } from "@/home/presentation";
import type { MapRenderer } from "@/map/mapRenderer";
import { createServiceLoader, type Services } from "@/services";

import { createRootFrame } from "./frame/RootFrame";
import { SheetFrame } from "./frame/SheetFrame";
import { mapLibreRenderer } from "./map/mapLibreRenderer";
import { mountedMaps } from "./map/MapLibreView";
import { createPreviewAdapters, type PreviewAdapters } from "./previewAdapters";
import { sampleLoaders } from "./sampleData/sampleLoaders";
import { createSimulator, type Simulator, type StartupFault } from "./simulator";

export interface Preview {
  simulator: Simulator;
  adapters: PreviewAdapters;
  presentation: Presentation;
  maps: typeof mountedMaps;
  sampleLoaders: typeof sampleLoaders;
  loadServices(): Promise<Services>;
}

function failToRender(): never {
  throw new Error("Simulated render failure of MapView");
}

function getMapRenderer(fault: StartupFault): MapRenderer | null {
  if (fault === "missingToken") return null;
  return fault === "mapRender" ? { ...mapLibreRenderer, MapView: failToRender } : mapLibreRenderer;
}

export async function createPreview(): Promise<Preview> {
  const simulator = createSimulator();
  const adapters = await createPreviewAdapters(simulator);
  const { loadServices, processBatch } = createServiceLoader(adapters);
  simulator.location.connectProcess(processBatch);

  return {
    simulator,
    adapters,
    loadServices,
    maps: mountedMaps,
    sampleLoaders,
    presentation: {
      loadMapRenderer: async () => getMapRenderer(simulator.startupFault.get()),
      frames: {
        sheetOptions: { presentation: "transparentModal", contentStyle: { backgroundColor: "transparent" } },
        SheetFrame,
        RootFrame: createRootFrame({ simulator, adapters }),
      },
    },
  };
}
