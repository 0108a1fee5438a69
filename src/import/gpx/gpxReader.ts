import { ICON_PREFIX } from "@/exchange/extensionNames";
import { findGarminColor } from "@/exchange/colors";
import { readDescription } from "@/exchange/html";
import { isValidCoordinate } from "@/geo/coordinate";
import { METERS_PER_UNIT } from "@/units/measurements";

import type { DocumentLinks, FileContents, ItemStyle } from "../fileContents";
import { TrackBuilder } from "../trackBuilder";
import type { ElementReader, RecordReader } from "../xml/elementReader";
import {
  findChild,
  getChildText,
  getMarkup,
  getText,
  listChildren,
  listDescendants,
  type XmlElement,
} from "../xml/xmlElement";
import { parseDecimal, parseOptionalDecimal, parseTime } from "../xml/xmlValues";
import { readPointElement, readPointRun } from "./gpxPoints";

const TRACK_DETAIL_NAMES = ["name", "desc", "cmt", "link", "extensions"];

interface ItemDetails {
  name: string;
  notes: string;
  references: string[];
}

/** Garmin chartplotters save the sounding with each waypoint, in metres. */
function describeDepth(element: XmlElement): string {
  const depth = listDescendants(findChild(element, "extensions")).find(({ name }) => name === "Depth");
  const depthM = parseOptionalDecimal(getText(depth));
  return depthM ? `Depth ${(depthM / METERS_PER_UNIT.ft).toFixed(1)} ft (${depthM.toFixed(1)} m)` : "";
}

function readDetails(element: XmlElement): ItemDetails {
  const name = getChildText(element, "name");
  const description = readDescription(getMarkup(findChild(element, "desc")));
  const comment = readDescription(getMarkup(findChild(element, "cmt")));
  // Converters fill both fields with the name when the source has no notes.
  const isNameRepeated = comment.text === name.trim();
  const texts = [...new Set([description.text, comment.text, describeDepth(element)])];
  const links = listChildren(element).filter((child) => child.name === "link");

  return {
    name,
    notes: texts.filter((text) => text !== "" && !(isNameRepeated && text === comment.text)).join("\n\n"),
    references: [...links.flatMap((link) => link.attributes.href ?? []), ...description.references],
  };
}

/** An exact colour (GPX Style, OsmAnd as AARRGGBB) takes precedence over one of Garmin's 16 names. */
function findColor(elements: XmlElement[]): string | undefined {
  const values = elements
    .filter(({ name }) => name === "color" || name === "DisplayColor")
    .map((element) => getText(element).trim().toLowerCase());
  const hexColor = values.find((value) => /^#?(?:[\da-f]{2}){3,4}$/.test(value));
  if (hexColor) return `#${hexColor.slice(-6)}`;
  return values.map(findGarminColor).find((color) => color !== undefined);
}

export function createGpxReader(contents: FileContents, links: DocumentLinks): ElementReader {
  const documentStyle: ItemStyle = {};
  // Sharing these keeps the heap, and so the garbage collector's pauses, small for 200,000 waypoints.
  const stylesBySymbol = new Map<string, ItemStyle>();

  function readWaypoint(element: XmlElement): void {
    const lat = parseDecimal(element.attributes.lat);
    const lon = parseDecimal(element.attributes.lon);
    if (!isValidCoordinate({ lat, lon })) {
      contents.invalidCount++;
      return;
    }

    const { name, notes, references } = readDetails(element);
    const type = getChildText(element, "type");
    const symbol = type.startsWith(ICON_PREFIX) ? type : getChildText(element, "sym");
    const style = stylesBySymbol.get(symbol) ?? { symbol };
    stylesBySymbol.set(symbol, style);
    const marker = { name, notes, style, lat, lon, time: parseTime(getChildText(element, "time")) };
    contents.markers.push(marker);
    if (references.length > 0) links.referencesByItem.set(marker, references);
  }

  /** Serves `trk` and `rte`. */
  function createTrackReader(): ElementReader {
    const builder = new TrackBuilder(contents);
    const header: XmlElement = { name: "trk", attributes: {}, children: [] };
    const readRun = (text: string, index: number): number =>
      readPointRun(text, index, (point) => builder.addPoint(point));
    const openPoint = (name: string): RecordReader | undefined =>
      name === "trkpt" || name === "rtept"
        ? (element) => builder.addPoint(readPointElement(element))
        : undefined;

    return {
      readRun,
      openChild(name) {
        if (TRACK_DETAIL_NAMES.includes(name)) return (element) => header.children.push(element);
        if (name === "trkseg") return { readRun, openChild: openPoint, close: () => builder.endSegment() };
        return openPoint(name);
      },
      close() {
        const { name, notes, references } = readDetails(header);
        const style = {
          color: findColor(listDescendants(findChild(header, "extensions"))),
          parent: documentStyle,
        };
        const track = builder.finish({ name, notes, style });
        if (track && references.length > 0) links.referencesByItem.set(track, references);
      },
    };
  }

  function readTitle(element: XmlElement): void {
    contents.title ||= getText(element).trim();
  }

  function readDocumentColor(element: XmlElement): void {
    documentStyle.color = findColor([element]);
  }

  return {
    openChild(name) {
      switch (name) {
        case "wpt":
          return readWaypoint;
        case "trk":
        case "rte":
          return createTrackReader();
        case "name":
          return readTitle;
        case "metadata":
          return { openChild: (childName) => (childName === "name" ? readTitle : undefined) };
        case "extensions":
          // OsmAnd keeps the colour of all the tracks here, beside other data that can be large.
          return { openChild: (childName) => (childName === "color" ? readDocumentColor : undefined) };
      }
    },
  };
}
