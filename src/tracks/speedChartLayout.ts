import { convertSpeed, type DistanceUnit } from "@/units/measurements";

import type { SpeedSeries } from "./speedSeries";

const AXIS_STEPS = [1, 2, 3, 4, 5, 6, 8, 10, 15, 20];

export interface SpeedChartLayout {
  /** The speeds of the grid lines, top first, in the user's unit. */
  axisSpeeds: number[];
  linePath: string;
  areaPath: string;
  gaps: { x: number; width: number }[];
}

/** Returns the smallest round interval of which two reach `topSpeed`. */
function getAxisStep(topSpeed: number): number {
  const magnitude = 10 ** Math.max(0, Math.floor(Math.log10(topSpeed / 4)));
  const steps = AXIS_STEPS.map((step) => step * magnitude);
  return steps.find((step) => 2 * step >= topSpeed) ?? topSpeed / 2;
}

export function layOutSpeedChart(
  { startTime, endTime, lines }: SpeedSeries,
  unit: DistanceUnit,
  { width, height }: { width: number; height: number },
): SpeedChartLayout {
  const topSpeedMs = lines.flat().reduce((maximum, sample) => Math.max(maximum, sample.speedMs), 0);
  const axisStep = getAxisStep(convertSpeed(topSpeedMs, unit));
  const getX = (time: number): number => (width * (time - startTime)) / (endTime - startTime);
  const getY = (speedMs: number): number => height * (1 - convertSpeed(speedMs, unit) / (2 * axisStep));

  const spans = lines.map((line) => ({
    startX: getX(line[0]?.time ?? startTime),
    endX: getX(line.at(-1)?.time ?? startTime),
    vertices: line
      .map(({ time, speedMs }) => `${getX(time).toFixed(1)} ${getY(speedMs).toFixed(1)}`)
      .join("L"),
  }));

  return {
    axisSpeeds: [2 * axisStep, axisStep, 0],
    // "h0" draws a single sample as a dot.
    linePath: spans.map(({ vertices }) => `M${vertices}h0`).join(""),
    areaPath: spans.map(({ startX, vertices }) => `M${startX} ${height}L${vertices}V${height}Z`).join(""),
    gaps: spans.slice(1).map(({ startX }, index) => {
      const x = spans[index]?.endX ?? 0;
      return { x, width: startX - x };
    }),
  };
}
