import { createSerialQueue, type Enqueue } from "@/system/serialQueue";
import type { SystemAdapters } from "@/system/systemAdapters";

import { type LocationFix, selectValidFixes } from "./locationFix";
import type { BackgroundUpdateOptions, LocationProvider } from "./locationProvider";

const STALL_TIMEOUT_MS = 60_000;

/** What an active consumer needs from the background task. */
export interface LocationRequest {
  intervalS: number;
  /** The consumer's part of the persistent notification's title, such as "Recording track". */
  label: string;
  /** Keeps updates that are running, but does not start them. */
  isPassive?: boolean;
}

export interface LocationConsumer {
  /** Returns null while the consumer needs no fixes. */
  getLocationRequest(): LocationRequest | null;
  /**
   * Receives valid fixes in time order, and never concurrently. The system can repeat a batch, also after
   * a restart, so the consumer ignores fixes that are not newer than its start or its last processed fix.
   */
  processFixes(fixes: readonly LocationFix[]): Promise<void>;
}

export interface LocationTask {
  /** Consumers receive each batch in the order in which they were added. */
  addConsumer(consumer: LocationConsumer): void;
  /** The body of the background task. Never rejects. */
  processBatch(batch: readonly LocationFix[]): Promise<void>;
  /** Starts, reconfigures or stops updates to match the consumers' requests. Rejects if the system refuses. */
  synchronizeUpdates(): Promise<void>;
  /** Starts the updates again if they were requested but no batch has come for a minute. */
  restartIfStalled(): Promise<void>;
}

type Dependencies = Pick<SystemAdapters, "clock" | "logError"> & { locationProvider: LocationProvider };

function combineRequests(requests: readonly LocationRequest[]): BackgroundUpdateOptions {
  return {
    intervalS: Math.min(...requests.map((request) => request.intervalS)),
    notificationTitle: requests.map((request) => request.label).join(" · "),
    notificationBody: "Limpkin is using GPS. Tap to open.",
  };
}

export function createLocationTask({ locationProvider, clock, logError }: Dependencies): LocationTask {
  // Each consumer has its own queue, so a slow database write never delays the alarm.
  const subscribers: { consumer: LocationConsumer; enqueue: Enqueue }[] = [];
  const enqueueSynchronization = createSerialQueue();
  let lastActivityAt = clock.now();

  function listRequests(): LocationRequest[] {
    return subscribers.flatMap(({ consumer }) => consumer.getLocationRequest() ?? []);
  }

  function synchronizeUpdates(): Promise<void> {
    return enqueueSynchronization(async () => {
      lastActivityAt = clock.now();
      const requests = listRequests();
      if (requests.length === 0) await locationProvider.stopBackgroundUpdates();
      else if (requests.some((request) => !request.isPassive)) {
        await locationProvider.startBackgroundUpdates(combineRequests(requests));
      }
    });
  }

  return {
    synchronizeUpdates,

    async restartIfStalled() {
      if (listRequests().length > 0 && clock.now() - lastActivityAt > STALL_TIMEOUT_MS)
        await synchronizeUpdates();
    },

    addConsumer(consumer) {
      subscribers.push({ consumer, enqueue: createSerialQueue() });
    },

    async processBatch(batch) {
      lastActivityAt = clock.now();
      const fixes = selectValidFixes(batch, clock.now());
      if (fixes.length === 0) return;
      await Promise.all(
        subscribers.map(({ consumer, enqueue }) =>
          enqueue(() => consumer.processFixes(fixes)).catch((error) => logError("processFixes", error)),
        ),
      );
      // A process that was killed while stopping leaves the task registered with no consumer.
      if (listRequests().length === 0) {
        await synchronizeUpdates().catch((error) => logError("synchronizeUpdates", error));
      }
    },
  };
}
