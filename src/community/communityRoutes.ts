import type { SheetRoutes } from "@/ui/sheetRoutes";

export const COMMUNITY_ROUTES: SheetRoutes = {};
