import type { LonLat } from "@/geo/coordinate";

export function roundPosition([lon, lat]: LonLat, fractionDigits: number): LonLat {
  const factor = 10 ** fractionDigits;
  return [Math.round(lon * factor) / factor, Math.round(lat * factor) / factor];
}
