import type { SheetRoutes } from "@/ui/sheetRoutes";

export const TRACK_ROUTES: SheetRoutes = { "tracks/index": 0.74, "tracks/[id]": 0.68 };
