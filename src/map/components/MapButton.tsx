import type { ReactElement, ReactNode } from "react";

import { FloatingCard } from "@/ui/FloatingCard";
import { defineThemedStyles } from "@/ui/hooks/useTheme";
import { MAP_CONTROL_SIZE, RADII } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

interface MapButtonProps {
  label: string;
  onPress: () => void;
  /** Makes the button a switch. */
  isActive?: boolean;
  children: ReactNode;
}

/** The pressable area of a map control, without a background of its own. */
export function MapButtonTarget({ label, onPress, isActive, children }: MapButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isActive === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={isActive}
      onPress={() => onPress()}
      style={[styles.target, isActive && styles.activeTarget]}
    >
      {children}
    </Touchable>
  );
}

export function MapButton(props: MapButtonProps): ReactElement {
  return (
    <FloatingCard>
      <MapButtonTarget {...props} />
    </FloatingCard>
  );
}

const useStyles = defineThemedStyles(({ colors }) => ({
  target: {
    width: MAP_CONTROL_SIZE,
    height: MAP_CONTROL_SIZE,
    borderRadius: RADII.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  activeTarget: { backgroundColor: colors.accent },
}));
