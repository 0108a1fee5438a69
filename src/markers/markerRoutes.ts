import type { SheetRoutes } from "@/ui/sheetRoutes";

export const MARKER_ROUTES: SheetRoutes = {
  "markers/index": 0.84,
  "markers/[id]": 0.74,
  camera: "fullScreen",
  photos: "fullScreen",
};
