import type { Coordinate } from "@/geo/coordinate";
import { getDistanceM } from "@/geo/distance";
import { useCurrentFix } from "@/location/hooks/useLocation";
import { useSettings } from "@/settings/hooks/useSettings";
import { getLengthUnit, type Quantity } from "@/units/measurements";

import { toDriftQuantity } from "../alarmMessages";

/** The boat's distance from `anchor`, or a dash while either position is unknown. */
export function useDriftQuantity(anchor: Coordinate | undefined): Quantity {
  const { distanceUnit } = useSettings();
  const fix = useCurrentFix();
  if (!anchor || !fix) return { value: "–", unit: getLengthUnit(distanceUnit) };
  return toDriftQuantity(getDistanceM(anchor, fix), distanceUnit);
}
