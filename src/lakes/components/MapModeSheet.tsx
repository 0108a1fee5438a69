import type { ReactElement } from "react";
import { View } from "react-native";

import { useSettings, useUpdateSettings } from "@/settings/hooks/useSettings";
import { AppText } from "@/ui/AppText";
import { defineThemedStyles } from "@/ui/hooks/useTheme";
import { Icon } from "@/ui/Icon";
import { Notice } from "@/ui/Notice";
import { Sheet, SheetBody } from "@/ui/Sheet";
import { closeSheet } from "@/ui/sheetNavigation";
import { RADII } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

import { useIsOnline } from "../hooks/useMapMode";
import { MAP_MODE_LABELS, type MapMode } from "../mapMode";
import { MapModePicture } from "./MapModePicture";

const MODES: { mode: MapMode; hint: string }[] = [
  { mode: "offline", hint: "Your charts" },
  { mode: "satellite", hint: "Needs signal" },
  { mode: "roads", hint: "Needs signal" },
];

export function MapModeSheet(): ReactElement {
  const styles = useStyles();
  const { mapMode } = useSettings();
  const updateSettings = useUpdateSettings();
  const isOnline = useIsOnline();

  function selectMode(mode: MapMode): void {
    updateSettings({ mapMode: mode });
    closeSheet();
  }

  return (
    <Sheet title="Map mode">
      <SheetBody>
        <View role="radiogroup" aria-label="Map mode" style={styles.options}>
          {MODES.map(({ mode, hint }) => (
            <Touchable
              key={mode}
              role="radio"
              aria-label={MAP_MODE_LABELS[mode]}
              aria-checked={mode === mapMode}
              onPress={() => selectMode(mode)}
              style={styles.option}
            >
              <View style={[styles.ring, mode === mapMode && styles.selectedRing]}>
                <View style={styles.picture}>
                  <MapModePicture mode={mode} />
                </View>
              </View>
              <View style={styles.label}>
                {mode === mapMode && <Icon name="check" size={18} color="accent" />}
                <AppText variant="label" color={mode === mapMode ? "accent" : "text"}>
                  {MAP_MODE_LABELS[mode]}
                </AppText>
              </View>
              <AppText variant="caption">{hint}</AppText>
            </Touchable>
          ))}
        </View>
        {!isOnline && (
          <Notice
            icon="wifi-off"
            message="No connection. The map stays in Offline mode until you have signal."
          />
        )}
      </SheetBody>
    </Sheet>
  );
}

const useStyles = defineThemedStyles(({ colors }) => ({
  options: { flexDirection: "row", gap: 6 },
  option: { flex: 1, alignItems: "center" },
  ring: {
    alignSelf: "stretch",
    padding: 2,
    borderRadius: RADII.tile + 5,
    borderWidth: 3,
    borderColor: colors.surface,
  },
  selectedRing: { borderColor: colors.accent },
  picture: { height: 84, borderRadius: RADII.tile, overflow: "hidden" },
  label: { flexDirection: "row", alignItems: "center", gap: 2, marginTop: 6 },
}));
