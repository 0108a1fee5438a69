import type { PointType } from "@/api/communitySchemas";
import type { IconName } from "@/ui/Icon";

/** `npm run assets` draws the map's images from `icon` and `color`. */
export const POINT_TYPE_STYLES: Record<PointType, { label: string; icon: IconName; color: string }> = {
  marina: { label: "Marina", icon: "gas-station", color: "#3B3FC4" },
  anchorage: { label: "Anchorage", icon: "anchor", color: "#137A45" },
  hazard: { label: "Hazard", icon: "alert", color: "#D92D20" },
  local: { label: "Local knowledge", icon: "lightbulb-on", color: "#9A5B00" },
};
