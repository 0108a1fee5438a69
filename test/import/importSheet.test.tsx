import { fireEvent, screen } from "expo-router/testing-library";

import { redirectSystemPath } from "@/app/+native-intent";
import { currentToast } from "@/ui/toast";

import { launchTestApp } from "../support/launchTestApp";
import { renderApp, settleApp } from "../support/renderApp";
import { gpx, kml, toBytes, waypoint } from "./importFixtures";

async function launchWithFile(text: string) {
  const app = await launchTestApp();
  const uri = app.phone.files.offerFile({ name: "Spots.gpx", bytes: toBytes(text) }, "ios");
  await renderApp(app, { initialUrl: redirectSystemPath({ path: uri }) });
  return app;
}

afterEach(() => jest.useRealTimers());

it("previews the file that launched the app", async () => {
  await launchWithFile(gpx(waypoint("<name>Dock</name>")));
  expect(screen.getByRole("checkbox", { name: /Dock/ })).toBeChecked();
});

it("explains a file that only links to a map online", async () => {
  await launchWithFile(kml("<NetworkLink/>"));
  expect(screen.getByText(/only links to a map online/)).toBeOnTheScreen();
});

it("finishes an import whose sheet was closed, and says so", async () => {
  const app = await launchWithFile(gpx(waypoint()));
  let unblockDatabase: () => void;
  void app.database.write([], () => new Promise<void>((resolve) => (unblockDatabase = resolve)));
  fireEvent.press(screen.getByRole("button", { name: "Import all" }));
  await settleApp();
  fireEvent.press(screen.getByRole("button", { name: "Close" }));
  await settleApp();

  unblockDatabase();
  await settleApp();

  expect(currentToast.get()?.message).toBe("Imported “Spots”");
});
