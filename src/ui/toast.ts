import { createObservableValue } from "@/system/observableValue";

export interface ToastContent {
  message: string;
  /** Pressing an action also hides the toast. */
  actions?: readonly { label: string; onPress: () => void }[];
  durationMs?: number;
}

export const currentToast = createObservableValue<ToastContent | null>(null);

/** Replaces the visible toast, if there is one. */
export function showToast(content: ToastContent): void {
  currentToast.set({ ...content });
}

export function hideToast(): void {
  currentToast.set(null);
}
