import type { ColorName } from "./theme";

/** Background and foreground pairs, each with a contrast of at least 4.5:1. */
export const TONES = {
  primary: { background: "accent", foreground: "onAccent" },
  tonal: { background: "accentSurface", foreground: "accent" },
  neutral: { background: "mutedSurface", foreground: "text" },
  quiet: { background: "mutedSurface", foreground: "accent" },
  plain: { background: null, foreground: "accent" },
  warning: { background: "warningSurface", foreground: "warning" },
  danger: { background: "danger", foreground: "onDanger" },
  dangerTonal: { background: "dangerSurface", foreground: "danger" },
} as const satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

export type Tone = keyof typeof TONES;
