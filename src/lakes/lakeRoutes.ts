import type { SheetRoutes } from "@/ui/sheetRoutes";

export const LAKE_ROUTES: SheetRoutes = {};
