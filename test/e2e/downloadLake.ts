import { expect } from "./fixtures";

export const TOHO = "lake-tohopekaliga-osceola";

/** Downloads a lake without the UI, in about five seconds, and dismisses the one-time chart notice. */
export async function downloadLake(app, lakeId = TOHO) {
  await app.evaluate(async ({ services: { lakes, settings } }, lakeId) => {
    await settings.updateSettings({ hasAcceptedChartNotice: true });
    await lakes.refreshIndex();
    const { lake } = lakes.listings.get().find((listing) => listing.lake.id === lakeId);
    await lakes.requestDownload(lakes.createLakeRequest(lake));
  }, lakeId);

  const getState = () =>
    app.evaluate(
      ({ services }, lakeId) => services.lakes.packs.get().find(({ id }) => id === lakeId).state,
      lakeId,
    );
  await expect.poll(getState, { timeout: 90_000 }).toBe("complete");
  await app.waitUntilMapIsDrawn();
}
