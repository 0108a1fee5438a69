export interface Coordinate {
  lat: number;
  lon: number;
}

/** GeoJSON order. */
export type LonLat = [lon: number, lat: number];

export function toLonLat({ lat, lon }: Coordinate): LonLat {
  return [lon, lat];
}

export function toCoordinate([lon = NaN, lat = NaN]: readonly number[]): Coordinate {
  return { lat, lon };
}

/** False for NaN, infinite and out-of-range values. */
export function isValidCoordinate({ lat, lon }: Coordinate): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}
