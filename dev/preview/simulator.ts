import type { LocationFix } from "@/location/locationFix";
import { createObservableValue, type WritableValue } from "@/system/observableValue";
import { createSerialQueue } from "@/system/serialQueue";

import { getPreviewAddresses } from "../previewAddresses";
import { RUNNING_SPEED_MS } from "../simulator/simulatedBoat";
import { createSimulatedDevice, type SimulatedDevice } from "../simulator/simulatedDevice";
import { persistValue } from "./persistValue";

const TICK_INTERVAL_MS = 200;
const DOWNTIME_AFTER_KILL_MS = 5 * 60_000;

export type StartupFault = "none" | "missingToken" | "database" | "mapRender";

/** The controls of the preview, which the simulator panel and the end-to-end tests share. */
export interface Simulator extends SimulatedDevice {
  tileServerUrl: string;
  /** Simulated seconds for each real second. At 0, time moves only through `runFor`. */
  timeScale: WritableValue<number>;
  /** This and `startupFault` take effect at the next launch. */
  platform: WritableValue<"android" | "ios">;
  startupFault: WritableValue<StartupFault>;
  /** Moves the boat along `fixes`, re-dated to begin now. */
  replayTrace(fixes: readonly LocationFix[]): Promise<void>;
  /** Ends the app and its location updates. The next launch is five simulated minutes later. */
  killProcess(): void;
  /** Launches the app again while the system goes on delivering fixes. */
  relaunch(): void;
}

export function createSimulator(): Simulator {
  const addresses = getPreviewAddresses(Number(window.location.port));
  const timeScale = persistValue("timeScale", createObservableValue(1));
  const lastTime = persistValue("time", createObservableValue(Date.now()));
  const platform = persistValue("platform", createObservableValue<"android" | "ios">("android"));
  const device = createSimulatedDevice({
    platform: platform.get(),
    startTime: timeScale.get() === 0 ? lastTime.get() : Math.max(lastTime.get(), Date.now()),
    serverUrl: addresses.server.url,
  });
  const { system, location } = device;
  const enqueue = createSerialQueue();

  // At trolling speed, a new track would stay hidden under the boat's symbol for a minute.
  device.updateBoat({ speedMs: RUNNING_SPEED_MS });
  persistValue("boat", device.boat);
  persistValue("isOnline", system.isOnline);
  persistValue("freeBytes", system.freeBytes);
  persistValue("permissions", location.permissions);
  persistValue("dialogAnswers", location.dialogAnswers);
  persistValue("backgroundTask", location.backgroundTask);

  function runExclusively(operation: () => Promise<void>): Promise<void> {
    return enqueue(async () => {
      await operation();
      lastTime.set(system.clock.now());
    });
  }

  function relaunch(): void {
    window.location.replace("/");
  }

  let pendingS = 0;
  async function runTick(): Promise<void> {
    const nextTick = new Promise((resolve) => setTimeout(resolve, TICK_INTERVAL_MS));
    pendingS += (timeScale.get() * TICK_INTERVAL_MS) / 1000;
    const wholeS = Math.floor(pendingS);
    pendingS -= wholeS;
    // One transaction for each fix could not keep up with accelerated time.
    if (wholeS > 0) await runExclusively(() => location.deliverAsBatch(() => device.runFor(wholeS)));
    void nextTick.then(runTick);
  }
  void device.emitBoatFix().then(runTick);

  return {
    ...device,
    tileServerUrl: addresses.tiles.url,
    timeScale,
    platform,
    startupFault: persistValue("startupFault", createObservableValue<StartupFault>("none")),
    relaunch,
    runFor: (durationS) => runExclusively(() => device.runFor(durationS)),
    replayTrace: (fixes) =>
      runExclusively(async () => {
        for (const [index, fix] of fixes.entries()) {
          system.clock.advance(Math.max(0, fix.time - (fixes[index - 1]?.time ?? fix.time - 1000)));
          device.updateBoat({ lat: fix.lat, lon: fix.lon, speedMs: 0, isRoaming: false });
          await location.emitFix({ ...fix, time: system.clock.now() });
        }
      }),
    killProcess: () =>
      void enqueue(() => {
        location.stallBackgroundTask();
        lastTime.set(system.clock.now() + DOWNTIME_AFTER_KILL_MS);
        relaunch();
        // Nothing may run between here and the reload.
        return new Promise(() => undefined);
      }),
  };
}
