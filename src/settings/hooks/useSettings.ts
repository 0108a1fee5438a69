import { useCallback } from "react";
import { useSnapshot } from "valtio";

import { createServiceContext } from "@/ui/createServiceContext";
import { useFailureToast } from "@/ui/hooks/useFailureToast";

import type { Settings, SettingsService } from "../settingsService";

export const [SettingsContext, useSettingsService] = createServiceContext<SettingsService>("SettingsContext");

/** Re-renders when a setting that the component has read changes. */
export function useSettings(): Readonly<Settings> {
  return useSnapshot(useSettingsService().values);
}

/** Returns a function that saves settings, and shows a toast if that fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { updateSettings } = useSettingsService();
  const reportFailure = useFailureToast();
  return useCallback(
    (changes) => void reportFailure(updateSettings(changes)),
    [reportFailure, updateSettings],
  );
}
