import {
  type DistanceUnit,
  formatQuantity,
  type Quantity,
  toDistanceQuantity,
  toLengthQuantity,
} from "@/units/measurements";

import type { AlarmMessage } from "./alarmOutput";
import type { AlarmCause } from "./anchorWatch";

const MAX_SHORT_DRIFT_M = 1000;

export const ALARM_TITLES: Record<AlarmCause, string> = { drag: "Anchor dragging", gpsLost: "GPS lost" };

export const TEST_MESSAGE: AlarmMessage = {
  title: "Anchor alarm test",
  body: "This is how the alarm sounds. Turn the volume up before you sleep.",
};

/** In the unit of the radius, so that the two compare at a glance, unless the boat is far away. */
export function toDriftQuantity(driftM: number, unit: DistanceUnit): Quantity {
  return driftM < MAX_SHORT_DRIFT_M ? toLengthQuantity(driftM, unit) : toDistanceQuantity(driftM, unit);
}

export function createAlarmMessage(
  cause: AlarmCause,
  driftM: number | null,
  unit: DistanceUnit,
): AlarmMessage {
  const title = ALARM_TITLES[cause];
  if (cause === "gpsLost") {
    return { title, body: "The anchor alarm can't tell where the boat is. Check your position." };
  }
  const position =
    driftM === null
      ? "outside the circle"
      : `${formatQuantity(toDriftQuantity(driftM, unit))} from the anchor`;
  return { title, body: `The boat is ${position}. Check your position.` };
}
