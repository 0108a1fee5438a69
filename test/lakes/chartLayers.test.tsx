import { act } from "expo-router/testing-library";

import { DOWNLOAD_STEP_COUNT, DOWNLOAD_STEP_MS } from "../../dev/simulator/lakes/simulatedMapPacks";
import { launchTestApp } from "../support/launchTestApp";
import { createFakeMapRenderer, renderApp, settleApp } from "../support/renderApp";

it("sends nothing to the map while a download progresses", async () => {
  const { phone, ...services } = await launchTestApp();
  const renderer = createFakeMapRenderer();
  await renderApp(services, { renderer });
  const { lakes } = services;
  await act(() => lakes.requestDownload(lakes.createRegionRequest("region", [-81.5, 28.1, -81.3, 28.3])));
  await settleApp();
  renderer.sentSources.length = 0;

  for (let step = 1; step < DOWNLOAD_STEP_COUNT; step++) {
    await act(async () => phone.system.clock.advance(DOWNLOAD_STEP_MS));
  }

  expect(lakes.packs.get()[0]?.progress).toBe(0.95);
  expect(renderer.sentSources).toEqual([]);
});
