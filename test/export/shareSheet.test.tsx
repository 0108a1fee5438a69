import { fireEvent, screen } from "expo-router/testing-library";

import { addTestMarker, JPEG_PHOTO } from "../support/libraryFixtures";
import { renderApp, settleApp } from "../support/renderApp";
import { launchExportApp } from "./exportFixtures";

async function launchWithMarker() {
  const app = await launchExportApp();
  const { id } = await addTestMarker(app, { name: "Dock" });
  await addTestMarker(app, { name: "Not selected" });
  await app.photos.addPhoto({ kind: "marker", id }, JPEG_PHOTO);
  app.folders.shareSelection.set({ trackIds: [], markerIds: [id] });
  return app;
}

async function shareAsKmz(app) {
  await renderApp(app, { initialUrl: "/share" });
  fireEvent.press(screen.getByRole("button", { name: "Share KMZ" }));
  await settleApp();
}

afterEach(() => jest.useRealTimers());

it("hands the selection's file to the share sheet", async () => {
  const app = await launchWithMarker();
  await shareAsKmz(app);
  expect(app.phone.files.sharedFiles.get()).toMatchObject([{ name: "Dock.kmz" }]);
});

it("says that a photo was left out before it shares", async () => {
  const app = await launchWithMarker();
  app.phone.adapters.fileStore.files.clear();
  await shareAsKmz(app);
  expect(screen.getByText(/^Left out 1 photo/)).toBeOnTheScreen();
  expect(app.phone.files.sharedFiles.get()).toEqual([]);
});

it("explains full storage", async () => {
  const app = await launchWithMarker();
  app.phone.system.freeBytes.set(0);
  jest.spyOn(app.phone.files.outputFiles, "set").mockImplementation(() => {
    throw new Error("ENOSPC");
  });
  await shareAsKmz(app);
  expect(screen.getByText(/no space for the file/)).toBeOnTheScreen();
});
