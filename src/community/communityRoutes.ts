import type { SheetRoutes } from "@/ui/sheetRoutes";

export const COMMUNITY_ROUTES: SheetRoutes = {
  "community/[id]/index": 0.66,
  "community/[id]/review": "full",
  "sign-in": "full",
  account: "full",
};

export function getPointHref(pointId: string): string {
  return `/community/${encodeURIComponent(pointId)}`;
}

export function getReviewHref(pointId: string): string {
  return `${getPointHref(pointId)}/review`;
}
