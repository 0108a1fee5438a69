import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useMemo, useState } from "react";

import { useMapFocus } from "@/map/hooks/useMapFocus";
import { useSettings } from "@/settings/hooks/useSettings";
import { Sheet, SheetBody } from "@/ui/Sheet";
import { closeSheet } from "@/ui/sheetNavigation";
import { StatisticTiles } from "@/ui/StatisticTiles";
import { formatByteCount } from "@/units/measurements";

import { isPackComplete, type OfflinePack } from "../downloads/offlinePack";
import { useMapHighlight } from "../hooks/useMapHighlight";
import { usePacks } from "../hooks/usePacks";
import type { MapHighlight } from "../mapHighlight";
import { toAreaQuantity } from "../packText";
import { MissingSheet } from "./MissingSheet";
import { PackControls } from "./PackControls";

function RegionDetails({ pack }: { pack: OfflinePack }): ReactElement {
  const { distanceUnit } = useSettings();
  const { bbox } = pack;
  const isDownloaded = isPackComplete(pack);

  useMapFocus(bbox);
  useMapHighlight(
    useMemo((): MapHighlight => ({ type: "area", bbox, outline: null, isDownloaded }), [bbox, isDownloaded]),
  );

  return (
    <Sheet title={pack.name} subtitle="Roads, trails and contours">
      <SheetBody>
        <StatisticTiles
          tiles={[
            { label: "Area", quantity: toAreaQuantity(bbox, distanceUnit) },
            { label: "On this phone", quantity: formatByteCount(pack.bytes) },
          ]}
        />
        <PackControls request={pack} pack={pack} onRemoved={closeSheet} />
      </SheetBody>
    </Sheet>
  );
}

export function RegionSheet(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const pack = usePacks().find((candidate) => candidate.id === id);
  // The sheet keeps showing a deleted region while it closes.
  const [shownPack, setShownPack] = useState(pack);
  if (pack && pack !== shownPack) setShownPack(pack);
  return shownPack ? (
    <RegionDetails pack={shownPack} />
  ) : (
    <MissingSheet title="Topographic map" message="This region isn't on your phone" />
  );
}
