import type { PointType } from "@/api/communitySchemas";

export const POINT_IMAGES: Record<`community-${PointType}`, number> = {
  "community-marina": require("@/assets/map/community-marina.png"),
  "community-anchorage": require("@/assets/map/community-anchorage.png"),
  "community-hazard": require("@/assets/map/community-hazard.png"),
  "community-local": require("@/assets/map/community-local.png"),
};
