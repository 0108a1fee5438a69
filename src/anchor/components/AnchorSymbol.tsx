import type { ReactElement } from "react";
import { View } from "react-native";

import { defineThemedStyles } from "@/ui/hooks/useTheme";
import { Icon } from "@/ui/Icon";
import { LIGHT_THEME, RADII } from "@/ui/theme";

// Like a marker, the symbol looks the same in both themes.
const { accent, onAccent } = LIGHT_THEME.colors;

export function AnchorSymbol(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.symbol}>
      <Icon name="anchor" size={18} hexColor={onAccent} />
    </View>
  );
}

const useStyles = defineThemedStyles(({ shadow }) => ({
  symbol: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: onAccent,
    backgroundColor: accent,
    boxShadow: shadow,
  },
}));
