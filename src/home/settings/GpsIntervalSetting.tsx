import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { useSettings, useSettingsService } from "@/settings/hooks/useSettings";
import { MAX_GPS_INTERVAL_S, MIN_GPS_INTERVAL_S } from "@/settings/settingsService";
import { AppText } from "@/ui/AppText";
import { useFailureToast } from "@/ui/hooks/useFailureToast";
import { ValueSlider } from "@/ui/ValueSlider";
import { formatCount } from "@/units/measurements";

import { SettingRow } from "./SettingsSection";

export function GpsIntervalSetting(): ReactElement {
  const { updateSettings } = useSettingsService();
  const { gpsIntervalS } = useSettings();
  const reportFailure = useFailureToast();
  // Each save reconfigures a running recording, so a drag is saved only at its end.
  const [draggedIntervalS, setDraggedIntervalS] = useState<number | null>(null);
  const intervalS = draggedIntervalS ?? gpsIntervalS;
  const valueText = formatCount(intervalS, "second");

  async function saveInterval(newIntervalS: number): Promise<void> {
    await reportFailure(updateSettings({ gpsIntervalS: newIntervalS }));
    setDraggedIntervalS(null);
  }

  return (
    <View>
      <SettingRow label="GPS interval">
        <AppText variant="rowTitle" color="accent" isTabular>
          {valueText}
        </AppText>
      </SettingRow>
      <AppText variant="secondary">
        How often a track gets a point. Longer saves storage, but cuts corners. The anchor alarm always checks
        every second.
      </AppText>
      <ValueSlider
        label="GPS interval"
        accessibilityValue={{ text: valueText }}
        minimumValue={MIN_GPS_INTERVAL_S}
        maximumValue={MAX_GPS_INTERVAL_S}
        step={1}
        value={intervalS}
        onSlidingStart={setDraggedIntervalS}
        // A screen reader changes the value without starting a drag.
        onValueChange={draggedIntervalS === null ? saveInterval : setDraggedIntervalS}
        onSlidingComplete={saveInterval}
      />
    </View>
  );
}
