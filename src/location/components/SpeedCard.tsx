import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { FloatingCard } from "@/ui/FloatingCard";
import { QuantityText } from "@/ui/QuantityText";
import { type DistanceUnit, formatQuantity, toSpeedQuantity } from "@/units/measurements";

import { useCurrentSpeedMs } from "../hooks/useLocation";

/** Shown only while the boat is moving. */
export function SpeedCard({ distanceUnit }: { distanceUnit: DistanceUnit }): ReactNode {
  const speedMs = useCurrentSpeedMs();
  if (!speedMs) return null;

  const speed = toSpeedQuantity(speedMs, distanceUnit);
  return (
    <FloatingCard accessible role="img" aria-label={`Speed ${formatQuantity(speed)}`} style={styles.card}>
      <QuantityText quantity={speed} variant="reading" />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 16, paddingVertical: 8, borderRadius: 20 } });
