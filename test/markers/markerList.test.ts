import type { Marker } from "@/markers/marker";
import { countMatchingMarkers, listMarkers, type MarkerSort } from "@/markers/markerList";

import { createTestLibrary } from "../support/createTestLibrary";
import { addTestMarker, JPEG_PHOTO } from "../support/libraryFixtures";

const DEFAULT_QUERY = { folderId: null, searchText: "", sort: { by: "name" } as MarkerSort, limit: 50 };

async function createLibraryWith(markers: Partial<Marker>[]) {
  const library = await createTestLibrary();
  for (const marker of markers) await addTestMarker(library, marker);
  return library;
}

async function listNames(markers: Partial<Marker>[], query: Partial<typeof DEFAULT_QUERY>) {
  const { database } = await createLibraryWith(markers);
  return (await listMarkers(database, { ...DEFAULT_QUERY, ...query })).map((marker) => marker.name);
}

it("sorts by date, newest first", async () => {
  const markers = [
    { name: "New", createdAt: 2 },
    { name: "Old", createdAt: 1 },
  ];

  expect(await listNames(markers, { sort: { by: "date" } })).toEqual(["New", "Old"]);
});

it("sorts by name regardless of case", async () => {
  expect(await listNames([{ name: "Bar" }, { name: "apple" }], {})).toEqual(["apple", "Bar"]);
});

it("sorts numbered names by their number", async () => {
  expect(await listNames([{ name: "Pin 100" }, { name: "Pin 97" }], {})).toEqual(["Pin 97", "Pin 100"]);
});

it("sorts by ground distance rather than by degrees", async () => {
  const markers = [
    { name: "North", lat: 28.095, lon: -81 },
    { name: "West", lat: 28, lon: -81.1 },
  ];
  const sort: MarkerSort = { by: "distance", origin: { lat: 28, lon: -81 } };

  expect(await listNames(markers, { sort })).toEqual(["West", "North"]);
});

it("finds every word across the name, the notes and the icon", async () => {
  const markers: Partial<Marker>[] = [
    { name: "East cove", notes: "Swim jig", icon: "brush" },
    { name: "West cove", notes: "Swim jig" },
  ];

  expect(await listNames(markers, { searchText: "JIG cove brush" })).toEqual(["East cove"]);
});

it.each(["%", "_", "\\"])("treats %s as text", async (searchText) => {
  expect(await listNames([{ name: "100%_\\" }, { name: "Other" }], { searchText })).toEqual(["100%_\\"]);
});

it("matches a straight apostrophe with a curly one", async () => {
  expect(await listNames([{ name: "Dad's hole" }], { searchText: "dad’s" })).toEqual(["Dad's hole"]);
});

it("counts matches beyond the page", async () => {
  const { database } = await createLibraryWith([{ name: "Bass 1" }, { name: "Bass 2" }, { name: "Crappie" }]);

  expect(await countMatchingMarkers(database, { folderId: null, searchText: "bass" })).toBe(2);
});

it("filters by folder", async () => {
  const library = await createLibraryWith([{ name: "Outside" }]);
  const folderId = await library.folders.createPendingFolder("Folder");
  await addTestMarker(library, { name: "Inside", folderId });
  await library.folders.publishFolder(folderId);

  expect(await listMarkers(library.database, { ...DEFAULT_QUERY, folderId })).toMatchObject([
    { name: "Inside" },
  ]);
});

it("counts a marker's photos", async () => {
  const library = await createTestLibrary();
  const { id } = await addTestMarker(library);
  await library.photos.addPhoto({ kind: "marker", id }, JPEG_PHOTO);

  expect(await listMarkers(library.database, DEFAULT_QUERY)).toMatchObject([{ photoCount: 1 }]);
});
