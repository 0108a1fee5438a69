import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { TONE_DURATION_MS } from "@/anchor/alarmOutput";

const SAMPLE_RATE_HZ = 11_025;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTE_COUNT = 44;
/** iOS replaces a notification sound of 30 s or more with the default one. */
const LONG_SOUND_DURATION_S = 24;
/** Each second holds four beeps that alternate between two pitches. */
const BEEP_FREQUENCIES_HZ = [988, 1319] as const;
const BEEP_PERIOD_S = 0.25;
const BEEP_DURATION_S = 0.2;
/** A short ramp at both ends of a beep avoids clicks. */
const RAMP_DURATION_S = 0.005;

/** Returns a value from -1 to 1. The third harmonic lies where phone speakers are loudest. */
function getSample(timeS: number): number {
  const beepTimeS = timeS % BEEP_PERIOD_S;
  const frequencyHz = BEEP_FREQUENCIES_HZ[Math.floor(timeS / BEEP_PERIOD_S) % 2 === 0 ? 0 : 1];
  const edgeDistanceS = Math.min(beepTimeS, BEEP_DURATION_S - beepTimeS);
  const envelope = Math.max(0, Math.min(1, edgeDistanceS / RAMP_DURATION_S));
  const phase = 2 * Math.PI * frequencyHz * beepTimeS;
  return envelope * (Math.sin(phase) + Math.sin(3 * phase) / 3);
}

/** Mono 16-bit linear PCM, which both platforms accept as a notification sound. */
function encodeWav(durationS: number): Buffer {
  const sampleCount = durationS * SAMPLE_RATE_HZ;
  const wav = Buffer.alloc(HEADER_BYTE_COUNT + sampleCount * BYTES_PER_SAMPLE);
  wav.write("RIFF", 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write("WAVEfmt ", 8);
  wav.writeUInt32LE(16, 16); // format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write("data", 36);
  wav.writeUInt32LE(sampleCount * BYTES_PER_SAMPLE, 40);
  for (let index = 0; index < sampleCount; index++) {
    const sample = Math.round(getSample(index / SAMPLE_RATE_HZ) * 0x7fff);
    wav.writeInt16LE(sample, HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE);
  }
  return wav;
}

/** The file names use underscores because they become Android resource names. */
export async function generateAlarmSounds(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, "anchor_alarm.wav"), encodeWav(TONE_DURATION_MS / 1000));
  await writeFile(path.join(outputDirectory, "anchor_alarm_long.wav"), encodeWav(LONG_SOUND_DURATION_S));
}
