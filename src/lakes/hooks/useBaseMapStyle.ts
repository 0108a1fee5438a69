import { useTheme } from "@/ui/hooks/useTheme";

import { useLakeServices } from "./useLakeServices";
import { useIsPreviewingBaseMap } from "./useMapMode";
import { useCompletePacks } from "./usePacks";

function createBlankStyle(color: string): string {
  const background = { id: "background", type: "background", paint: { "background-color": color } };
  return JSON.stringify({ version: 8, sources: {}, layers: [background] });
}

/**
 * The Outdoors style comes with the first pack. Without one it could fail to load, and a map without a style
 * draws no position or track. Satellite and Roads cover the style, so switching modes reloads nothing.
 */
export function useBaseMapStyle(): string {
  const { mapResources } = useLakeServices();
  const { colors, isDark } = useTheme();
  const hasCompletePack = useCompletePacks().length > 0;
  const isPreviewing = useIsPreviewingBaseMap();
  if (isPreviewing) return isDark ? mapResources.darkStyleUrl : mapResources.outdoorsStyleUrl;
  return hasCompletePack ? mapResources.outdoorsStyleUrl : createBlankStyle(colors.mapBackground);
}
