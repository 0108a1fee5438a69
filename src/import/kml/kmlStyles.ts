import { ICON_PREFIX } from "@/exchange/extensionNames";

import type { DocumentLinks, ItemStyle } from "../fileContents";
import { findChild, getChildText, listChildren, type XmlElement } from "../xml/xmlElement";

export interface StyleTable {
  /** Reads a `Style`, `StyleMap` or `gx:CascadingStyle`, and registers it if it has an id. */
  readStyleElement(element: XmlElement): ItemStyle;
  /** The style that `styleUrl` names, which is empty until its definition has been read. */
  getStyle(styleUrl: string): ItemStyle;
}

/** KML writes AABBGGRR. */
function parseColor(text: string): string | undefined {
  const match = /^\s*#?(?:[\da-f]{2})?([\da-f]{2})([\da-f]{2})([\da-f]{2})\s*$/i.exec(text);
  return match ? `#${match[3]}${match[2]}${match[1]}` : undefined;
}

export function createStyleTable(links: DocumentLinks): StyleTable {
  const stylesById = new Map<string, ItemStyle>();

  function getStyle(styleUrl: string): ItemStyle {
    const id = styleUrl.slice(styleUrl.indexOf("#") + 1).trim();
    const style = stylesById.get(id) ?? (id.startsWith(ICON_PREFIX) ? { symbol: id } : {});
    stylesById.set(id, style);
    return style;
  }

  function readStyleElement(element: XmlElement): ItemStyle {
    const style = element.attributes.id ? getStyle(element.attributes.id) : {};
    const iconUrl = getChildText(findChild(findChild(element, "IconStyle"), "Icon"), "href").trim();
    if (iconUrl) links.iconReferences.add(iconUrl);
    style.symbol ||= iconUrl;
    style.color ||= parseColor(getChildText(findChild(element, "LineStyle"), "color"));

    const holder =
      listChildren(element).find((pair) => getChildText(pair, "key").trim() === "normal") ?? element;
    const innerStyle = findChild(holder, "Style");
    const styleUrl = getChildText(holder, "styleUrl");
    if (innerStyle) style.parent = readStyleElement(innerStyle);
    else if (styleUrl) style.parent = getStyle(styleUrl);
    return style;
  }

  return { readStyleElement, getStyle };
}
