import { useMap } from "@/map/hooks/useMap";
import { useFailureToast } from "@/ui/hooks/useFailureToast";
import { openSheet } from "@/ui/sheetNavigation";
import { showToast } from "@/ui/toast";

import type { StartResult } from "../recorder";
import { useRecorder } from "./useRecorder";

const STOP_FAILURE_MESSAGE = "Couldn't finish the track. It's still here: free some space, then try again.";

function reportSavedTrack(trackId: string | null): void {
  if (trackId === null) return;
  showToast({
    message: "Track saved",
    actions: [{ label: "View", onPress: () => openSheet(`/tracks/${trackId}`) }],
  });
}

/** The recorder's commands, with their outcome shown to the user. */
export function useRecordingCommands(): Record<"start" | "pause" | "resume" | "stop", () => void> {
  const recorder = useRecorder();
  const map = useMap();
  const reportFailure = useFailureToast();

  // The access prompt has already explained "noAccess".
  function handleStartResult(result: StartResult): void {
    if (result === "started") map.startFollowing();
    if (result === "serviceRefused") showToast({ message: "Your phone didn't let GPS start. Try again." });
  }

  return {
    start: () => void reportFailure(recorder.startRecording().then(handleStartResult)),
    pause: () => void reportFailure(recorder.pauseRecording()),
    resume: () => void reportFailure(recorder.resumeRecording().then(handleStartResult)),
    stop: () => void reportFailure(recorder.stopRecording().then(reportSavedTrack), STOP_FAILURE_MESSAGE),
  };
}
