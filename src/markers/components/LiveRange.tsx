import type { ReactElement } from "react";

import type { Coordinate } from "@/geo/coordinate";
import { useCurrentFix } from "@/location/hooks/useLocation";
import { isAccuracyWithinLimit } from "@/location/locationFix";
import { useSettings } from "@/settings/hooks/useSettings";
import { AppText } from "@/ui/AppText";

import { describeRange } from "../rangeText";

/** The distance and bearing from the boat. It is a component of its own, so a fix re-renders nothing else. */
export function LiveRange({ target }: { target: Coordinate }): ReactElement {
  const fix = useCurrentFix();
  const { distanceUnit } = useSettings();
  return (
    <AppText variant="secondary" isTabular>
      {fix && isAccuracyWithinLimit(fix) ? describeRange(fix, target, distanceUnit) : "No GPS position"}
    </AppText>
  );
}
