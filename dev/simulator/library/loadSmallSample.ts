import type { Coordinate } from "@/geo/coordinate";
import type { MarkerIconId } from "@/markers/markerIcons";
import type { NewPhoto, PhotoService } from "@/photos/photoService";

import {
  insertSampleMarkers,
  insertSampleTrack,
  type SampleTarget,
  type SampleTrack,
} from "./insertSampleItems";
import { createSamplePoints, type SampleLeg } from "./sampleTrackPoints";

const DAY_MS = 86_400_000;
const HOUR_MS = 3_600_000;

const TRACKS: (SampleTrack & { start: Coordinate; ageMs: number; legs: SampleLeg[] })[] = [
  {
    name: "Morning troll",
    color: "#E5372B",
    notes: "Crankbaits along the channel edge. Best bite just after the rest.",
    start: { lat: 28.238, lon: -81.396 },
    ageMs: DAY_MS,
    legs: [
      { durationMin: 3, speedMs: 0.8, headingDeg: 150 },
      { durationMin: 2, speedMs: 12.5, headingDeg: 160, weaveDeg: 20 },
      { durationMin: 40, speedMs: 1.2, headingDeg: 190, weaveDeg: 75 },
      { durationMin: 12, speedMs: 0 },
      { durationMin: 2, speedMs: 6.5, headingDeg: 130, weaveDeg: 25 },
      { durationMin: 34, speedMs: 1.2, headingDeg: 190, weaveDeg: -80 },
      { durationMin: 1, speedMs: 10, headingDeg: 150 },
      { durationMin: 3, speedMs: 0.8, headingDeg: 140 },
    ],
  },
  {
    name: "Run to the south end",
    color: "#1479E6",
    start: { lat: 28.2, lon: -81.4 },
    ageMs: DAY_MS + HOUR_MS,
    legs: [{ durationMin: 8, speedMs: 13, headingDeg: 145, weaveDeg: 28 }],
  },
  {
    name: "Crappie drift",
    color: "#16924E",
    isVisible: false,
    start: { lat: 28.3, lon: -81.295 },
    ageMs: 6 * DAY_MS,
    legs: [90, 180, 270, 180, 90].map((headingDeg) => ({
      durationMin: headingDeg === 180 ? 8 : 26,
      speedMs: 1,
      headingDeg,
      weaveDeg: 8,
    })),
  },
  {
    name: "Shingle Creek",
    color: "#8B44D6",
    start: { lat: 28.256, lon: -81.402 },
    ageMs: 13 * DAY_MS,
    legs: [{ durationMin: 48, speedMs: 1.1, headingDeg: 15, weaveDeg: 50 }],
  },
  {
    name: "Kissimmee grass line",
    color: "#F2740C",
    start: { lat: 27.91, lon: -81.29 },
    ageMs: 20 * DAY_MS,
    legs: [80, 170].map((headingDeg) => ({ durationMin: 45, speedMs: 1, headingDeg, weaveDeg: 15 })),
  },
];

const OWN_MARKERS: [name: string, icon: MarkerIconId, lat: number, lon: number, notes?: string][] = [
  [
    "Hydrilla edge",
    "fish",
    28.226112,
    -81.392874,
    "Two on a swim jig at first light. Outside edge, wind from the east.",
  ],
  ["Eelgrass flat", "grass", 28.241431, -81.404209],
  ["Nine-pounder", "trophy", 28.196874, -81.383952, "Wild shiner under a cork."],
  ["Sunken fence line", "hazard", 28.207655, -81.402118, "Posts just under the surface at low water."],
];

const FOLDER_MARKERS: typeof OWN_MARKERS = [
  ["Brush pile by the point", "brush", 28.174209, -81.368741],
  ["Shell bar", "rocks", 28.168553, -81.362907],
  ["Pads behind the island", "pads", 28.262318, -81.39846],
];

/** Adds a few days on the Kissimmee chain. The first marker gets `samplePhotos`. */
export async function loadSmallSample(
  target: SampleTarget & { photos: PhotoService },
  samplePhotos: readonly NewPhoto[],
): Promise<void> {
  const now = target.clock.now();
  const folderId = await target.folders.createPendingFolder("Toho spots");

  for (const { start, ageMs, legs, ...track } of TRACKS) {
    await insertSampleTrack(target, track, createSamplePoints(start, now - ageMs, legs));
  }
  const [firstMarkerId = ""] = await insertSampleMarkers(
    target,
    [...OWN_MARKERS, ...FOLDER_MARKERS].map(([name, icon, lat, lon, notes = ""], index) => {
      const createdAt = now - (1 + 2 * index) * DAY_MS;
      return {
        name,
        icon,
        lat,
        lon,
        notes,
        createdAt,
        folderId: index < OWN_MARKERS.length ? null : folderId,
      };
    }),
  );
  for (const photo of samplePhotos)
    await target.photos.addPhoto({ kind: "marker", id: firstMarkerId }, photo);
  await target.folders.publishFolder(folderId);
}
