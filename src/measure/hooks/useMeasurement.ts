import { useMemo } from "react";
import { useSnapshot } from "valtio";

import type { Coordinate } from "@/geo/coordinate";

import { type Measurement, measureLine } from "../measurement";
import { useMeasureService } from "./useMeasureService";

export const MEASURE_TOOL = "measure";

export function useMeasurement(): Measurement & { points: readonly Coordinate[] } {
  const { points } = useSnapshot(useMeasureService().state);
  return useMemo(() => ({ points, ...measureLine(points) }), [points]);
}
