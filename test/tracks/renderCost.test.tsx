import { act, screen } from "expo-router/testing-library";

import * as ListRowModule from "@/ui/ListRow";

import { loadSmallSample } from "../../dev/simulator/library/loadSmallSample";
import { launchTestApp } from "../support/launchTestApp";
import { createFakeMapRenderer, renderApp, settleApp } from "../support/renderApp";

const LIBRARY_SOURCE_IDS = ["markers", "tracks"];

async function renderWhileRecording(initialUrl: string) {
  const app = await launchTestApp();
  await loadSmallSample({ ...app.adapters, ...app }, []);
  app.phone.updateBoat({ speedMs: 5 });
  await app.recorder.startRecording();
  const renderer = createFakeMapRenderer();
  await renderApp(app, { initialUrl, renderer });
  const listSentSources = () =>
    renderer.sentSources.splice(0).filter((id) => LIBRARY_SOURCE_IDS.includes(id));
  return { ...app, listSentSources };
}

async function deliverFixes(phone, count: number) {
  for (let index = 0; index < count; index++) await act(() => phone.runFor(1));
  await settleApp();
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ["/tracks", "Morning troll"],
  ["/markers", "Hydrilla edge"],
])("re-renders no row of %s for a GPS fix", async (url, rowTitle) => {
  const renderRow = jest.spyOn(ListRowModule, "ListRow");
  const { phone } = await renderWhileRecording(url);
  expect(screen.getByText(rowTitle)).toBeTruthy();
  const listRenderedTitles = () => renderRow.mock.calls.map(([props]) => props.title);
  expect(listRenderedTitles()).toContain(rowTitle);
  renderRow.mockClear();

  await deliverFixes(phone, 10);

  expect(listRenderedTitles()).not.toContain(rowTitle);
});

it("resends no marker or finished track to the map for a GPS fix", async () => {
  const { phone, listSentSources } = await renderWhileRecording("/");
  expect(listSentSources()).toEqual(expect.arrayContaining(LIBRARY_SOURCE_IDS));

  await deliverFixes(phone, 10);

  expect(listSentSources()).toEqual([]);
});

it("resends only the markers when a marker is added", async () => {
  const { markers, listSentSources } = await renderWhileRecording("/");
  listSentSources();

  await act(() => markers.placeMarker({ lat: 28.2, lon: -81.4 }));
  await settleApp();

  expect(listSentSources()).toEqual(["markers"]);
});
