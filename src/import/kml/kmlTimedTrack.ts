import { HAS_TIME_ARRAY_NAME, SPEED_ARRAY_NAME } from "@/exchange/extensionNames";

import type { PointBuffer } from "../pointBuffer";
import type { TrackBuilder } from "../trackBuilder";
import type { ElementReader } from "../xml/elementReader";
import { getText } from "../xml/xmlElement";
import { parseDecimal, parseOptionalDecimal, parseTime } from "../xml/xmlValues";

const PLAIN_VALUE = /\s*<((?:[A-Za-z_]\w*:)?(when|coord|value))>([^<&]*)<\/\1>/y;
const NAME_ATTRIBUTE = /\sname\s*=\s*["']([^"']*)/;

/** Reads the long lists of `when`, `coord` and `value` children. */
function createValueListReader(
  onValue: (name: string, text: string) => void,
): Required<Pick<ElementReader, "readRun" | "openChild">> {
  return {
    readRun(text, index) {
      let endIndex = index;
      PLAIN_VALUE.lastIndex = index;
      for (let match = PLAIN_VALUE.exec(text); match; match = PLAIN_VALUE.exec(text)) {
        onValue(match[2] ?? "", match[3] ?? "");
        endIndex = PLAIN_VALUE.lastIndex;
      }
      return endIndex;
    },
    openChild: (name) =>
      name === "when" || name === "coord" || name === "value"
        ? (element) => onValue(name, getText(element))
        : undefined,
  };
}

/** Reads a `gx:Track`. Its nth time belongs to its nth position, whether the two lists alternate or not. */
export function createTimedTrackReader(builder: TrackBuilder, points: PointBuffer): ElementReader {
  const times: (number | null)[] = [];
  const pointIndexes: (number | null)[] = [];

  function addTime(text: string): void {
    const time = parseTime(text);
    const pointIndex = pointIndexes[times.length];
    if (typeof pointIndex === "number") points.times.set(pointIndex, time);
    times.push(time);
  }

  function addPosition(text: string): void {
    // The separator is a space, but some programs use commas as in `coordinates`. A comma in a
    // value with no decimal point may be a decimal comma, which makes the point invalid.
    const values = text.trim().split(text.includes(".") ? /[\s,]+/ : /\s+/);
    const point = {
      lon: parseDecimal(values[0]),
      lat: parseDecimal(values[1]),
      elevationM: parseOptionalDecimal(values[2]),
      time: times[pointIndexes.length] ?? null,
      speedMs: null,
    };
    pointIndexes.push(builder.addPoint(point));
  }

  function createArrayReader(attributeText: string): ElementReader {
    const arrayName = NAME_ATTRIBUTE.exec(attributeText)?.[1];
    let valueCount = 0;
    return createValueListReader((_, text) => {
      const pointIndex = pointIndexes[valueCount++];
      if (typeof pointIndex !== "number") return;
      if (arrayName === SPEED_ARRAY_NAME) points.speeds.set(pointIndex, parseOptionalDecimal(text));
      if (arrayName === HAS_TIME_ARRAY_NAME && text === "0") points.times.set(pointIndex, null);
    });
  }

  const dataReader: ElementReader = {
    openChild(name, attributeText) {
      if (name === "SchemaData") return dataReader;
      return name === "SimpleArrayData" ? createArrayReader(attributeText) : undefined;
    },
  };
  const listReader = createValueListReader((name, text) => {
    if (name === "when") addTime(text);
    if (name === "coord") addPosition(text);
  });

  return {
    readRun: listReader.readRun,
    openChild: (name, attributeText) =>
      name === "ExtendedData" ? dataReader : listReader.openChild(name, attributeText),
    close: () => builder.endSegment(),
  };
}
