import type { Coordinate } from "@/geo/coordinate";
import { DEFAULT_MARKER_ICON, MARKER_ICON_IDS, MARKER_ICONS } from "@/markers/markerIcons";
import { yieldToEventLoop } from "@/system/yieldToEventLoop";
import { getDefaultTrackColor } from "@/tracks/trackColors";

import {
  insertSampleMarkers,
  insertSampleTrack,
  type SampleMarker,
  type SampleTarget,
} from "./insertSampleItems";
import { createSamplePoints, createSeededRandom } from "./sampleTrackPoints";

const HOUR_MS = 3_600_000;
const POINTS_PER_MINUTE = 30;
const LAKE_TOHO = { lat: 28.2, lon: -81.385, radiusDeg: 0.03 };
const LAKES = [
  LAKE_TOHO,
  { lat: 28.295, lon: -81.283, radiusDeg: 0.025 },
  { lat: 27.9, lon: -81.27, radiusDeg: 0.04 },
  { lat: 28.625, lon: -81.625, radiusDeg: 0.04 },
  { lat: 26.94, lon: -80.8, radiusDeg: 0.15 },
];

export interface LargeSampleSize {
  markerCount: number;
  trackCount: number;
  pointsPerTrack: number;
}

/** Fills a folder with items on five lakes, as an import does. */
export async function loadLargeSample(target: SampleTarget, size: LargeSampleSize): Promise<void> {
  const getRandom = createSeededRandom(20_270_109);
  const now = target.clock.now();
  const folderId = await target.folders.createPendingFolder("Large sample");

  function pickPosition(index: number): Coordinate {
    const { lat, lon, radiusDeg } = LAKES[index % LAKES.length] ?? LAKE_TOHO;
    const [distanceDeg, angle] = [radiusDeg * Math.sqrt(getRandom()), 2 * Math.PI * getRandom()];
    return { lat: lat + distanceDeg * Math.cos(angle), lon: lon + distanceDeg * Math.sin(angle) };
  }

  const markers = Array.from({ length: size.markerCount }, (_, index): SampleMarker => {
    const icon = MARKER_ICON_IDS[Math.floor(getRandom() * MARKER_ICON_IDS.length)] ?? DEFAULT_MARKER_ICON;
    const name = `${MARKER_ICONS[icon].label} ${index + 1}`;
    return {
      ...pickPosition(index),
      name,
      icon,
      notes: "",
      folderId,
      createdAt: now - (index + 1) * HOUR_MS,
    };
  });
  await insertSampleMarkers(target, markers);

  for (let index = 0; index < size.trackCount; index++) {
    const durationMin = size.pointsPerTrack / POINTS_PER_MINUTE / 4;
    const legs = [0, 1, 2, 3].map(() => ({
      durationMin,
      speedMs: 1.3,
      headingDeg: 360 * getRandom(),
      weaveDeg: 70,
    }));
    const points = createSamplePoints(pickPosition(index), now - (index + 1) * 30 * HOUR_MS, legs);
    await insertSampleTrack(
      target,
      { name: `Troll ${index + 1}`, color: getDefaultTrackColor(index), folderId },
      points,
    );
    await yieldToEventLoop();
  }
  await target.folders.publishFolder(folderId);
}
