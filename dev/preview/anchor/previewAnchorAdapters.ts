import { Asset } from "expo-asset";
import { subscribe } from "valtio/vanilla";
import { subscribeKey } from "valtio/vanilla/utils";

import type { Clock } from "@/system/clock";

import {
  createSimulatedAnchorAdapters,
  type SimulatedAlarmState,
  type SimulatedAnchorAdapters,
} from "../../simulator/anchor/simulatedAnchorAdapters";

const STORAGE_KEY = "simulator.alarmNotifications";
/** The tone is made to wake a sleeper, which is too loud for a desk. */
const PREVIEW_VOLUME = 0.25;

function playToneInBrowser(alarmState: SimulatedAlarmState): void {
  const audio = new Audio(Asset.fromModule(require("@/assets/sounds/anchor_alarm.wav")).uri);
  audio.volume = PREVIEW_VOLUME;

  function synchronizeAudio(): void {
    audio.loop = alarmState.tone === "looping";
    audio.currentTime = 0;
    if (alarmState.tone === "stopped") return audio.pause();
    // After a reload the browser blocks sound until the next click.
    audio.play().catch(() => window.addEventListener("pointerdown", synchronizeAudio, { once: true }));
  }

  subscribeKey(alarmState, "tone", synchronizeAudio);
}

/** The simulated alarm, audible in the browser, with notifications that survive a reload. */
export function createPreviewAnchorAdapters(clock: Clock): SimulatedAnchorAdapters {
  const storedJson = localStorage.getItem(STORAGE_KEY);
  const adapters = createSimulatedAnchorAdapters(clock, storedJson ? JSON.parse(storedJson) : undefined);
  const { notifications } = adapters.alarmState;
  subscribe(notifications, () => localStorage.setItem(STORAGE_KEY, JSON.stringify(notifications)));
  playToneInBrowser(adapters.alarmState);
  return adapters;
}
