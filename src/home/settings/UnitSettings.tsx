import type { ReactElement } from "react";

import { useSettings, useUpdateSettings } from "@/settings/hooks/useSettings";
import { ChoiceChips } from "@/ui/ChoiceChips";
import type { DepthUnit, DistanceUnit } from "@/units/measurements";

import { SettingRow } from "./SettingsSection";

const DISTANCE_OPTIONS: { value: DistanceUnit; label: string }[] = [
  { value: "mi", label: "Miles" },
  { value: "nm", label: "Nautical" },
  { value: "km", label: "Km" },
];

const DEPTH_OPTIONS: { value: DepthUnit; label: string }[] = [
  { value: "ft", label: "Feet" },
  { value: "m", label: "Meters" },
];

export function UnitSettings(): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <>
      <SettingRow label="Distance">
        <ChoiceChips
          label="Distance unit"
          options={DISTANCE_OPTIONS}
          value={settings.distanceUnit}
          onChange={(distanceUnit) => updateSettings({ distanceUnit })}
        />
      </SettingRow>
      <SettingRow label="Depth">
        <ChoiceChips
          label="Depth unit"
          options={DEPTH_OPTIONS}
          value={settings.depthUnit}
          onChange={(depthUnit) => updateSettings({ depthUnit })}
        />
      </SettingRow>
    </>
  );
}
