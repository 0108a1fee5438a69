import { MAX_PLACE_RESULTS, MIN_QUERY_LENGTH, type Place } from "@/api/searchSchemas";

import type { Locality, Region } from "./gazetteer";
import { createSearchKeys, type KeyKind, splitWords } from "./searchKeys";

/** A score is log10 of the population plus these, so 1 is worth ten times the population. */
const SCORE = { wholeKey: 2, florida: 2, wholeRegionWord: 3 };
const KEY_KIND_SCORES: Record<KeyKind, number> = { name: 0, alternateName: -2, laterWord: -2.5 };
const FLORIDA_CODE = "US.FL";

interface IndexedPlace {
  name: string;
  region: Region;
  regionWords: string[];
  lat: number;
  lon: number;
}

interface IndexEntry {
  key: string;
  kind: KeyKind;
  baseScore: number;
  place: IndexedPlace;
}

export interface PlaceIndex {
  /** Best match first. */
  searchPlaces(query: string): Place[];
}

function getBucketKey(text: string): string {
  return text.slice(0, MIN_QUERY_LENGTH);
}

/** Groups the entries by their first characters, each group in descending order of `baseScore`. */
function createBuckets(localities: readonly Locality[]): Map<string, IndexEntry[]> {
  const buckets = new Map<string, IndexEntry[]>();
  const wordsByRegion = new Map<Region, string[]>();

  for (const locality of localities) {
    const { name, region, lat, lon, population } = locality;
    const regionWords = wordsByRegion.get(region) ?? splitWords(`${region.name} ${region.abbreviations}`);
    wordsByRegion.set(region, regionWords);
    const place = { name, region, regionWords, lat, lon };
    const placeScore = Math.log10(population + 1) + (region.code === FLORIDA_CODE ? SCORE.florida : 0);

    for (const [key, kind] of createSearchKeys(locality)) {
      const bucket = buckets.get(getBucketKey(key)) ?? [];
      bucket.push({ key, kind, baseScore: placeScore + KEY_KIND_SCORES[kind], place });
      buckets.set(getBucketKey(key), bucket);
    }
  }
  for (const bucket of buckets.values()) bucket.sort((a, b) => b.baseScore - a.baseScore);
  return buckets;
}

/** Returns null unless `namePrefix` starts the key and each qualifier starts a word of the region. */
function scoreEntry(entry: IndexEntry, namePrefix: string, qualifiers: string[]): number | null {
  const isWholeKey = entry.key === namePrefix;
  if (!isWholeKey && (entry.kind === "alternateName" || !entry.key.startsWith(namePrefix))) return null;

  const { regionWords } = entry.place;
  if (!qualifiers.every((qualifier) => regionWords.some((word) => word.startsWith(qualifier)))) return null;
  // "MI" is Michigan before it is the start of Mississippi.
  const hasWholeRegionWord = qualifiers.some((qualifier) => regionWords.includes(qualifier));
  return (
    entry.baseScore + (isWholeKey ? SCORE.wholeKey : 0) + (hasWholeRegionWord ? SCORE.wholeRegionWord : 0)
  );
}

function findBestPlaces(bucket: IndexEntry[], namePrefix: string, qualifiers: string[]): IndexedPlace[] {
  const maxBonus = SCORE.wholeKey + (qualifiers.length > 0 ? SCORE.wholeRegionWord : 0);
  let matches: { place: IndexedPlace; score: number }[] = [];

  for (const entry of bucket) {
    const scoreToExceed = matches[MAX_PLACE_RESULTS - 1]?.score ?? -Infinity;
    if (entry.baseScore + maxBonus <= scoreToExceed) break;
    const score = scoreEntry(entry, namePrefix, qualifiers);
    if (score === null || score <= scoreToExceed) continue;
    if (matches.some((match) => match.place === entry.place && match.score >= score)) continue;

    matches = [...matches.filter((match) => match.place !== entry.place), { place: entry.place, score }]
      .sort((a, b) => b.score - a.score)
      .slice(0, MAX_PLACE_RESULTS);
  }
  return matches.map((match) => match.place);
}

export function createPlaceIndex(localities: readonly Locality[]): PlaceIndex {
  const buckets = createBuckets(localities);

  return {
    searchPlaces(query) {
      const words = splitWords(query);
      const wordCountBeforeComma = splitWords(query.split(",")[0] ?? "").length;

      // The longest run of words that starts a name is the name, and the remaining words qualify it.
      for (let nameWordCount = wordCountBeforeComma; nameWordCount > 0; nameWordCount--) {
        const namePrefix = words.slice(0, nameWordCount).join(" ");
        const bucket = buckets.get(getBucketKey(namePrefix)) ?? [];
        const places = findBestPlaces(bucket, namePrefix, words.slice(nameWordCount));
        if (places.length > 0) {
          return places.map(({ name, region, lat, lon }) => ({ name: `${name}, ${region.name}`, lat, lon }));
        }
      }
      return [];
    },
  };
}
