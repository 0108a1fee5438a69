import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";

import type { AlarmOutput } from "@/anchor/alarmOutput";

export function createAlarmTone(): Pick<AlarmOutput, "playTone" | "stopTone"> {
  let player: AudioPlayer | null = null;

  return {
    async playTone({ loop }) {
      // iOS starts only a mixable session in the background, and on Android it needs no audio focus.
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: "mixWithOthers",
      });
      player ??= createAudioPlayer(require("@/assets/sounds/anchor_alarm.wav"));
      player.loop = loop;
      // A player that has reached the end stays there.
      if (!player.playing) await player.seekTo(0);
      player.play();
    },

    async stopTone() {
      player?.pause();
    },
  };
}
