import type { SheetRoutes } from "@/ui/sheetRoutes";

export const SETTINGS_ROUTES: SheetRoutes = { settings: "full", about: "full" };
