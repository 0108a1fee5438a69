import { type DistanceUnit, formatNumber, getLengthUnit, METERS_PER_UNIT } from "@/units/measurements";

const MAX_SCALE_WIDTH = 120;

/** The largest of 1, 2 or 5 times a power of ten that does not exceed `value`. */
function roundDownToStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((step) => step * magnitude <= value) ?? 1);
}

export function getScale(
  metersPerPixel: number,
  distanceUnit: DistanceUnit,
): { label: string; width: number } {
  const maxLengthM = metersPerPixel * MAX_SCALE_WIDTH;
  const unit = maxLengthM >= METERS_PER_UNIT[distanceUnit] ? distanceUnit : getLengthUnit(distanceUnit);
  const length = roundDownToStep(maxLengthM / METERS_PER_UNIT[unit]);
  return {
    label: `${formatNumber(length)} ${unit}`,
    width: (length * METERS_PER_UNIT[unit]) / metersPerPixel,
  };
}
