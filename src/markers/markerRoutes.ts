import type { SheetRoutes } from "@/ui/sheetRoutes";

export const MARKER_ROUTES: SheetRoutes = {};
