import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/ui/AppText";
import { defineThemedStyles } from "@/ui/hooks/useTheme";
import { Icon, type IconName } from "@/ui/Icon";
import { IconBadge } from "@/ui/IconBadge";
import { RADII } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { formatByteCount, formatCount } from "@/units/measurements";

import type { ExportFormat } from "../exportFormats";
import type { ExportPlan } from "../exportPlan";

interface FormatChoiceProps {
  plan: ExportPlan;
  value: ExportFormat;
  isDisabled: boolean;
  onChange(format: ExportFormat): void;
}

function listOptions({
  photoCount,
  photoBytes,
}: ExportPlan): { format: ExportFormat; icon: IconName; hint: string }[] {
  const kmzPhotos =
    photoCount > 0 ? ` Includes ${formatCount(photoCount, "photo")} (${formatByteCount(photoBytes)}).` : "";
  const gpxPhotos = photoCount > 0 ? " Photos stay behind." : "";
  return [
    { format: "kmz", icon: "earth", hint: `For Limpkin and Google Earth.${kmzPhotos}` },
    { format: "gpx", icon: "radar", hint: `For chartplotters and apps.${gpxPhotos}` },
  ];
}

export function FormatChoice({ plan, value, isDisabled, onChange }: FormatChoiceProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Format" style={styles.group}>
      {listOptions(plan).map(({ format, icon, hint }) => {
        const isSelected = format === value;
        return (
          <Touchable
            key={format}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(format)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <IconBadge icon={icon} size={48} shape="tile" tone={isSelected ? "primary" : "neutral"} />
            <View style={styles.text}>
              <AppText variant="rowTitle">{format.toUpperCase()}</AppText>
              <AppText variant="secondary">{hint}</AppText>
            </View>
            <Icon
              name={isSelected ? "radiobox-marked" : "radiobox-blank"}
              color={isSelected ? "accent" : "secondaryText"}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineThemedStyles(({ colors }) => ({
  group: { gap: 8 },
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 12,
    borderRadius: RADII.tile,
    borderWidth: 2,
    borderColor: colors.separator,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  text: { flex: 1 },
}));
