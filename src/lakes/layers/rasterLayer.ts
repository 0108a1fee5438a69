import { DARK_RASTER_PAINT } from "@/map/chartPalette";
import type { MapLayer } from "@/map/mapRenderer";

/** The defaults, spelled out because the native map keeps a property that is left out. */
const PLAIN_RASTER_PAINT: Record<keyof typeof DARK_RASTER_PAINT, number> = {
  "raster-brightness-min": 0,
  "raster-brightness-max": 1,
  "raster-hue-rotate": 0,
  "raster-saturation": 0,
};

export function createRasterLayer(id: string, isDimmed: boolean): MapLayer {
  return { id, type: "raster", paint: isDimmed ? DARK_RASTER_PAINT : PLAIN_RASTER_PAINT };
}
