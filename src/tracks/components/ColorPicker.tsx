import type { ReactElement } from "react";
import { View } from "react-native";

import { defineThemedStyles } from "@/ui/hooks/useTheme";
import { Icon } from "@/ui/Icon";
import { MIN_TARGET_SIZE, RADII } from "@/ui/theme";
import { TileGrid } from "@/ui/TileGrid";
import { Touchable } from "@/ui/Touchable";

import { TRACK_COLOR_NAMES, TRACK_COLORS, type TrackColor } from "../trackColors";

export function ColorPicker({
  value,
  onChange,
}: {
  value: TrackColor;
  onChange: (color: TrackColor) => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <TileGrid role="radiogroup" aria-label="Color" columnCount={6}>
      {TRACK_COLORS.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={TRACK_COLOR_NAMES[color]}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={[styles.ring, color === value && styles.chosenRing]}
        >
          <View style={[styles.swatch, { backgroundColor: color }]}>
            {color === value && <Icon name="check" size={20} color="toastText" />}
          </View>
        </Touchable>
      ))}
    </TileGrid>
  );
}

const useStyles = defineThemedStyles(({ colors, isDark }) => ({
  ring: {
    alignSelf: "center",
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    padding: 2,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: RADII.pill,
  },
  chosenRing: { borderColor: colors.text },
  swatch: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    // Sets the black swatch off from the dark surface.
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.toastSurface,
  },
}));
