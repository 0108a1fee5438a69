import type { DocumentLinks, FileContents } from "../fileContents";
import type { ElementReader } from "../xml/elementReader";
import { getText } from "../xml/xmlElement";
import { createPlacemarkReader } from "./kmlPlacemark";
import { createStyleTable } from "./kmlStyles";

export function createKmlReader(contents: FileContents, links: DocumentLinks): ElementReader {
  const styles = createStyleTable(links);

  const containerReader: ElementReader = {
    openChild(name) {
      switch (name) {
        case "Document":
        case "Folder":
          return containerReader;
        case "Placemark":
          return createPlacemarkReader(contents, links, styles);
        case "Style":
        case "StyleMap":
        case "CascadingStyle":
          return styles.readStyleElement;
        case "name":
          return (element) => (contents.title ||= getText(element).trim());
        case "NetworkLink":
        case "GroundOverlay":
        case "PhotoOverlay":
        case "ScreenOverlay":
          contents.unsupportedCount++;
          contents.hasNetworkLink ||= name === "NetworkLink";
      }
    },
  };
  return containerReader;
}
