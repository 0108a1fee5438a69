import type { Database } from "@/database/database";
import type { FolderService } from "@/folders/folderService";
import type { Marker } from "@/markers/marker";
import { insertMarkers } from "@/markers/markerRepository";
import type { SystemAdapters } from "@/system/systemAdapters";
import type { TrackPoint } from "@/tracks/track";
import { appendTrackPoints } from "@/tracks/trackPoints";
import { finishTrack, insertTrackRow, type NewTrack } from "@/tracks/trackRepository";

import { getSampleStatistics } from "./sampleTrackPoints";

export type SampleTarget = Pick<SystemAdapters, "clock" | "createUuid"> & {
  database: Database;
  folders: FolderService;
};
export type SampleTrack = Pick<NewTrack, "name" | "color" | "notes" | "isVisible" | "folderId">;
export type SampleMarker = Omit<Marker, "id" | "source">;

/** Resolves to the track's id. The caller announces the change. */
export function insertSampleTrack(
  target: SampleTarget,
  track: SampleTrack,
  points: TrackPoint[],
): Promise<string> {
  const id = target.createUuid();
  return target.database.write([], async (transaction) => {
    const createdAt = target.clock.now();
    const key = await insertTrackRow(transaction, {
      ...track,
      id,
      state: "finished",
      source: "recorded",
      createdAt,
    });
    await appendTrackPoints(transaction, key, points);
    await finishTrack(transaction, key, getSampleStatistics(points));
    return id;
  });
}

/** Resolves to the markers' ids. The caller announces the change. */
export async function insertSampleMarkers(
  target: SampleTarget,
  samples: readonly SampleMarker[],
): Promise<string[]> {
  const markers = samples.map((sample): Marker => ({ ...sample, id: target.createUuid(), source: "placed" }));
  await target.database.write([], (transaction) => insertMarkers(transaction, markers));
  return markers.map((marker) => marker.id);
}
