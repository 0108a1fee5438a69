import { PURGE_DELAY_MS } from "@/database/softDeletion";
import type { Marker } from "@/markers/marker";
import { insertMarkers } from "@/markers/markerRepository";
import type { TrackPoint } from "@/tracks/track";
import { appendTrackPoints } from "@/tracks/trackPoints";
import { finishTrack, insertTrackRow, type NewTrack } from "@/tracks/trackRepository";

import type { TestLibrary } from "./createTestLibrary";
import { flushPromises } from "./flushPromises";

export const START_TIME = Date.UTC(2027, 0, 9, 12);
export const JPEG_PHOTO = { content: Uint8Array.of(0xff, 0xd8, 0xff), extension: "jpg" };

/** A weaving northward line, with a point every 2 s and about every 11 m. */
export function createTrackPoints(
  count: number,
  override?: (index: number) => Partial<TrackPoint>,
): TrackPoint[] {
  return Array.from({ length: count }, (_, index) => ({
    segmentIndex: 0,
    lat: (2_800_000 + index * 10) / 1e5,
    lon: (-8_100_000 + Math.round(50 * Math.sin(index / 10))) / 1e5,
    time: START_TIME + index * 2000,
    elevationM: 16.25,
    speedMs: 5.5,
    accuracyM: 4.5,
    ...override?.(index),
  }));
}

export async function addTestTrack(
  { database, createUuid }: TestLibrary,
  {
    points = [],
    distanceM = 0,
    ...fields
  }: Partial<NewTrack> & { points?: TrackPoint[]; distanceM?: number } = {},
): Promise<{ id: string; key: number }> {
  const track: NewTrack = {
    id: createUuid(),
    name: "Track",
    color: "#E5372B",
    state: "finished",
    source: "recorded",
    createdAt: START_TIME,
    ...fields,
  };
  return database.write(["tracks"], async (transaction) => {
    const key = await insertTrackRow(transaction, track);
    await appendTrackPoints(transaction, key, points);
    if (track.state === "finished") {
      const startedAt = track.startedAt ?? points[0]?.time ?? null;
      const endedAt = points.at(-1)?.time ?? null;
      await finishTrack(transaction, key, {
        startedAt,
        endedAt,
        distanceM,
        durationS: null,
        maxSpeedMs: null,
      });
    }
    return { id: track.id, key };
  });
}

export async function addTestMarker({ database, createUuid }: TestLibrary, fields: Partial<Marker> = {}) {
  const marker: Marker = {
    id: createUuid(),
    name: "Marker",
    icon: "pin",
    notes: "",
    lat: 28.2,
    lon: -81.4,
    folderId: null,
    source: "placed",
    createdAt: START_TIME,
    ...fields,
  };
  await database.write(["markers"], (transaction) => insertMarkers(transaction, [marker]));
  return marker;
}

/** Ends the undo period and lets the purge of a small deletion finish. */
export async function expireUndo({ phone }: TestLibrary): Promise<void> {
  phone.system.clock.advance(PURGE_DELAY_MS);
  await flushPromises();
}

export async function countRows({ database }: TestLibrary, table: string): Promise<number | undefined> {
  return (await database.queryRow<{ count: number }>(`SELECT count(*) AS count FROM ${table}`))?.count;
}
