import type { Coordinate } from "@/geo/coordinate";
import { isPackComplete } from "@/lakes/downloads/offlinePack";
import type { LakeListing } from "@/lakes/listing/lakeListings";
import { sortByDistance } from "@/lakes/listing/lakeOrder";
import { filterLakes } from "@/lakes/listing/lakeSearch";

import type { PlaceResults } from "./searchService";

const MAX_SUGGESTION_COUNT = 6;
/** Leaves the places in view under the lakes. */
const MAX_MATCH_COUNT = 4;

export interface LakeResults {
  kind: "nearby" | "matches" | "downloadedMatches" | "downloaded";
  listings: LakeListing[];
  /** Matches beyond `listings`, which the user can ask to see. */
  remainingListings: LakeListing[];
}

interface LakeQuery {
  text: string;
  status: PlaceResults["status"];
  /** Orders lakes that match equally well. */
  center: Coordinate;
}

export function selectLakeResults(
  allListings: readonly LakeListing[],
  { text, status, center }: LakeQuery,
): LakeResults {
  const listings = sortByDistance(allListings, center);
  if (status === "idle") {
    return { kind: "nearby", listings: listings.slice(0, MAX_SUGGESTION_COUNT), remainingListings: [] };
  }
  if (status !== "offline") {
    const matches = filterLakes(listings, text);
    return {
      kind: "matches",
      listings: matches.slice(0, MAX_MATCH_COUNT),
      remainingListings: matches.slice(MAX_MATCH_COUNT),
    };
  }

  // With no match offline, the other downloaded lakes are the only places left to go.
  const downloaded = listings.filter(({ pack }) => isPackComplete(pack));
  const matches = filterLakes(downloaded, text);
  return matches.length > 0
    ? { kind: "downloadedMatches", listings: matches, remainingListings: [] }
    : { kind: "downloaded", listings: downloaded, remainingListings: [] };
}
