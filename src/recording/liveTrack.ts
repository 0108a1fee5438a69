import type { Reader } from "@/database/database";
import type { LonLat } from "@/geo/coordinate";
import { createObservableValue } from "@/system/observableValue";
import type { ObservableValue } from "@/system/systemAdapters";
import type { SegmentPoint } from "@/tracks/track";
import { CHUNK_SIZE, getSealedChunkCount, readSealedChunks } from "@/tracks/trackChunks";
import { splitIntoDrawableLines } from "@/tracks/trackLines";
import { countTrackPoints, readPointsFromChunk } from "@/tracks/trackPoints";

import type { PointChanges } from "./recordingProgress";

/** The track being recorded, in two parts, so that a fix redraws only the short tail. */
export interface LiveLines {
  /** Simplified, and replaced once every `CHUNK_SIZE` points. */
  sealedLines: LonLat[][];
  tailLines: LonLat[][];
}

export interface LiveTrack {
  lines: ObservableValue<LiveLines>;
  /** Call after each commit, never concurrently. A null `trackKey` clears the lines. */
  update(trackKey: number | null, changes?: PointChanges): Promise<void>;
}

interface LoadedTrack {
  trackKey: number;
  sealedChunkCount: number;
  sealedLines: LonLat[][];
  tailPoints: SegmentPoint[];
}

const NO_LINES: LiveLines = { sealedLines: [], tailLines: [] };

async function loadTrack(
  reader: Reader,
  trackKey: number,
  previous: LoadedTrack | null,
): Promise<LoadedTrack> {
  const sealedChunkCount = getSealedChunkCount(await countTrackPoints(reader, trackKey));
  const newChunks = await readSealedChunks(reader, trackKey, previous?.sealedChunkCount);
  return {
    trackKey,
    sealedChunkCount,
    sealedLines: [...(previous?.sealedLines ?? []), ...newChunks.flat()],
    tailPoints: await readPointsFromChunk(reader, trackKey, sealedChunkCount),
  };
}

export function createLiveTrack(reader: Reader): LiveTrack {
  const lines = createObservableValue(NO_LINES);
  let loadedTrack: LoadedTrack | null = null;

  return {
    lines,
    async update(trackKey, { points, deletesLastPoint } = { points: [], deletesLastPoint: false }) {
      const previous = loadedTrack?.trackKey === trackKey && !deletesLastPoint ? loadedTrack : null;
      if (previous && points.length === 0) return;

      // After a failed read, the next update loads everything again.
      loadedTrack = null;
      if (trackKey === null) return lines.set(NO_LINES);
      loadedTrack =
        previous && previous.tailPoints.length + points.length <= CHUNK_SIZE
          ? { ...previous, tailPoints: previous.tailPoints.concat(points) }
          : await loadTrack(reader, trackKey, previous);
      lines.set({
        sealedLines: loadedTrack.sealedLines,
        tailLines: splitIntoDrawableLines(loadedTrack.tailPoints),
      });
    },
  };
}
