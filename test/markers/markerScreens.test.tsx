import { act, fireEvent, screen } from "expo-router/testing-library";

import { openSheet } from "@/ui/sheetNavigation";

import { launchTestApp } from "../support/launchTestApp";
import { renderApp, settleApp } from "../support/renderApp";

async function pressControl(name: string | RegExp) {
  fireEvent.press(screen.getAllByRole("button", { name }).at(-1)!);
  await settleApp();
}

async function renderWithMarker(getUrl: (markerId: string) => string) {
  const app = await launchTestApp();
  const marker = await app.markers.placeMarker({ lat: 28.2, lon: -81.4 });
  await renderApp(app, { initialUrl: getUrl(marker.id) });
  return { ...app, marker };
}

it("saves notes that were typed just before the sheet closed", async () => {
  const { markers, marker } = await renderWithMarker((id) => `/markers/${id}`);

  fireEvent.changeText(screen.getByLabelText("Notes"), "Swim jig");
  screen.unmount();

  expect(await markers.getMarker(marker.id)).toMatchObject({ notes: "Swim jig" });
});

it("keeps the original name when the name is erased letter by letter", async () => {
  const { markers, marker } = await renderWithMarker((id) => `/markers/${id}`);

  for (const text of ["M", ""]) {
    fireEvent.changeText(screen.getByLabelText("Name"), text);
    await settleApp();
  }

  expect(screen.getByText("Enter a name.")).toBeTruthy();
  expect(await markers.getMarker(marker.id)).toMatchObject({ name: marker.name });
});

it("links to the settings when the camera is blocked", async () => {
  const { phone } = await renderWithMarker((id) => `/markers/${id}`);
  phone.adapters.photoCapture.cameraPermission.set("blocked");

  await pressControl("Camera");
  await pressControl("Open Settings");

  expect(phone.system.openedSettingsPage.get()).toBe("app");
});

it("refuses to mark a position when GPS is weak", async () => {
  const { phone, markers } = await renderWithMarker(() => "/");
  phone.updateBoat({ gpsQuality: "weak" });
  await act(() => phone.runFor(2));

  await pressControl("Mark");

  expect(screen.getByText(/GPS is too weak/)).toBeTruthy();
  expect(await markers.countMarkers()).toBe(1);
});

describe("after a search has led to a marker", () => {
  beforeEach(async () => {
    await renderWithMarker(() => "/markers");
    fireEvent.changeText(screen.getByPlaceholderText("Search"), "mark");
    await settleApp();
    await pressControl(/28\.20000/);
  });

  it("restores the search when the marker closes", async () => {
    await pressControl("Close");

    expect(screen.getByPlaceholderText("Search").props.value).toBe("mark");
  });

  it("clears the search when the list is opened anew", async () => {
    act(() => openSheet("/markers"));
    await settleApp();

    expect(screen.getByPlaceholderText("Search").props.value).toBe("");
  });
});
