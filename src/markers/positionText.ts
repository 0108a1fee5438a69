import { type Coordinate, isValidCoordinate } from "@/geo/coordinate";

const LINK_PAIR = String.raw`(-?\d{1,2}\.\d+)(?:,|%2C|!4d)(?:\+|%20)?(-?\d{1,3}\.\d+)`;
/** A link can hold both a pin and the centre of the sender's view, so the prefixes of a pin come first. */
const LINK_PREFIXES = ["!3d", "[?&](?:q|query|coordinate|daddr|destination)=", "[?&]ll=", "[=/:]", "@"];
const TOKEN_PATTERN = /[-+]?\d+(?:\.\d+)?|[a-z]+(?:['’][a-z]{1,2}\b)?|,/g;
const HEMISPHERE_PATTERN = /^(?:n|s|e|w|north|south|east|west)$/;
/** How far from the reference a position may lie for an omitted "W" or a reversed order to be assumed. */
const NEARBY_DEG = 15;

interface Angle {
  degrees: number;
  hasSign: boolean;
  /** "n", "s", "e" or "w". */
  hemisphere: string | undefined;
}

function isNumberToken(token: string): boolean {
  return /\d/.test(token);
}

/** Returns the numbers, commas and hemisphere letters. Symbols and other words are dropped. */
function splitIntoTokens(text: string): string[] {
  const normalizedText = text
    .toLowerCase()
    .replace(/[−–—]/g, "-")
    // In "28-15.967N" the hyphen separates degrees from minutes.
    .replace(/(\d)-(?=\d)/g, "$1 ");
  return (normalizedText.match(TOKEN_PATTERN) ?? []).flatMap((token) => {
    if (HEMISPHERE_PATTERN.test(token)) return token.charAt(0);
    return token === "," || isNumberToken(token) ? token : [];
  });
}

/** Splits after half of the numbers. */
function splitIntoAngles(tokens: readonly string[]): [string[], string[]] | null {
  const numberIndexes = tokens.flatMap((token, index) => (isNumberToken(token) ? index : []));
  const middleIndex = numberIndexes[numberIndexes.length / 2 - 1];
  if (middleIndex === undefined) return null;

  // A letter in the middle belongs to the first angle in "28 N 81 W", but not in "N 28 W 81" or "28 W 81".
  const middleToken = tokens[middleIndex + 1] ?? "";
  const isLetterSuffix =
    /^[ns]$/.test(middleToken) || (/^[ew]$/.test(middleToken) && /[ns]/.test(tokens.join("")));
  const hasPrefix = tokens.slice(0, numberIndexes[0]).some((token) => token !== ",");
  const splitIndex = middleIndex + (isLetterSuffix && !hasPrefix ? 2 : 1);
  return [tokens.slice(0, splitIndex), tokens.slice(splitIndex)];
}

/** Accepts degrees, then optional minutes and seconds, of which only the last may have a fraction. */
function parseAngle(tokens: readonly string[]): Angle | null {
  const match = /^(?:, )*(?:([nsew]) )?([-+])?((?:\d+ ){0,2}\d+(?:\.\d+)?)(?: ([nsew]))?(?: ,)*$/.exec(
    tokens.join(" "),
  );
  if (!match) return null;
  const [, prefix, sign, numbers = "", suffix] = match;
  const [degrees = 0, minutes = 0, seconds = 0] = numbers.split(" ").map(Number);
  const hemisphere = prefix ?? suffix;
  const isContradictory = (prefix && suffix) || (sign === "-" && (hemisphere === "n" || hemisphere === "e"));
  if (isContradictory || minutes >= 60 || seconds >= 60) return null;

  const magnitude = degrees + minutes / 60 + seconds / 3600;
  const isNegative = sign === "-" || hemisphere === "s" || hemisphere === "w";
  return { degrees: isNegative ? -magnitude : magnitude, hasSign: Boolean(sign ?? hemisphere), hemisphere };
}

function isLongitude({ hemisphere }: Angle): boolean {
  return hemisphere === "e" || hemisphere === "w";
}

function isLatitude({ hemisphere }: Angle): boolean {
  return hemisphere === "n" || hemisphere === "s";
}

function parseMapLink(link: string): Coordinate | null {
  for (const prefix of LINK_PREFIXES) {
    const match = new RegExp(prefix + LINK_PAIR, "i").exec(link);
    if (match) return { lat: Number(match[1]), lon: Number(match[2]) };
  }
  return null;
}

function parseAnglePair(text: string, reference: Coordinate): Coordinate | null {
  const [first, second] = splitIntoAngles(splitIntoTokens(text))?.map(parseAngle) ?? [];
  if (!first || !second) return null;

  const [lat, lon] = isLongitude(first) || isLatitude(second) ? [second, first] : [first, second];
  if (isLongitude(lat) || isLatitude(lon)) return null;

  const literalPosition = { lat: lat.degrees, lon: lon.degrees };
  const candidates = [literalPosition];
  if (!lon.hasSign) candidates.push({ lat: lat.degrees, lon: -lon.degrees });
  if (!lat.hemisphere && !lon.hemisphere) candidates.push({ lat: lon.degrees, lon: lat.degrees });
  return candidates.find((candidate) => isNearby(candidate, reference)) ?? literalPosition;
}

function isNearby(a: Coordinate, b: Coordinate): boolean {
  return Math.abs(a.lat - b.lat) <= NEARBY_DEG && Math.abs(a.lon - b.lon) <= NEARBY_DEG;
}

/**
 * Parses decimal degrees, degrees and minutes, degrees, minutes and seconds, or a map link. Anglers often omit
 * the "W" and GIS tools write the longitude first, so the reading that is near `reference` is preferred.
 */
export function parsePosition(text: string, reference: Coordinate): Coordinate | null {
  const position = /:\/\/|^\s*geo:/.test(text) ? parseMapLink(text) : parseAnglePair(text, reference);
  return position && isValidCoordinate(position) ? position : null;
}

/** "28.266112, -81.392874". The hyphen is one that other apps accept when the text is pasted. */
export function formatDecimalPosition({ lat, lon }: Coordinate, fractionDigits = 6): string {
  return `${lat.toFixed(fractionDigits)}, ${lon.toFixed(fractionDigits)}`;
}

function formatDegreesMinutes(degrees: number): string {
  const milliminutes = Math.round(Math.abs(degrees) * 60_000);
  const minutes = ((milliminutes % 60_000) / 1000).toFixed(3).padStart(6, "0");
  return `${Math.floor(milliminutes / 60_000)}° ${minutes}′`;
}

/** "N 28° 15.967′ W 81° 23.572′", as chartplotters show it. */
export function formatPlotterPosition({ lat, lon }: Coordinate): string {
  return `${lat < 0 ? "S" : "N"} ${formatDegreesMinutes(lat)} ${lon < 0 ? "W" : "E"} ${formatDegreesMinutes(lon)}`;
}
