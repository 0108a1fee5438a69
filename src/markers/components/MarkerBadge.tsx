import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/ui/Icon";
import { LIGHT_THEME, RADII } from "@/ui/theme";

import { MARKER_ICONS, type MarkerIconId } from "../markerIcons";

/** Marker glyphs and rims are white in both themes, as in the map's images. */
export const MARKER_GLYPH_COLOR = LIGHT_THEME.colors.surface;

/** `isOnMap` adds the rim and the shadow that set the badge off from a chart. */
export function MarkerBadge({ icon, isOnMap }: { icon: MarkerIconId; isOnMap?: boolean }): ReactElement {
  const { glyph, color } = MARKER_ICONS[icon];
  return (
    <View style={[styles.badge, isOnMap && styles.mapBadge, { backgroundColor: color }]}>
      <Icon name={glyph} hexColor={MARKER_GLYPH_COLOR} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: 44, height: 44, alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
  mapBadge: {
    width: 48,
    height: 48,
    borderWidth: 3,
    borderColor: MARKER_GLYPH_COLOR,
    boxShadow: LIGHT_THEME.shadow,
  },
});
