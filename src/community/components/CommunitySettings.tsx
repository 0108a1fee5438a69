import type { ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";

import { POINT_TYPES } from "@/api/communitySchemas";
import { useSettings, useUpdateSettings } from "@/settings/hooks/useSettings";
import { AppText } from "@/ui/AppText";
import { ListRow } from "@/ui/ListRow";
import { IconBadge } from "@/ui/IconBadge";
import { pushSheet } from "@/ui/sheetNavigation";
import { SwitchRow } from "@/ui/SwitchRow";
import { SCREEN_MARGIN } from "@/ui/theme";
import { formatCount } from "@/units/measurements";

import { useAccount } from "../hooks/useAccount";
import { useQueuedReviews } from "../hooks/useQueuedReviews";
import { POINT_IMAGES } from "../pointImages";
import { POINT_TYPE_STYLES } from "../pointTypes";

function PointLegend(): ReactElement {
  return (
    <View style={styles.legend}>
      {POINT_TYPES.map((type) => (
        <View key={type} style={styles.legendItem}>
          <Image source={POINT_IMAGES[`community-${type}`]} style={styles.legendImage} />
          <AppText variant="secondary">{POINT_TYPE_STYLES[type].label}</AppText>
        </View>
      ))}
    </View>
  );
}

function AccountRow(): ReactElement {
  const account = useAccount();
  const queuedCount = useQueuedReviews().length;
  const subtitles = {
    loading: undefined,
    signedOut: "To rate and review spots",
    signedIn: "Public name and sign-out",
    expired: "Your sign-in has expired",
  };
  const opensSignIn = account.email === null && queuedCount === 0;

  return (
    <ListRow
      title={account.email === null ? "Sign in" : account.userName}
      subtitle={
        queuedCount > 0 ? `${formatCount(queuedCount, "review")} not posted yet` : subtitles[account.status]
      }
      subtitleColor={queuedCount > 0 || account.status === "expired" ? "warning" : undefined}
      leading={<IconBadge icon="account-outline" size={48} />}
      hasSeparator={false}
      onPress={() => pushSheet(opensSignIn ? "/sign-in" : "/account")}
    />
  );
}

/** The community section of Settings, for a body that has the screen margins. */
export function CommunitySettings(): ReactElement {
  const { communityLayer } = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <View>
      <SwitchRow
        label="Community layer"
        description="Spots and reviews from other boaters"
        value={communityLayer}
        onChange={(value) => updateSettings({ communityLayer: value })}
      />
      {communityLayer && <PointLegend />}
      <View style={styles.fullWidth}>
        <AccountRow />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", paddingVertical: 4 },
  legendItem: { width: "50%", flexDirection: "row", alignItems: "center", gap: 4 },
  legendImage: { width: 36, height: 36 },
  fullWidth: { marginHorizontal: -SCREEN_MARGIN },
});
