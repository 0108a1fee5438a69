import { Stack } from "expo-router";
import { Fragment, type ReactElement } from "react";

import { AnchorAlarmOverlay } from "@/anchor/components/AnchorAlarmOverlay";
import { COMMUNITY_ROUTES } from "@/community/communityRoutes";
import { EXPORT_ROUTES } from "@/export/exportRoutes";
import { IMPORT_ROUTES } from "@/import/importRoutes";
import { DownloadPrompt } from "@/lakes/components/DownloadPrompt";
import { LAKE_ROUTES } from "@/lakes/lakeRoutes";
import { LocationAccessPrompt } from "@/location/components/LocationAccessPrompt";
import { MARKER_ROUTES } from "@/markers/markerRoutes";
import { SEARCH_ROUTES } from "@/search/searchRoutes";
import { TRACK_ROUTES } from "@/tracks/trackRoutes";
import { useTheme } from "@/ui/hooks/useTheme";
import { type SheetRoutes, type SheetSize, SheetSizeContext } from "@/ui/sheetRoutes";
import { RADII } from "@/ui/theme";
import { ToastHost } from "@/ui/ToastHost";

import { type ScreenOptions, usePresentation } from "../presentation";
import { SETTINGS_ROUTES } from "../settings/settingsRoutes";

const SHEET_ROUTES: SheetRoutes = {
  menu: "content",
  ...SETTINGS_ROUTES,
  ...LAKE_ROUTES,
  ...TRACK_ROUTES,
  ...MARKER_ROUTES,
  ...IMPORT_ROUTES,
  ...EXPORT_ROUTES,
  ...COMMUNITY_ROUTES,
  ...SEARCH_ROUTES,
};

function getSheetOptions(size: SheetSize): ScreenOptions {
  const detents = typeof size === "number" ? [size, 1] : [1];
  return {
    presentation: "formSheet",
    sheetAllowedDetents: size === "content" ? "fitToContents" : detents,
    sheetCornerRadius: RADII.sheet,
    // The map stays bright and usable beside a sheet.
    sheetLargestUndimmedDetentIndex: "last",
  };
}

export function RootLayout(): ReactElement {
  const { colors } = useTheme();
  const { frames } = usePresentation();
  const RootFrame = frames?.RootFrame ?? Fragment;
  const SheetFrame = frames?.SheetFrame ?? Fragment;

  return (
    <RootFrame>
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.surface } }}
        screenLayout={({ route, children }) => {
          const size = SHEET_ROUTES[route.name];
          if (size === undefined || size === "fullScreen") return children;
          return (
            <SheetSizeContext value={size}>
              <SheetFrame>{children}</SheetFrame>
            </SheetSizeContext>
          );
        }}
      >
        <Stack.Screen name="index" />
        {Object.entries(SHEET_ROUTES).map(([name, size]) => (
          <Stack.Screen
            key={name}
            name={name}
            options={
              size === "fullScreen"
                ? { presentation: "fullScreenModal" }
                : { ...getSheetOptions(size), ...frames?.sheetOptions }
            }
          />
        ))}
      </Stack>
      <ToastHost />
      <DownloadPrompt />
      <LocationAccessPrompt />
      <AnchorAlarmOverlay />
    </RootFrame>
  );
}
