import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";

import type { AlarmOutput } from "@/anchor/alarmOutput";

export function createAlarmTone(): Pick<AlarmOutput, "playTone" | "stopTone"> {
  let player: AudioPlayer | null = null;

  function releasePlayer(): void {
    const releasedPlayer = player;
    player = null;
    releasedPlayer?.pause();
    // `remove` only unregisters the player from the module; `release` frees the native player.
    releasedPlayer?.remove();
    releasedPlayer?.release();
  }

  return {
    async playTone({ loop }) {
      // iOS starts only a mixable session in the background, and on Android it needs no audio focus.
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: "mixWithOthers",
      });
      // A player that does not loop may have reached the end, where `play` does nothing.
      if (!player?.loop) releasePlayer();
      // Otherwise iOS deactivates the session 100 ms after a pause, which silences a player that is still loading.
      player ??= createAudioPlayer(require("@/assets/sounds/anchor_alarm.wav"), {
        keepAudioSessionActive: true,
      });
      player.loop = loop;
      player.play();
    },

    stopTone: async () => releasePlayer(),
  };
}
