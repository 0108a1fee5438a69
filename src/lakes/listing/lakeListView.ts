import type { Coordinate } from "@/geo/coordinate";

import type { LakeListing } from "./lakeListings";
import { sortByDistance, sortByName } from "./lakeOrder";
import { filterLakes } from "./lakeSearch";

export type LakeTab = "nearby" | "alphabetical" | "downloaded";

export interface LakeListView {
  tab: LakeTab;
  query: string;
  /** Where Nearby measures from. */
  origin: Coordinate;
}

/** Downloaded includes the unfinished downloads, so that a failed one is not overlooked. */
export function selectListings(
  listings: readonly LakeListing[],
  { tab, query, origin }: LakeListView,
): LakeListing[] {
  const tabListings = tab === "downloaded" ? listings.filter(({ pack }) => pack !== null) : listings;
  return filterLakes(tab === "nearby" ? sortByDistance(tabListings, origin) : sortByName(tabListings), query);
}
