import { createServiceContext } from "@/ui/createServiceContext";
import { useProxySelector } from "@/ui/hooks/useProxySelector";

import type { Recorder } from "../recorder";
import type { Recording } from "../recordingRepository";

export const [RecorderContext, useRecorder] = createServiceContext<Recorder>("RecorderContext");

/** Re-renders on every batch of fixes. */
export function useRecording(): Recording | null {
  return useProxySelector(useRecorder().state, (state) => state.recording);
}

/** True while a track is being recorded or is paused. */
export function useHasActiveTrack(): boolean {
  return useProxySelector(useRecorder().state, (state) => state.recording !== null);
}
