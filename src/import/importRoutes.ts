import type { SheetRoutes } from "@/ui/sheetRoutes";

export const IMPORT_ROUTES: SheetRoutes = { import: "full" };
