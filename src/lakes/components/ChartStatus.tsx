import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { type BoundingBox, containsCoordinate, intersectsBox } from "@/geo/boundingBox";
import { getVisibleBounds } from "@/map/camera";
import { WarningChip } from "@/map/components/WarningChip";
import { useMapState } from "@/map/hooks/useMap";
import { useSettings, useUpdateSettings } from "@/settings/hooks/useSettings";
import { AppText } from "@/ui/AppText";
import { FloatingCard } from "@/ui/FloatingCard";
import { useObservableValue } from "@/ui/hooks/useSystem";
import { defineThemedStyles } from "@/ui/hooks/useTheme";
import { Notice } from "@/ui/Notice";
import { openSheet } from "@/ui/sheetNavigation";
import { RADII } from "@/ui/theme";

import { useChartPress } from "../hooks/useChartPress";
import { useFallbackToast } from "../hooks/useFallbackToast";
import { useLakeServices } from "../hooks/useLakeServices";
import { useEffectiveMapMode } from "../hooks/useMapMode";
import { useCompletePacks } from "../hooks/usePacks";
import { NAVIGATION_NOTICE } from "./ChartCredits";
import { FirstChartCard } from "./FirstChartCard";

function SampleMark(): ReactNode {
  const styles = useStyles();
  const packs = useCompletePacks();
  const sampleEntries = useObservableValue(useLakeServices().chartIndex)?.lakes.filter(
    ({ isSample }) => isSample,
  );
  const sampleBoxes = packs.flatMap(({ lakeId, bbox }): BoundingBox[] =>
    sampleEntries?.some(({ id }) => id === lakeId) ? [bbox] : [],
  );
  const isSampleInView = useMapState(({ camera, size }) =>
    sampleBoxes.some((box) => intersectsBox(box, getVisibleBounds(camera, size))),
  );

  return (
    isSampleInView && (
      <View style={styles.sampleMark}>
        <AppText variant="caption" color="warning">
          Sample data
        </AppText>
      </View>
    )
  );
}

/** The chart's messages under the map's top cards. It also holds what must run once for both maps. */
export function ChartStatus({ canSuggestChart = true }: { canSuggestChart?: boolean }): ReactElement {
  const styles = useStyles();
  const { hasAcceptedChartNotice } = useSettings();
  const updateSettings = useUpdateSettings();
  const mode = useEffectiveMapMode();
  const packs = useCompletePacks();
  const isToolActive = useMapState((state) => state.activeTool !== null);
  const isCovered = useMapState(({ camera }) =>
    packs.some(({ bbox }) => containsCoordinate(bbox, camera.center)),
  );
  const showsChip = mode === "offline" && !isCovered && !isToolActive;
  const showsNotice = !hasAcceptedChartNotice && packs.length > 0 && !isToolActive;

  useChartPress();
  useFallbackToast();

  return (
    <>
      {showsChip && (
        <WarningChip
          icon="cloud-download-outline"
          label="Not downloaded"
          onPress={() => openSheet("/lakes")}
        />
      )}
      {showsChip && canSuggestChart && packs.length === 0 && <FirstChartCard />}
      {showsNotice && (
        <FloatingCard style={styles.noticeCard}>
          <Notice
            icon="alert-outline"
            message={NAVIGATION_NOTICE}
            onDismiss={() => updateSettings({ hasAcceptedChartNotice: true })}
          />
        </FloatingCard>
      )}
      <SampleMark />
      {mode === "satellite" && <StatusBar style="light" />}
    </>
  );
}

const useStyles = defineThemedStyles(({ colors }) => ({
  noticeCard: { borderRadius: RADII.tile },
  sampleMark: {
    alignSelf: "flex-start",
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.warningSurface,
    pointerEvents: "none",
  },
}));
