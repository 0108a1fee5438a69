import { type ReactNode, useState } from "react";

import { LakeRow } from "@/lakes/components/LakeRow";
import { Button } from "@/ui/Button";
import { replaceSheet } from "@/ui/sheetNavigation";
import { formatCount } from "@/units/measurements";

import type { LakeResults } from "../lakeResults";
import { SectionHeading } from "./SectionHeading";

/** The rows are not virtualized, so a query such as "lake" reveals its matches in steps. */
const PAGE_SIZE = 20;

const HEADINGS: Record<LakeResults["kind"], string> = {
  nearby: "Nearest lakes",
  matches: "Lakes",
  downloadedMatches: "Matching lakes on this phone",
  downloaded: "No match, but these lakes are on this phone",
};

export function LakeSection({ kind, listings, remainingListings }: LakeResults): ReactNode {
  const [extraCount, setExtraCount] = useState(0);
  const nextCount = Math.min(PAGE_SIZE, remainingListings.length - extraCount);
  if (listings.length === 0) return null;

  return (
    <>
      <SectionHeading title={HEADINGS[kind]} />
      {[...listings, ...remainingListings.slice(0, extraCount)].map((listing) => (
        <LakeRow
          key={listing.lake.id}
          listing={listing}
          onPress={() => replaceSheet(`/lakes/${listing.lake.id}`)}
        />
      ))}
      {nextCount > 0 && (
        <Button
          label={`Show ${formatCount(nextCount, "more lake")}`}
          tone="plain"
          isCompact
          onPress={() => setExtraCount(extraCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
