import type { Services } from "@/services";

import { loadLargeSample } from "../../simulator/library/loadLargeSample";
import { loadSmallSample } from "../../simulator/library/loadSmallSample";
import { drawSamplePhoto } from "../photos/drawSamplePhoto";

const LAKE_TOHO_CENTER = { lat: 28.21, lon: -81.385 };

/** The sample sets that the simulator panel and the end-to-end tests load. */
export const sampleLoaders = {
  async loadFewTrips(services: Services): Promise<void> {
    const samplePhotos = [0, 2].map((variant) => ({ content: drawSamplePhoto(variant), extension: "jpg" }));
    await loadSmallSample({ ...services.adapters, ...services }, samplePhotos);
    services.map.showCoordinate(LAKE_TOHO_CENTER, 11.5);
  },

  async loadManySeasons(services: Services, trackCount = 1000): Promise<void> {
    await loadLargeSample(
      { ...services.adapters, ...services },
      { markerCount: 10_000, trackCount, pointsPerTrack: 600 },
    );
    services.map.showCoordinate(LAKE_TOHO_CENTER, 9);
  },
};
