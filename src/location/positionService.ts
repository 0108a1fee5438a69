import { proxy, ref } from "valtio/vanilla";

import { createSerialQueue } from "@/system/serialQueue";
import type { SystemAdapters } from "@/system/systemAdapters";

import { type LocationFix, selectValidFixes } from "./locationFix";
import { getMotion } from "./motion";
import type { LocationProvider } from "./locationProvider";
import type { LocationConsumer } from "./locationTask";

const MAX_FIX_AGE_MS = 15_000;
const MOTION_WINDOW_MS = 10_000;

export interface PositionState {
  /** The latest valid fix, however old or inaccurate. */
  fix: LocationFix | null;
  speedMs: number;
  /** The last heading while moving. */
  headingDeg: number | null;
}

export interface PositionService {
  state: Readonly<PositionState>;
  locationConsumer: LocationConsumer;
  /** Returns null when the latest fix is too old to be the boat's position. */
  getCurrentFix(): LocationFix | null;
  /** Starts, restarts or stops the foreground fixes. */
  setWatching(isWatching: boolean): Promise<void>;
}

export function isFixCurrent(fix: LocationFix | null, now: number): fix is LocationFix {
  return fix !== null && now - fix.time <= MAX_FIX_AGE_MS;
}

type Dependencies = Pick<SystemAdapters, "clock"> & { locationProvider: LocationProvider };

export function createPositionService({ locationProvider, clock }: Dependencies): PositionService {
  const state = proxy<PositionState>({ fix: null, speedMs: 0, headingDeg: null });
  const enqueue = createSerialQueue();
  let recentFixes: LocationFix[] = [];
  let stopWatching: (() => void) | null = null;

  function updatePosition(fix: LocationFix): void {
    if (state.fix && fix.time <= state.fix.time) return;
    recentFixes = [...recentFixes.filter(({ time }) => fix.time - time <= MOTION_WINDOW_MS), fix];
    const motion = getMotion(fix, recentFixes[0] ?? fix);
    state.fix = ref({ ...fix });
    state.speedMs = motion.speedMs;
    state.headingDeg = motion.headingDeg ?? state.headingDeg;
  }

  return {
    state,
    locationConsumer: {
      getLocationRequest: () => null,
      processFixes: async (fixes) => fixes.forEach(updatePosition),
    },
    getCurrentFix: () => (isFixCurrent(state.fix, clock.now()) ? state.fix : null),
    setWatching: (isWatching) =>
      enqueue(async () => {
        stopWatching?.();
        stopWatching = null;
        if (!isWatching) return;
        stopWatching = await locationProvider.watchPosition((fix) =>
          selectValidFixes([fix], clock.now()).forEach(updatePosition),
        );
      }),
  };
}
