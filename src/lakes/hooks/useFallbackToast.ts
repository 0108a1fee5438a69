import { useEffect, useRef } from "react";

import { useSettings } from "@/settings/hooks/useSettings";
import { showToast } from "@/ui/toast";

import { MAP_MODE_LABELS } from "../mapMode";
import { useEffectiveMapMode } from "./useMapMode";

/** Says when Satellite or Roads falls back to Offline, and when it returns. */
export function useFallbackToast(): void {
  const { mapMode } = useSettings();
  const isFallback = useEffectiveMapMode() !== mapMode;
  const wasFallback = useRef(false);

  useEffect(() => {
    const label = MAP_MODE_LABELS[mapMode];
    if (isFallback) showToast({ message: `${label} needs a connection. Showing Offline charts.` });
    else if (wasFallback.current && mapMode !== "offline")
      showToast({ message: `Back online. Showing ${label}.` });
    wasFallback.current = isFallback;
  }, [isFallback, mapMode]);
}
