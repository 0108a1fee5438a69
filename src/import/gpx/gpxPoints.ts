import type { FilePoint } from "@/exchange/filePoint";

import { findChild, getChildText, getText, listDescendants, type XmlElement } from "../xml/xmlElement";
import { parseDecimal, parseOptionalDecimal, parseTime } from "../xml/xmlValues";

const NAME = "[A-Za-z_][\\w.:-]*";
const TEXT = "[^<&]*";
const COORDINATE = `\\s+(lat|lon)\\s*=\\s*"([^"<&]*)"`;

/** An element without attributes, nested up to `depth` levels. `group` is the number of its first capture group. */
function createElementPattern(group: number, depth: number): string {
  const children = depth > 1 ? `(?:${createElementPattern(group + 1, depth - 1)}${TEXT})*` : "";
  return `<(${NAME})>${TEXT}${children}</\\${group}>`;
}

/**
 * A point as nearly every program writes it: `lat` and `lon`, then `ele`, `time` and other plain elements in the
 * schema's order. A match is well-formed. Captures: 1 tag, 2–5 attributes, 6 `ele`, 7 `time`, 8 the other elements.
 */
const PLAIN_POINT = new RegExp(
  `\\s*<(trkpt|rtept)${COORDINATE}${COORDINATE}\\s*(?:/>|>\\s*` +
    `(?:<ele>(${TEXT})</ele>\\s*)?(?:<time>(${TEXT})</time>\\s*)?` +
    `((?:(?!<(?:[\\w.-]*:)?(?:ele|time)>)${createElementPattern(9, 3)}\\s*)*)</\\1>)`,
  "y",
);

/** Metres per second in GPX 1.0 and in the extensions of Garmin, OsmAnd and Navionics. */
const SPEED_NAME = "(?:navionics_)?speed";
const SPEED_ELEMENT = new RegExp(`<(?:[\\w.-]*:)?${SPEED_NAME}>([^<]*)`);
const IS_SPEED_NAME = new RegExp(`^${SPEED_NAME}$`);

/** Receivers write a negative speed when they have none. */
function parseSpeed(text: string | undefined): number | null {
  const speedMs = parseOptionalDecimal(text);
  return speedMs !== null && speedMs >= 0 ? speedMs : null;
}

export function readPointElement(element: XmlElement): FilePoint {
  return {
    lat: parseDecimal(element.attributes.lat),
    lon: parseDecimal(element.attributes.lon),
    elevationM: parseOptionalDecimal(getText(findChild(element, "ele"))),
    time: parseTime(getChildText(element, "time")),
    speedMs: parseSpeed(getText(listDescendants(element).find(({ name }) => IS_SPEED_NAME.test(name)))),
  };
}

/** Gives the same points as `readPointElement`, many times faster. Returns the index after the last one. */
export function readPointRun(text: string, index: number, onPoint: (point: FilePoint) => void): number {
  let endIndex = index;
  PLAIN_POINT.lastIndex = index;
  for (let match = PLAIN_POINT.exec(text); match && match[2] !== match[4]; match = PLAIN_POINT.exec(text)) {
    const isLatFirst = match[2] === "lat";
    onPoint({
      lat: parseDecimal(match[isLatFirst ? 3 : 5]),
      lon: parseDecimal(match[isLatFirst ? 5 : 3]),
      elevationM: parseOptionalDecimal(match[6]),
      time: parseTime(match[7]),
      speedMs: match[8] ? parseSpeed(SPEED_ELEMENT.exec(match[8])?.[1]) : null,
    });
    endIndex = PLAIN_POINT.lastIndex;
  }
  return endIndex;
}
