import { type DistanceUnit, formatQuantity, toRangeQuantity } from "@/units/measurements";

import type { AlarmMessage } from "./alarmOutput";
import type { AlarmCause } from "./anchorWatch";

export const ALARM_TITLES: Record<AlarmCause, string> = { drag: "Anchor dragging", gpsLost: "GPS lost" };

export const TEST_MESSAGE: AlarmMessage = {
  title: "Anchor alarm test",
  body: "This is how the alarm sounds. Turn the volume up before you sleep.",
};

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
      : `${formatQuantity(toRangeQuantity(driftM, unit))} from the anchor`;
  return { title, body: `The boat is ${position}. Check your position.` };
}
