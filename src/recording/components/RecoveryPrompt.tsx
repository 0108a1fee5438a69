import { type ReactNode, useState } from "react";
import { useSnapshot } from "valtio";

import { useLocationAccess } from "@/location/hooks/useLocation";
import { useSystem } from "@/ui/hooks/useSystem";
import { Notice } from "@/ui/Notice";
import { Prompt } from "@/ui/Prompt";
import { formatMonthDay, formatTimeOfDay } from "@/units/time";

import { useRecorder } from "../hooks/useRecorder";
import { useRecordingCommands } from "../hooks/useRecordingCommands";
import { RecordingTiles } from "./RecordingTiles";

function describeStop(stoppedAt: number, now: number): string {
  const day = formatMonthDay(stoppedAt);
  const time = `${formatTimeOfDay(stoppedAt)}${day === formatMonthDay(now) ? "" : ` on ${day}`}`;
  return `Recording stopped at ${time} when the app closed. Everything up to then is saved.`;
}

export function RecoveryPrompt(): ReactNode {
  const { state, recovery } = useRecorder();
  const { offer } = useSnapshot(recovery);
  const { hasWriteFailed } = useSnapshot(state);
  const isAskingForAccess = useSnapshot(useLocationAccess().state).prompt !== null;
  const { clock } = useSystem();
  const commands = useRecordingCommands();
  const [isPostponed, setIsPostponed] = useState(false);
  if (!offer || isAskingForAccess || isPostponed) return null;

  const { stoppedAt } = offer;
  return (
    <Prompt
      icon="history"
      tone={stoppedAt === null ? "tonal" : "warning"}
      title="Your track is safe"
      message={
        stoppedAt === null
          ? "Recording went on while the app was closed."
          : describeStop(stoppedAt, clock.now())
      }
      buttons={[
        { label: "Finish", tone: "tonal", onPress: commands.stop },
        { label: "Resume", onPress: commands.resume },
      ]}
    >
      <RecordingTiles endsAtLastFix />
      {hasWriteFailed && (
        <Notice
          icon="harddisk"
          message="Couldn't save, because your phone is full. Free some space, then try again."
          action={{ label: "Decide later", onPress: () => setIsPostponed(true) }}
        />
      )}
    </Prompt>
  );
}
