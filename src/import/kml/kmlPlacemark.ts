import { readDescription, type Description } from "@/exchange/html";
import { isValidCoordinate, type Coordinate } from "@/geo/coordinate";

import type { DocumentLinks, FileContents, FileItem } from "../fileContents";
import { TrackBuilder } from "../trackBuilder";
import type { ElementReader } from "../xml/elementReader";
import {
  findChild,
  getChildText,
  getMarkup,
  getText,
  listDescendants,
  type XmlElement,
} from "../xml/xmlElement";
import { parseTime } from "../xml/xmlValues";
import { createCoordinatesReader, parseFirstTuple } from "./kmlCoordinates";
import type { StyleTable } from "./kmlStyles";
import { createTimedTrackReader } from "./kmlTimedTrack";

const DETAIL_NAMES = ["name", "description", "styleUrl", "Style", "StyleMap", "TimeStamp", "ExtendedData"];
const IMAGE_PATH = /\.(?:jpe?g|png|heic|webp|gif)$/i;

/** GIS exports, such as agencies' lists of fish attractors, keep everything but the name in data fields. */
function readDataFields(extendedData: XmlElement | undefined): Description {
  const lines: string[] = [];
  const references: string[] = [];
  for (const field of listDescendants(extendedData)) {
    if (field.name !== "Data" && field.name !== "SimpleData" && field.name !== "attachment") continue;
    const value = readDescription(getText(findChild(field, "value") ?? field));
    const label = readDescription(getChildText(field, "displayName")).text || field.attributes.name;
    references.push(...value.references);
    if (IMAGE_PATH.test(value.text)) references.push(value.text);
    else if (label && value.text) lines.push(`${label}: ${value.text}`);
  }
  return { text: lines.join("\n"), references };
}

export function createPlacemarkReader(
  contents: FileContents,
  links: DocumentLinks,
  styles: StyleTable,
): ElementReader {
  const details: XmlElement = { name: "Placemark", attributes: {}, children: [] };
  const positions: Coordinate[] = [];
  let builder: TrackBuilder | null = null;
  let hasGeometry = false;

  function createPointReader(): ElementReader {
    let text = "";
    return {
      openChild: (name) => (name === "coordinates" ? { readText: (chunk) => (text += chunk) } : undefined),
      close() {
        const point = parseFirstTuple(text);
        if (point && isValidCoordinate(point)) positions.push(point);
        else contents.invalidCount++;
      },
    };
  }

  function createLineReader(track: TrackBuilder): ElementReader {
    return {
      openChild: (name) =>
        name === "coordinates" ? createCoordinatesReader((point) => track.addPoint(point)) : undefined,
      close: () => track.endSegment(),
    };
  }

  function openGeometry(name: string): ElementReader | undefined {
    switch (name) {
      case "Point":
        return createPointReader();
      case "LineString":
        return createLineReader((builder ??= new TrackBuilder(contents)));
      case "Track":
        return createTimedTrackReader((builder ??= new TrackBuilder(contents)), contents.points);
      case "MultiGeometry":
      case "GeometryCollection":
      case "MultiTrack":
        return { openChild: openGeometry };
      case "Polygon":
      case "LinearRing":
      case "Model":
        contents.unsupportedCount++;
        return {};
    }
  }

  function addItems(): void {
    const description = readDescription(getMarkup(findChild(details, "description")));
    const fields = readDataFields(findChild(details, "ExtendedData"));
    const inlineStyle = findChild(details, "Style") ?? findChild(details, "StyleMap");
    const sharedStyle = styles.getStyle(getChildText(details, "styleUrl"));
    const style = inlineStyle
      ? { parent: sharedStyle, ...styles.readStyleElement(inlineStyle) }
      : sharedStyle;
    const name = getChildText(details, "name");
    const notes = description.text || fields.text;
    const time = parseTime(getChildText(findChild(details, "TimeStamp"), "when"));

    const markers = positions.map(({ lat, lon }) => ({ name, notes, style, lat, lon, time }));
    for (const marker of markers) contents.markers.push(marker);
    const track = builder?.finish({ name, notes, style });

    const photoOwner: FileItem | null | undefined = markers[0] ?? track;
    const references = [...description.references, ...fields.references];
    if (photoOwner && references.length > 0) links.referencesByItem.set(photoOwner, references);
  }

  return {
    openChild(name) {
      if (DETAIL_NAMES.includes(name)) return (element) => details.children.push(element);
      const reader = openGeometry(name);
      hasGeometry ||= reader !== undefined;
      return reader;
    },
    close() {
      if (hasGeometry) addItems();
      else contents.invalidCount++;
    },
  };
}
