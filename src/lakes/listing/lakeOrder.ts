import { getDistanceToBoxM } from "@/geo/boxDistance";
import type { Coordinate } from "@/geo/coordinate";

import type { LakeListing } from "./lakeListings";

/** Measures to a lake's bounds, not its centre, so that a large lake comes first from its own shore. */
export function sortByDistance(listings: readonly LakeListing[], position: Coordinate): LakeListing[] {
  return listings
    .map((listing) => ({ listing, distanceM: getDistanceToBoxM(position, listing.lake.bbox) }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .map(({ listing }) => listing);
}

/** Files "Lake Apopka" under A, as a gazetteer does. */
export function sortByName(listings: readonly LakeListing[]): LakeListing[] {
  return listings
    .map((listing) => {
      const { name, county } = listing.lake;
      return { listing, key: `${name.replace(/^Lake /, "")}\n${county}`.toLowerCase() };
    })
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ listing }) => listing);
}
