import { memo, type ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { formatNumber } from "@/units/measurements";

import { useLakeServices } from "../hooks/useLakeServices";
import type { LakeListing } from "../listing/lakeListings";
import { formatDownloadSize } from "../packText";
import { LakeThumbnail } from "./LakeThumbnail";
import { PackRow } from "./PackRow";

/** Below this screen width, "acres" would push the size onto a second line. */
const MIN_WIDTH_FOR_FULL_UNIT = 390;

interface LakeRowProps {
  listing: LakeListing;
  /** Leaves out the county and the area, where the row is narrow. */
  isBrief?: boolean;
  hasSeparator?: boolean;
  onPress: (listing: LakeListing) => void;
}

export const LakeRow = memo(function LakeRow({
  listing,
  isBrief,
  hasSeparator,
  onPress,
}: LakeRowProps): ReactElement {
  const { createLakeRequest } = useLakeServices();
  const { lake, indexEntry, pack } = listing;
  const request = createLakeRequest(lake);
  const areaUnit = useWindowDimensions().width < MIN_WIDTH_FOR_FULL_UNIT ? "ac" : "acres";
  const facts = isBrief ? ["Free chart"] : [lake.county, `${formatNumber(lake.areaAcres)} ${areaUnit}`];
  const details = [...facts, formatDownloadSize(request, pack)];

  return (
    <PackRow
      request={request}
      pack={pack}
      // No-break spaces keep a number with its unit when the line wraps.
      details={details.map((text) => text.replace(" ", "\u00A0")).join(" · ")}
      leading={<LakeThumbnail outline={indexEntry?.outline} />}
      hasSeparator={hasSeparator}
      onPress={() => onPress(listing)}
    />
  );
});
