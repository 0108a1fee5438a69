import { getDestination } from "@/geo/bearing";

import { flushPromises } from "../support/flushPromises";
import { launchTestApp } from "../support/launchTestApp";
import { ANCHOR, CIRCLE } from "./anchorFixtures";

/** A boat at rest on its anchor, with a 30 m circle armed. Simulated fixes are accurate to 4 m. */
export async function launchAnchoredApp(options?) {
  const app = await launchTestApp(options);
  const { phone } = app;
  phone.updateBoat({ ...ANCHOR, speedMs: 0 });
  await app.anchor.armAlarm(CIRCLE);

  /** Puts the boat `driftM` north of the anchor and runs the phone, with one fix a second. */
  async function driftTo(driftM: number, durationS: number) {
    phone.updateBoat(getDestination(ANCHOR, driftM, 0));
    await phone.runFor(durationS);
  }

  /** Runs the phone without GPS reception, letting the work that timers start finish after each second. */
  async function loseGps(durationS: number) {
    phone.updateBoat({ gpsQuality: "none" });
    for (let elapsedS = 0; elapsedS < durationS; elapsedS++) {
      await phone.runFor(1);
      await flushPromises();
    }
  }

  return { ...app, output: phone.adapters.alarmState, driftTo, loseGps };
}
