import { getDestination } from "@/geo/bearing";

import { INITIAL_BOAT } from "../../dev/simulator/simulatedBoat";

const THUMB_SIZE = 28;

export const ANCHOR_POSITION = { lat: INITIAL_BOAT.lat, lon: INITIAL_BOAT.lon };

export function launchAtAnchor(app, storedValues = {}) {
  return app.launch({ boat: { ...INITIAL_BOAT, speedMs: 0 }, ...storedValues });
}

/** Arms the default circle and leaves the panel open. */
export async function armAlarm(app) {
  await app.tap("Anchor");
  await app.tap("Arm");
  await app.getButton("Disarm").waitFor();
}

/** Puts the boat `driftM` south-east of the anchor for `fixCount` fixes. */
export async function driftTo(app, driftM, fixCount) {
  await app.updateBoat(getDestination(ANCHOR_POSITION, driftM, 135));
  await app.runFor(fixCount);
}

export async function setSliderValue(slider, { min, max, value }) {
  const { width, height } = await slider.boundingBox();
  const x = THUMB_SIZE / 2 + ((width - THUMB_SIZE) * (value - min)) / (max - min);
  await slider.click({ position: { x, y: height / 2 } });
}
