import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { AppText } from "@/ui/AppText";
import { defineThemedStyles } from "@/ui/hooks/useTheme";
import { Icon } from "@/ui/Icon";
import { MIN_TARGET_SIZE, RADII } from "@/ui/theme";
import { TileGrid } from "@/ui/TileGrid";
import { Touchable } from "@/ui/Touchable";

import { MARKER_ICON_IDS, MARKER_ICONS, type MarkerIconId } from "../markerIcons";
import { MARKER_GLYPH_COLOR } from "./MarkerBadge";

const COMMON_ICON_IDS = MARKER_ICON_IDS.slice(0, 12);

export function IconPicker({
  value,
  onChange,
}: {
  value: MarkerIconId;
  onChange: (icon: MarkerIconId) => void;
}): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  // The chosen icon is always shown, in the last position if it is not a common one.
  const collapsedIds = COMMON_ICON_IDS.includes(value)
    ? COMMON_ICON_IDS
    : [...COMMON_ICON_IDS.slice(0, -1), value];

  return (
    <View style={styles.field}>
      <AppText variant="caption">Icon · {MARKER_ICONS[value].label}</AppText>
      <TileGrid role="radiogroup" aria-label="Icon" columnCount={6}>
        {(isExpanded ? MARKER_ICON_IDS : collapsedIds).map((iconId) => {
          const { label, glyph, color } = MARKER_ICONS[iconId];
          const isChosen = iconId === value;
          return (
            <Touchable
              key={iconId}
              role="radio"
              aria-label={label}
              aria-checked={isChosen}
              onPress={() => onChange(iconId)}
              style={[styles.tile, isChosen && { backgroundColor: color }]}
            >
              <Icon name={glyph} hexColor={isChosen ? MARKER_GLYPH_COLOR : undefined} />
            </Touchable>
          );
        })}
      </TileGrid>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
        <AppText variant="label" color="accent">
          {isExpanded ? "Fewer icons" : `All ${MARKER_ICON_IDS.length} icons`}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = defineThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  tile: {
    height: 46,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.tile,
    backgroundColor: colors.mutedSurface,
  },
  toggle: {
    alignSelf: "flex-start",
    minHeight: MIN_TARGET_SIZE,
    marginTop: -4,
    marginBottom: -12,
    justifyContent: "center",
  },
}));
