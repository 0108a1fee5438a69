import type { ReactNode } from "react";
import { useSnapshot } from "valtio";

import type { SystemAdapters } from "@/system/systemAdapters";
import { useSystem } from "@/ui/hooks/useSystem";
import { Prompt, type PromptProps } from "@/ui/Prompt";

import { useLocationAccess } from "../hooks/useLocation";
import type { AccessPrompt, LocationPurpose } from "../locationAccess";

const GOALS: Record<LocationPurpose, string> = {
  position: "show where you are on the chart",
  recording: "record your track",
  anchor: "watch your anchor",
};

const ALWAYS_OPTIONS = { android: "Allow all the time", ios: "Change to Always Allow" };

type PromptContent = Pick<PromptProps, "icon" | "tone" | "title" | "message"> & { acceptLabel: string };

function getPromptContent(
  { kind, purpose }: AccessPrompt,
  platform: SystemAdapters["platform"],
): PromptContent {
  const goal = GOALS[purpose];
  const problem = { tone: "warning", acceptLabel: "Open Settings" } as const;

  switch (kind) {
    case "foreground":
      return {
        icon: "crosshairs-gps",
        title: "Use your location?",
        message: `Limpkin uses GPS to ${goal}${purpose === "position" ? "" : ", even with the app closed or the screen locked"}. It needs no signal, and your tracks stay on this phone.`,
        acceptLabel: "Continue",
      };
    case "notifications":
      return {
        icon: "bell-outline",
        title: "Allow notifications?",
        message:
          "They show when GPS is running, and they are how the anchor alarm wakes you. Limpkin sends no others.",
        acceptLabel: "Continue",
      };
    case "background":
      return {
        icon: "cellphone-lock",
        title: "Keep going in your pocket",
        message: `Choose “${ALWAYS_OPTIONS[platform]}” next, so Limpkin can ${goal} even after your phone closes the app. Without it, GPS stops when the app does.`,
        acceptLabel: "Continue",
      };
    case "denied":
      return {
        ...problem,
        icon: "map-marker-off-outline",
        title: "Limpkin can't see your location",
        message: `To ${goal}, allow location for Limpkin in Settings.`,
      };
    case "approximate":
      return {
        ...problem,
        icon: "map-marker-radius-outline",
        title: "Precise location is off",
        message: `An approximate position can be a mile out. To ${goal}, turn on precise location for Limpkin in Settings.`,
      };
    case "servicesDisabled":
      return {
        ...problem,
        icon: "crosshairs-off",
        title: "Location is turned off",
        message: `To ${goal}, turn on your phone's location${platform === "ios" ? " under Privacy & Security in Settings" : ""}. It works in airplane mode too.`,
      };
  }
}

/** Shows the current step of `requestAccess`. Mounted once, in the root layout. */
export function LocationAccessPrompt(): ReactNode {
  const { state, answerPrompt } = useLocationAccess();
  const { prompt } = useSnapshot(state);
  const { platform } = useSystem();
  if (!prompt) return null;

  const { acceptLabel, ...content } = getPromptContent(prompt, platform);
  return (
    <Prompt
      {...content}
      onDismiss={() => answerPrompt(false)}
      buttons={[
        { label: "Not now", tone: "tonal", onPress: () => answerPrompt(false) },
        { label: acceptLabel, onPress: () => answerPrompt(true) },
      ]}
    />
  );
}
