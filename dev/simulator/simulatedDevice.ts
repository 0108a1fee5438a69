import type { KeyValueStore } from "@/system/keyValueStore";
import { createObservableValue, type WritableValue } from "@/system/observableValue";

import { type Boat, getBoatFix, INITIAL_BOAT, stepBoat } from "./simulatedBoat";
import { createSimulatedLocation, type SimulatedLocation } from "./simulatedLocation";
import { createSimulatedSystem, type SimulatedSystem, type SimulatedSystemOptions } from "./simulatedSystem";

/** What is in front on the phone's display. */
export type Foreground = "app" | "lockScreen" | "call";

/** A phone on a boat: the parts of the simulation that the preview, tests and commands share. */
export interface SimulatedDevice {
  system: SimulatedSystem;
  location: SimulatedLocation;
  boat: WritableValue<Boat>;
  foreground: WritableValue<Foreground>;
  updateBoat(changes: Partial<Boat>): void;
  /** Emits a fix at the boat's current position. */
  emitBoatFix(): Promise<void>;
  /** Runs the clock, the boat and the GPS receiver, one second at a time. */
  runFor(durationS: number): Promise<void>;
}

export function createSimulatedDevice(options?: SimulatedSystemOptions): SimulatedDevice {
  const system = createSimulatedSystem(options);
  const location = createSimulatedLocation(system);
  const boat = createObservableValue(INITIAL_BOAT);
  const foreground = createObservableValue<Foreground>("app");
  foreground.subscribe((value) => system.isAppActive.set(value === "app"));

  async function emitBoatFix(): Promise<void> {
    const fix = getBoatFix(boat.get(), system.clock.now());
    if (fix) await location.emitFix(fix);
  }

  return {
    system,
    location,
    boat,
    foreground,
    emitBoatFix,
    updateBoat: (changes) => boat.set({ ...boat.get(), ...changes }),
    async runFor(durationS) {
      for (let elapsedS = 0; elapsedS < durationS; elapsedS++) {
        system.clock.advance(1000);
        boat.set(stepBoat(boat.get()));
        await emitBoatFix();
      }
    },
  };
}

export function createMemoryKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}
