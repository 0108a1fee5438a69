import type { CHART_PALETTES } from "@/map/chartPalette";
import { useTheme } from "@/ui/hooks/useTheme";

export function useChartTheme(): keyof typeof CHART_PALETTES {
  return useTheme().isDark ? "dark" : "light";
}
