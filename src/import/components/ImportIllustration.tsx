import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { CHART_PALETTES } from "@/map/chartPalette";
import { MarkerBadge } from "@/markers/components/MarkerBadge";
import { DEFAULT_TRACK_COLOR } from "@/tracks/trackColors";
import { useTheme } from "@/ui/hooks/useTheme";
import { RADII } from "@/ui/theme";

const SHORE =
  "M-10 52C30 58 48 20 104 24S170 50 222 30 312 8 370 36V150C318 128 290 172 226 166S150 140 98 158 26 150-10 132Z";
const DEPTH_BANDS = [
  "M22 92C30 66 66 52 108 50S172 70 226 54 316 38 342 70 300 122 268 136 190 122 146 122 14 140 22 92Z",
  "M84 92C96 72 150 86 190 84S268 62 296 78 268 114 232 110 70 118 84 92Z",
];
const TRACK = "M52 122C84 132 96 70 138 78S176 128 214 112 246 62 300 70";

/** A drawing of a chart with a track and markers on it. It shows no real lake. */
export function ImportIllustration(): ReactElement {
  const { isDark, colors } = useTheme();
  const palette = CHART_PALETTES[isDark ? "dark" : "light"];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 360 190" preserveAspectRatio="xMidYMid slice">
        <Rect width={360} height={190} fill={palette.land} />
        <Path d={SHORE} fill={palette.depthColors[0]} stroke={palette.shoreline} strokeWidth={1.2} />
        {DEPTH_BANDS.map((band, index) => (
          <Path
            key={band}
            d={band}
            fill={palette.depthColors[2 * index + 2]}
            stroke={palette.contour}
            strokeWidth={0.7}
          />
        ))}
        <Path d={TRACK} fill="none" stroke={colors.surface} strokeWidth={6.5} strokeLinecap="round" />
        <Path d={TRACK} fill="none" stroke={DEFAULT_TRACK_COLOR} strokeWidth={3.5} strokeLinecap="round" />
      </Svg>
      <View style={styles.grassMarker}>
        <MarkerBadge icon="grass" isOnMap />
      </View>
      <View style={styles.fishMarker}>
        <MarkerBadge icon="fish" isOnMap />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 360 / 190, maxWidth: "100%", borderRadius: RADII.card, overflow: "hidden" },
  grassMarker: { position: "absolute", left: "12%", top: "20%" },
  fishMarker: { position: "absolute", left: "70%", top: "50%" },
});
