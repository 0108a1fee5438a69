import type { ReactElement } from "react";

import { CommunitySettings } from "@/community/components/CommunitySettings";
import { useSettings, useUpdateSettings } from "@/settings/hooks/useSettings";
import { useSystem } from "@/ui/hooks/useSystem";
import { Sheet, SheetBody } from "@/ui/Sheet";
import { pushSheet } from "@/ui/sheetNavigation";
import { SwitchRow } from "@/ui/SwitchRow";

import { BatteryAndGpsSettings } from "./BatteryAndGpsSettings";
import { GpsIntervalSetting } from "./GpsIntervalSetting";
import { LinkRow } from "./LinkRow";
import { SettingsSection } from "./SettingsSection";
import { StorageUsage } from "./StorageUsage";
import { UnitSettings } from "./UnitSettings";

export function SettingsSheet(): ReactElement {
  const { appVersion } = useSystem();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <Sheet title="Settings">
      <SheetBody>
        <SettingsSection title="Units">
          <UnitSettings />
        </SettingsSection>
        <SettingsSection title="On the water">
          <SwitchRow
            label="Keep screen on"
            description="While the map is showing"
            value={settings.keepAwake}
            onChange={(keepAwake) => updateSettings({ keepAwake })}
          />
          <GpsIntervalSetting />
        </SettingsSection>
        <SettingsSection title="Community">
          <CommunitySettings />
        </SettingsSection>
        <SettingsSection title="Storage">
          <StorageUsage />
          <LinkRow
            icon="export-variant"
            title="Back up everything"
            detail="Tracks, markers and photos"
            onPress={() => pushSheet("/share?scope=all")}
          />
        </SettingsSection>
        <SettingsSection title="Battery and GPS">
          <BatteryAndGpsSettings />
        </SettingsSection>
        <SettingsSection title="About">
          <LinkRow
            icon="information-outline"
            title="About Limpkin"
            detail={`Version ${appVersion}, privacy and credits`}
            onPress={() => pushSheet("/about")}
          />
        </SettingsSection>
      </SheetBody>
    </Sheet>
  );
}
