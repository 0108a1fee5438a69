import { useFocusEffect, useIsFocused } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AnchorCard } from "@/anchor/components/AnchorCard";
import { AnchorPanel } from "@/anchor/components/AnchorPanel";
import { useIsArmed } from "@/anchor/hooks/useAnchorState";
import { ReviewQueueChip } from "@/community/components/ReviewQueueChip";
import { ChartStatus } from "@/lakes/components/ChartStatus";
import { MapModeButton } from "@/lakes/components/MapModeButton";
import { RegionPanel } from "@/lakes/components/RegionPanel";
import { useFollowPosition } from "@/location/hooks/useFollowPosition";
import { useMap, useMapState } from "@/map/hooks/useMap";
import { MoveMarkerPanel } from "@/markers/components/MoveMarkerPanel";
import { MeasurePanel } from "@/measure/components/MeasurePanel";
import { RecordingCard } from "@/recording/components/RecordingCard";
import { RecoveryPrompt } from "@/recording/components/RecoveryPrompt";
import { useHasActiveTrack } from "@/recording/hooks/useRecorder";
import { SearchButton } from "@/search/components/SearchButton";
import { useTopBottomOverlay } from "@/ui/hooks/useBottomOverlay";
import { useLoader } from "@/ui/hooks/useLoader";
import { useMeasuredHeight } from "@/ui/hooks/useMeasuredHeight";
import { defineThemedStyles } from "@/ui/hooks/useTheme";
import { openReturnSheet } from "@/ui/sheetNavigation";
import { SCREEN_MARGIN } from "@/ui/theme";

import { usePresentation } from "../presentation";
import { KeepScreenOn } from "../settings/KeepScreenOn";
import { BottomBar } from "./BottomBar";
import { HomeMap } from "./HomeMap";
import { MapControls } from "./MapControls";

export function MapScreen(): ReactElement {
  const styles = useStyles();
  const map = useMap();
  const renderer = useLoader(usePresentation().loadMapRenderer);
  const isFocused = useIsFocused();
  const isToolActive = useMapState((state) => state.activeTool !== null);
  const hasActiveTrack = useHasActiveTrack();
  const isAnchorArmed = useIsArmed();
  const safeTop = useSafeAreaInsets().top;
  const [cardsHeight, measureCards] = useMeasuredHeight();
  const top = safeTop + (isFocused ? cardsHeight : 0);
  const bottom = useTopBottomOverlay().height;

  useFollowPosition();
  useFocusEffect(openReturnSheet);
  useEffect(() => map.setInsets({ top, bottom }), [bottom, map, top]);

  return (
    <View style={styles.screen}>
      <HomeMap renderer={renderer} />
      {isFocused && renderer.data && <MapControls coveredTop={top} />}
      {/* An open sheet gets the rest of the screen for the map. */}
      <View onLayout={measureCards} style={[styles.cards, { top: safeTop }, !isFocused && styles.hidden]}>
        {!isToolActive && (
          <View style={styles.searchRow}>
            <SearchButton />
            <MapModeButton />
          </View>
        )}
        {!isToolActive && <RecordingCard />}
        <AnchorCard />
        {renderer.data && <ChartStatus canSuggestChart={!hasActiveTrack && !isAnchorArmed} />}
        <ReviewQueueChip />
      </View>
      {!isToolActive && <BottomBar />}
      <MeasurePanel />
      <AnchorPanel />
      <MoveMarkerPanel />
      <RegionPanel />
      {isFocused && <RecoveryPrompt />}
      <KeepScreenOn />
    </View>
  );
}

const useStyles = defineThemedStyles(({ colors }) => ({
  screen: { flex: 1, overflow: "hidden", backgroundColor: colors.mapBackground },
  cards: {
    position: "absolute",
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    paddingTop: 10,
    gap: 10,
    pointerEvents: "box-none",
  },
  searchRow: { flexDirection: "row", gap: 10, pointerEvents: "box-none" },
  hidden: { display: "none" },
}));
