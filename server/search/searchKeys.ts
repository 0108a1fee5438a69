import type { Locality } from "./gazetteer";

const ABBREVIATIONS = new Map([
  ["saint", "st"],
  ["sainte", "ste"],
  ["fort", "ft"],
  ["mount", "mt"],
]);
const EXPANSIONS = new Map([...ABBREVIATIONS].map(([word, abbreviation]) => [abbreviation, word]));

const MIN_POPULATION_FOR_ALTERNATE_NAMES = 100_000;
/** Shorter alternate names are mostly airport codes. */
const MIN_ALTERNATE_NAME_LENGTH = 4;

/** `name` is a whole name, `laterWord` its part from a later word on, `alternateName` a translation. */
export type KeyKind = "name" | "laterWord" | "alternateName";

/** Lower-case words without accents or punctuation. */
export function splitWords(text: string): string[] {
  return (
    text
      .normalize("NFKD")
      .replace(/[\p{M}'‘’ʻ`]/gu, "")
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** The normalized texts under which a query finds `locality`. */
export function createSearchKeys(locality: Locality): Map<string, KeyKind> {
  const keys = new Map<string, KeyKind>();

  if (locality.population >= MIN_POPULATION_FOR_ALTERNATE_NAMES) {
    for (const name of locality.alternateNames.split(",")) {
      if (name.length >= MIN_ALTERNATE_NAME_LENGTH) keys.set(splitWords(name).join(" "), "alternateName");
    }
  }

  const spellings = [...new Set([locality.name, locality.asciiName])]
    .map(splitWords)
    .flatMap((words) => [
      words.map((word) => ABBREVIATIONS.get(word) ?? word),
      words.map((word) => EXPANSIONS.get(word) ?? word),
    ]);
  for (const words of spellings) {
    for (let index = 1; index < words.length; index++) keys.set(words.slice(index).join(" "), "laterWord");
  }
  for (const words of spellings) keys.set(words.join(" "), "name");
  return keys;
}
