import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useMemo } from "react";

import type { ChartIndexEntry } from "@/api/chartSchemas";
import { useMapFocus } from "@/map/hooks/useMapFocus";
import { Sheet, SheetBody } from "@/ui/Sheet";
import { StatisticTiles } from "@/ui/StatisticTiles";
import { formatByteCount, formatNumber } from "@/units/measurements";

import type { Lake } from "../catalog/lakeCatalog";
import { isPackComplete } from "../downloads/offlinePack";
import { useLakeServices } from "../hooks/useLakeServices";
import { useMapHighlight } from "../hooks/useMapHighlight";
import { useLakeListing } from "../hooks/usePacks";
import type { LakeListing } from "../listing/lakeListings";
import type { MapHighlight } from "../mapHighlight";
import { formatDownloadSize } from "../packText";
import { type Fact, FactList } from "./FactList";
import { MissingSheet } from "./MissingSheet";
import { PackControls } from "./PackControls";

function describeLake({ counties, alternateNames }: Lake): string {
  const countyText = `${counties.join(", ")} ${counties.length === 1 ? "County" : "counties"}`;
  return alternateNames.length === 0 ? countyText : `${countyText} · Also ${alternateNames.join(", ")}`;
}

function describeSurvey(indexEntry: ChartIndexEntry | null): Fact {
  if (indexEntry === null)
    return { icon: "help-circle-outline", text: "Connect to see whether this lake has a depth survey" };
  if (!indexEntry.hasSurvey)
    return {
      icon: "water-off-outline",
      text: "No depth survey for this lake. The chart shows its shoreline and boat ramps.",
    };
  const text = indexEntry.isSample
    ? "Sample depths, not a real survey"
    : "Surveyed depth contours, shoreline and boat ramps";
  return { icon: "waves", text };
}

function LakeDetails({ listing: { lake, indexEntry, pack } }: { listing: LakeListing }): ReactElement {
  const { createLakeRequest } = useLakeServices();
  const request = createLakeRequest(lake);
  const isDownloaded = isPackComplete(pack);
  const bbox = lake.chartBounds;
  const outline = indexEntry?.outline ?? null;

  useMapFocus(bbox);
  useMapHighlight(
    useMemo(
      (): MapHighlight => ({ type: "area", bbox, outline, isDownloaded }),
      [bbox, isDownloaded, outline],
    ),
  );

  const storageFact: Fact = isDownloaded
    ? { icon: "check-circle", text: "On this phone. Works with no signal." }
    : { icon: "road-variant", text: `Chart (${formatByteCount(lake.sizeBytes)}), plus roads and trails` };

  return (
    <Sheet title={lake.name} subtitle={describeLake(lake)}>
      <SheetBody>
        <StatisticTiles
          tiles={[
            { label: "Acres", quantity: formatNumber(lake.areaAcres) },
            { label: "Download size", quantity: formatDownloadSize(request, pack) },
          ]}
        />
        <FactList facts={[describeSurvey(indexEntry), storageFact]} />
        <PackControls request={request} pack={pack} />
      </SheetBody>
    </Sheet>
  );
}

export function LakeSheet(): ReactElement {
  const listing = useLakeListing(useLocalSearchParams<{ id: string }>().id);
  return listing ? (
    <LakeDetails listing={listing} />
  ) : (
    <MissingSheet title="Lake" message="There is no chart of this lake" />
  );
}
