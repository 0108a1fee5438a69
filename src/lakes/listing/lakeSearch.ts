import type { Lake } from "../catalog/lakeCatalog";
import type { LakeListing } from "./lakeListings";

interface SearchTerms {
  /** The words of the name, and of each other name. */
  names: string[][];
  counties: string[][];
}

const termsByLake = new WeakMap<Lake, SearchTerms>();

function splitWords(text: string): string[] {
  const words = text
    .toLowerCase()
    .replace(/['’]/g, "")
    .split(/[\s.,()/-]+/);
  return words.filter((word) => word !== "").map((word) => (word === "saint" ? "st" : word));
}

function getSearchTerms(lake: Lake): SearchTerms {
  const terms = termsByLake.get(lake) ?? {
    names: [lake.name, ...lake.alternateNames].map(splitWords),
    counties: lake.counties.map(splitWords),
  };
  termsByLake.set(lake, terms);
  return terms;
}

/** "Lake Harris", "Harris Lake" and "Harris" have one proper name. */
function joinProperName(words: readonly string[]): string {
  return words.filter((word) => word !== "lake").join(" ");
}

function containsPrefixes(words: readonly string[], prefixes: readonly string[]): boolean {
  return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
}

/** Best match first. A lake ranks by the first test that it passes. */
const MATCH_TESTS: ((terms: SearchTerms, query: string[]) => boolean)[] = [
  ({ names }, query) => names.some((name) => joinProperName(name) === joinProperName(query)),
  ({ names }, query) => names.some((name) => containsPrefixes(name, query)),
  ({ counties }, query) =>
    counties.some((county) => `${county.join(" ")} county`.startsWith(query.join(" "))),
  // A name with its county, such as "jackson leon".
  ({ names, counties }, query) => containsPrefixes([...names, ...counties].flat(), query),
];

/** The lakes whose name, other name or county matches `text`. Equal matches keep their order. */
export function filterLakes(listings: readonly LakeListing[], text: string): LakeListing[] {
  const query = splitWords(text);
  if (query.length === 0) return [...listings];
  return listings
    .map((listing) => {
      const terms = getSearchTerms(listing.lake);
      return { listing, rank: MATCH_TESTS.findIndex((isMatch) => isMatch(terms, query)) };
    })
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank)
    .map(({ listing }) => listing);
}
