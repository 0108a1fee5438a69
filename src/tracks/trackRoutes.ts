import type { SheetRoutes } from "@/ui/sheetRoutes";

export const TRACK_ROUTES: SheetRoutes = {};
