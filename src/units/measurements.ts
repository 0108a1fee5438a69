export const DISTANCE_UNITS = ["mi", "nm", "km"] as const;
export const DEPTH_UNITS = ["ft", "m"] as const;

export type DistanceUnit = (typeof DISTANCE_UNITS)[number];
export type DepthUnit = (typeof DEPTH_UNITS)[number];

export const METERS_PER_UNIT = { mi: 1609.344, nm: 1852, km: 1000, ft: 0.3048, m: 1 } as const;
const SPEED_UNITS = { mi: "mph", nm: "kn", km: "km/h" } as const;
const SECONDS_PER_HOUR = 3600;

/** A formatted number and its unit, kept apart because they are drawn in different sizes. */
export interface Quantity {
  value: string;
  unit: string;
}

export function formatQuantity({ value, unit }: Quantity): string {
  return `${value} ${unit}`;
}

/** Groups thousands with commas. `toLocaleString` crosses into native code on Hermes, which is slow in lists. */
export function formatNumber(value: number, fractionDigits = 0): string {
  return value.toFixed(fractionDigits).replace(/^-?\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ","));
}

/** "1 track", "2,000 tracks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function toDistanceQuantity(distanceM: number, unit: DistanceUnit): Quantity {
  const distance = distanceM / METERS_PER_UNIT[unit];
  return { value: formatNumber(distance, distance < 100 ? 2 : 0), unit };
}

/** The unit for short lengths, such as GPS accuracy and the anchor radius. */
export function getLengthUnit(unit: DistanceUnit): DepthUnit {
  return unit === "km" ? "m" : "ft";
}

export function toLengthQuantity(lengthM: number, unit: DistanceUnit): Quantity {
  const lengthUnit = getLengthUnit(unit);
  return { value: formatNumber(lengthM / METERS_PER_UNIT[lengthUnit]), unit: lengthUnit };
}

/** Feet or metres below a tenth of `unit`, otherwise `unit`. */
export function toRangeQuantity(distanceM: number, unit: DistanceUnit): Quantity {
  const isShort = distanceM < METERS_PER_UNIT[unit] / 10;
  return isShort ? toLengthQuantity(distanceM, unit) : toDistanceQuantity(distanceM, unit);
}

export function convertSpeed(speedMs: number, unit: DistanceUnit): number {
  return (speedMs * SECONDS_PER_HOUR) / METERS_PER_UNIT[unit];
}

export function toSpeedQuantity(speedMs: number, unit: DistanceUnit): Quantity {
  return { value: formatNumber(convertSpeed(speedMs, unit), 1), unit: SPEED_UNITS[unit] };
}

export function toDepthQuantity(depthM: number, unit: DepthUnit): Quantity {
  return { value: formatNumber(depthM / METERS_PER_UNIT[unit], 1).replace(/\.0$/, ""), unit };
}

export function formatByteCount(byteCount: number): string {
  if (byteCount >= 1e9) return `${formatNumber(byteCount / 1e9, 1)} GB`;
  if (byteCount >= 1e6) return `${formatNumber(byteCount / 1e6, byteCount < 1e7 ? 1 : 0)} MB`;
  return `${Math.ceil(byteCount / 1e3)} KB`;
}
