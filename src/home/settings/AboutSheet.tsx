import type { ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";

import { ChartCredits } from "@/lakes/components/ChartCredits";
import { useSettings, useUpdateSettings } from "@/settings/hooks/useSettings";
import { AppText } from "@/ui/AppText";
import { useSystem } from "@/ui/hooks/useSystem";
import { Sheet, SheetBody } from "@/ui/Sheet";
import { SwitchRow } from "@/ui/SwitchRow";
import { RADII } from "@/ui/theme";

import { SettingsSection } from "./SettingsSection";

export function AboutSheet(): ReactElement {
  const { appVersion } = useSystem();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <Sheet title="About">
      <SheetBody>
        <View style={styles.identity}>
          <Image aria-hidden source={require("@/assets/images/icon.png")} style={styles.icon} />
          <View style={styles.name}>
            <AppText variant="title">Limpkin</AppText>
            <AppText variant="secondary">{`Version ${appVersion}`}</AppText>
          </View>
        </View>
        <SettingsSection title="Privacy">
          <AppText>
            Your tracks, markers and photos stay on this phone. Limpkin sends them nowhere unless you share
            them.
          </AppText>
          <AppText variant="secondary">
            Maps load from Mapbox, and chart details from the Limpkin server. That server also gets the places
            you search for, the area on screen while the community layer is on, and your email address and
            reviews if you sign in.
          </AppText>
          <SwitchRow
            label="Mapbox telemetry"
            description="Sends location and usage data to Mapbox to improve its maps"
            value={settings.mapTelemetry}
            onChange={(mapTelemetry) => updateSettings({ mapTelemetry })}
          />
        </SettingsSection>
        <SettingsSection title="Data credits">
          <ChartCredits />
          <AppText variant="secondary">Place names: GeoNames (geonames.org), CC BY 4.0.</AppText>
        </SettingsSection>
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: 16 },
  icon: { width: 64, height: 64, borderRadius: RADII.tile },
  name: { flex: 1 },
});
