import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { PolygonRings } from "@/api/chartSchemas";
import { toCoordinate } from "@/geo/coordinate";
import { getLinesBox } from "@/geo/polygon";
import { getCameraForBounds, projectToScreen } from "@/map/camera";
import { CHART_PALETTES } from "@/map/chartPalette";
import { useTheme } from "@/ui/hooks/useTheme";
import { Icon } from "@/ui/Icon";
import { RADII } from "@/ui/theme";

import { useChartTheme } from "../hooks/useChartTheme";

const SIZE = 48;
const OUTLINE_SIZE = 36;

function toPathData(outline: PolygonRings[]): string {
  const rings = outline.flat();
  const camera = getCameraForBounds(
    getLinesBox(rings),
    { width: OUTLINE_SIZE, height: OUTLINE_SIZE },
    Infinity,
  );
  const paths = rings.map((ring) => {
    const points = ring.map((position) =>
      projectToScreen(toCoordinate(position), camera, { width: SIZE, height: SIZE }),
    );
    return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(" ")}Z`;
  });
  return paths.join("");
}

/** The outline comes with the chart index, so a phone that has never been online shows waves. */
export const LakeThumbnail = memo(function LakeThumbnail({
  outline,
}: {
  outline?: PolygonRings[];
}): ReactElement {
  const { isDark, colors } = useTheme();
  const { land, water, shoreline } = CHART_PALETTES[useChartTheme()];
  // The dark palette's land would vanish into the sheet.
  const backgroundColor = isDark ? colors.mutedSurface : land;

  return (
    <View aria-hidden style={[styles.tile, { backgroundColor }]}>
      {outline?.length ? (
        <Svg width={SIZE} height={SIZE}>
          <Path
            d={toPathData(outline)}
            fill={water}
            fillRule="evenodd"
            stroke={shoreline}
            strokeWidth={0.7}
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Icon name="waves" hexColor={shoreline} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    width: SIZE,
    height: SIZE,
    borderRadius: RADII.tile,
    alignItems: "center",
    justifyContent: "center",
  },
});
