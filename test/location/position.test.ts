import { getMotion } from "@/location/motion";

import { createFix } from "../support/fixes";
import { flushPromises } from "../support/flushPromises";
import { launchTestApp } from "../support/launchTestApp";

it("takes speed and heading from the receiver", () => {
  const fix = createFix(5, 50, { speedMs: 2, headingDeg: 90 });
  expect(getMotion(fix, createFix(0, 0))).toEqual({ speedMs: 2, headingDeg: 90 });
});

it.each([null, 0])("derives speed and heading from positions when the receiver reports %p", (speedMs) => {
  expect(getMotion(createFix(10, 30, { speedMs }), createFix(0, 0))).toEqual({
    speedMs: expect.closeTo(3),
    headingDeg: 0,
  });
});

it("reports rest for movement within the accuracy", () => {
  expect(getMotion(createFix(10, 4), createFix(0, 0))).toEqual({ speedMs: 0, headingDeg: null });
});

it("has no current fix after 15 s without one", async () => {
  const { phone, position } = await launchTestApp();
  await phone.runFor(1);

  phone.system.clock.advance(15_001);

  expect(position.getCurrentFix()).toBeNull();
});

it("uses no GPS in the background while nothing is recording", async () => {
  const { phone, position } = await launchTestApp();
  phone.foreground.set("lockScreen");
  await flushPromises();

  await phone.runFor(5);

  expect(position.state.fix).toBeNull();
});
