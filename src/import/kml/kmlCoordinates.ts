import type { FilePoint } from "@/exchange/filePoint";

import { UnreadableFileError } from "../unreadableFile";
import type { ElementReader } from "../xml/elementReader";
import { parseDecimal, parseOptionalDecimal } from "../xml/xmlValues";

/** Longitude, latitude, altitude and any surplus values. White space beside a comma does not end a tuple. */
const TUPLE = /([^\s,]+)(?:\s*,\s*([^\s,]*)(?:\s*,\s*([^\s,]*))?)?((?:,[^\s,]+)*)/g;
const MAX_TUPLE_LENGTH = 100_000;

function toTuplePoint(tuple: RegExpExecArray): FilePoint {
  // Some programs add a fourth value. Otherwise a surplus means decimal commas or missing separators.
  const isAmbiguous = tuple[4] && (tuple[4].includes(",", 1) || !tuple[1]?.includes("."));
  const lon = isAmbiguous ? NaN : parseDecimal(tuple[1]);
  return {
    lat: parseDecimal(tuple[2]),
    lon,
    elevationM: parseOptionalDecimal(tuple[3]),
    time: null,
    speedMs: null,
  };
}

export function parseFirstTuple(text: string): FilePoint | null {
  TUPLE.lastIndex = 0;
  const tuple = TUPLE.exec(text);
  return tuple && toTuplePoint(tuple);
}

/** Reads a `coordinates` element, whose one text node can be most of the file. */
export function createCoordinatesReader(onPoint: (point: FilePoint) => void): ElementReader {
  let remainder = "";

  return {
    readText(chunk) {
      const text = remainder + chunk;
      TUPLE.lastIndex = 0;
      let tuple = TUPLE.exec(text);
      // The last tuple may continue in the next chunk.
      for (let next = tuple && TUPLE.exec(text); tuple && next; tuple = next, next = TUPLE.exec(text)) {
        onPoint(toTuplePoint(tuple));
      }
      remainder = tuple ? text.slice(tuple.index) : "";
      if (remainder.length > MAX_TUPLE_LENGTH) throw new UnreadableFileError("malformed");
    },
    close() {
      const point = parseFirstTuple(remainder);
      if (point) onPoint(point);
    },
  };
}
