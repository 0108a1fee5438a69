import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/ui/AppText";
import { Notice } from "@/ui/Notice";

export const NAVIGATION_NOTICE =
  "These charts are not for primary navigation. Water levels and hazards change, so keep a lookout.";

const CREDITS = [
  {
    subject: "Shorelines",
    credit:
      "Florida Department of Environmental Protection, from the USGS National Hydrography Dataset. Lake Okeechobee: South Florida Water Management District.",
  },
  {
    subject: "Boat ramps",
    credit:
      "Florida Fish and Wildlife Conservation Commission, Fish and Wildlife Research Institute (FWC-FWRI).",
  },
  {
    subject: "Depths",
    credit: "Shown only where a lake has been surveyed. Tap a depth on the chart to see its source.",
  },
  {
    subject: "Topographic, road and satellite maps",
    credit: "© Mapbox, © OpenStreetMap contributors, © Maxar.",
  },
];

export function ChartCredits(): ReactElement {
  return (
    <View style={styles.credits}>
      <Notice icon="alert-outline" message={NAVIGATION_NOTICE} />
      {CREDITS.map(({ subject, credit }) => (
        <View key={subject} accessible>
          <AppText variant="label">{subject}</AppText>
          <AppText variant="secondary">{credit}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ credits: { gap: 14 } });
