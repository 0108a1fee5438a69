import { getDestination } from "@/geo/bearing";

import { ANCHOR_POSITION, armAlarm, driftTo, launchAtAnchor } from "../e2e/anchorDriver";
import { downloadLake } from "../e2e/downloadLake";
import { test } from "../e2e/fixtures";
import { saveScreenshot } from "./saveScreenshot";

/** Swings the boat to and fro on about 33 m of line. */
function swingBoat(app) {
  const positions = Array.from({ length: 39 }, (_, step) =>
    getDestination(ANCHOR_POSITION, 26 + step / 5, 175 - 40 * Math.sin(step / 5)),
  );
  return app.evaluate(async ({ simulator, services }, positions) => {
    for (const position of positions) {
      simulator.system.clock.advance(4000);
      simulator.updateBoat(position);
      await simulator.runFor(1);
      // The alarm does not wait for a slow write, but this read does.
      await services.anchor.listSwingPoints();
    }
  }, positions);
}

test("anchor alarm", async ({ app }) => {
  await launchAtAnchor(app);
  await downloadLake(app);
  await armAlarm(app);
  await swingBoat(app);
  await app.page.getByText("Turn the volume up").waitFor({ state: "hidden" });
  await saveScreenshot(app, "anchor-armed");

  await driftTo(app, 66, 3);
  await saveScreenshot(app, "anchor-alarm");
});

test("measure", async ({ app }) => {
  await launchAtAnchor(app);
  await downloadLake(app);
  await app.tap("Measure");
  await app.tap("Start at boat");
  await app.showCoordinate(ANCHOR_POSITION, 13);
  await app.pressMap(getDestination(ANCHOR_POSITION, 1100, 320));
  await app.pressMap(getDestination(ANCHOR_POSITION, 1400, 30));
  await app.pressMap(getDestination(ANCHOR_POSITION, 1300, 135));
  await saveScreenshot(app, "measure");
});

test("settings", async ({ app }) => {
  await launchAtAnchor(app);
  await downloadLake(app);
  await app.openMenuItem("Settings");
  await saveScreenshot(app, "settings");
});
