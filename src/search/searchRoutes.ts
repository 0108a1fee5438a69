import type { SheetRoutes } from "@/ui/sheetRoutes";

export const SEARCH_ROUTES: SheetRoutes = { search: "full" };
