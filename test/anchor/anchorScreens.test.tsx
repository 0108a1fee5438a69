import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

import { createFakeMapRenderer, renderApp, settleApp } from "../support/renderApp";
import { ANCHOR } from "./anchorFixtures";
import { launchAnchoredApp } from "./launchAnchoredApp";

async function renderAnchoredApp(options?) {
  const app = await launchAnchoredApp({ platform: Platform.OS });
  await renderApp(app, options);

  async function driftTo(driftM, durationS) {
    await act(() => app.driftTo(driftM, durationS));
    await settleApp();
  }

  return { ...app, driftTo };
}

it("shows the alarm in the layer that this platform draws above sheets", async () => {
  const { driftTo } = await renderAnchoredApp({ initialUrl: "/settings" });

  await driftTo(50, 3);

  const layer = screen.UNSAFE_getByType(Platform.OS === "ios" ? FullWindowOverlay : Modal);
  expect(within(layer).getByText("Anchor dragging")).toBeTruthy();
});

it("offers Disarm and Reset anchor here after dismissal", async () => {
  const { driftTo } = await renderAnchoredApp();
  await driftTo(50, 3);

  fireEvent.press(screen.getByLabelText("Dismiss"));
  await settleApp();

  expect(screen.getByLabelText("Disarm")).toBeTruthy();
  expect(screen.getByLabelText("Reset anchor here")).toBeTruthy();
});

it("applies a radius that a screen reader sets without a drag", async () => {
  const { anchor } = await renderAnchoredApp();
  fireEvent.press(screen.getByLabelText("Anchor"));
  await settleApp();

  fireEvent(screen.getByLabelText("Radius"), "valueChange", 80);
  await settleApp();

  expect(anchor.state.watch.radiusM).toBe(80);
});

it("keeps the moved anchor when Arm is tapped twice", async () => {
  const { anchor, driftTo } = await renderAnchoredApp();
  await driftTo(20, 1);
  await act(anchor.disarmAlarm);
  fireEvent.press(screen.getByLabelText("Anchor"));
  await settleApp();
  await act(async () => anchor.setDraft({ anchor: ANCHOR }));

  fireEvent.press(screen.getByLabelText("Arm"));
  fireEvent.press(screen.getByLabelText("Arm"));
  await settleApp();

  expect(anchor.state.watch.anchor).toEqual(ANCHOR);
});

it("does not send the circle to the map again for each fix", async () => {
  const renderer = createFakeMapRenderer();
  const { driftTo } = await renderAnchoredApp({ renderer });

  for (const driftM of [5, 10, 15]) await driftTo(driftM, 1);

  expect(renderer.sentSources.filter((id) => id === "anchor-circle")).toHaveLength(1);
});
