import type { SheetRoutes } from "@/ui/sheetRoutes";

export const LAKE_ROUTES: SheetRoutes = {
  "lakes/index": "full",
  "lakes/[id]": "content",
  "regions/[id]": "content",
  "chart-feature": "content",
  "map-mode": "content",
};
