import { type ReactElement, useCallback } from "react";
import { View } from "react-native";

import { useStoredChartBytes } from "@/lakes/hooks/usePacks";
import { useMarkerService } from "@/markers/hooks/useMarkerService";
import { usePhotoService } from "@/photos/hooks/usePhotoService";
import { isFreeSpaceLow } from "@/system/freeSpace";
import { useTrackService } from "@/tracks/hooks/useTrackService";
import { AppText } from "@/ui/AppText";
import { useLiveQuery } from "@/ui/hooks/useLiveQuery";
import { useSystem } from "@/ui/hooks/useSystem";
import { defineThemedStyles, useTheme } from "@/ui/hooks/useTheme";
import { Notice } from "@/ui/Notice";
import { LoadFailure, LoadingState } from "@/ui/StateMessage";
import { type ColorName, RADII } from "@/ui/theme";
import { formatByteCount } from "@/units/measurements";

import { SettingRow } from "./SettingsSection";

const LIBRARY_TABLES = ["tracks", "markers", "folders", "photos"];

interface StorageKind {
  label: string;
  byteCount: number;
  color: ColorName;
}

function StorageBreakdown({ kinds }: { kinds: readonly StorageKind[] }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const freeBytes = useSystem().getFreeBytes();
  const totalBytes = kinds.reduce((total, kind) => total + kind.byteCount, 0);

  return (
    <>
      <SettingRow label={`${formatByteCount(totalBytes)} used`}>
        {freeBytes !== null && <AppText variant="secondary">{`${formatByteCount(freeBytes)} free`}</AppText>}
      </SettingRow>
      <View aria-hidden style={[styles.bar, totalBytes === 0 && styles.emptyBar]}>
        {kinds
          .filter((kind) => kind.byteCount > 0)
          .map(({ label, byteCount, color }) => (
            <View
              key={label}
              style={[
                styles.segment,
                { flexGrow: (100 * byteCount) / totalBytes, backgroundColor: colors[color] },
              ]}
            />
          ))}
      </View>
      {kinds.map(({ label, byteCount, color }) => (
        <View key={label} accessible style={styles.legendRow}>
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <AppText style={styles.legendLabel}>{label}</AppText>
          <AppText color="secondaryText" isTabular>
            {formatByteCount(byteCount)}
          </AppText>
        </View>
      ))}
      {isFreeSpaceLow(freeBytes) && (
        <Notice
          icon="harddisk"
          message="Your phone is nearly full. Delete a lake or some photos before you record."
        />
      )}
    </>
  );
}

export function StorageUsage(): ReactElement {
  const tracks = useTrackService();
  const markers = useMarkerService();
  const photos = usePhotoService();
  const chartBytes = useStoredChartBytes();
  const result = useLiveQuery(
    LIBRARY_TABLES,
    useCallback(
      () => Promise.all([photos.getStoredBytes(), tracks.getStoredBytes(), markers.getStoredBytes()]),
      [markers, photos, tracks],
    ),
  );

  if (result.status === "loading") return <LoadingState />;
  if (result.status === "failed") return <LoadFailure subject="the storage used" onRetry={result.retry} />;
  const [photoBytes, trackBytes, markerBytes] = result.data;
  return (
    <StorageBreakdown
      kinds={[
        { label: "Charts and maps", byteCount: chartBytes, color: "accent" },
        { label: "Photos", byteCount: photoBytes, color: "warning" },
        { label: "Tracks", byteCount: trackBytes, color: "danger" },
        { label: "Markers", byteCount: markerBytes, color: "success" },
      ]}
    />
  );
}

const useStyles = defineThemedStyles(({ colors }) => ({
  bar: {
    height: 12,
    marginBottom: 4,
    flexDirection: "row",
    gap: 2,
    borderRadius: RADII.pill,
    overflow: "hidden",
  },
  emptyBar: { backgroundColor: colors.separator },
  segment: { minWidth: 6 },
  legendRow: { flexDirection: "row", alignItems: "center", gap: 10 },
  legendLabel: { flex: 1 },
  swatch: { width: 10, height: 10, borderRadius: RADII.pill },
}));
