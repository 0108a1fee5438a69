import type { SheetRoutes } from "@/ui/sheetRoutes";

export const EXPORT_ROUTES: SheetRoutes = { share: "content" };
