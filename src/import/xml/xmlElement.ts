import { XMLParser } from "fast-xml-parser";

/** An element with namespace prefixes removed and character references decoded. */
export interface XmlElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  children: (XmlElement | string)[];
}

/** fast-xml-parser's `preserveOrder` node: `{ name: children, ":@": attributes }` or `{ "#text": text }`. */
type OrderedNode = Record<string, unknown>;

const MAX_CODE_POINT = 0x10ffff;
const PREDEFINED_ENTITIES: Record<string, string> = { amp: "&", lt: "<", gt: ">", quot: '"', apos: "'" };

/** The pattern of the references that XML defines without a DTD. */
export const REFERENCE = "&(?:amp|lt|gt|quot|apos|#\\d{1,8}|#x[\\da-fA-F]{1,8});";
const REFERENCES = new RegExp(REFERENCE, "g");

function decodeReference(reference: string): string {
  const name = reference.slice(1, -1);
  const character = PREDEFINED_ENTITIES[name];
  if (character) return character;
  const codePoint = Number(name.replace("#", "0"));
  return codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : "\uFFFD";
}

export function decodeReferences(text: string): string {
  return text.includes("&") ? text.replace(REFERENCES, decodeReference) : text;
}

function ignoreCall(): void {}

function toElement(node: OrderedNode): XmlElement {
  const name = Object.keys(node)[0] ?? "";
  return {
    name,
    attributes: node[":@"] ?? {},
    children: (node[name] as OrderedNode[]).map((child) => (child["#text"] as string) ?? toElement(child)),
  };
}

/** Returns a function that parses the text of one well-formed element. */
export function createElementParser(): (xml: string) => XmlElement {
  const parser = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: "",
    removeNSPrefix: true,
    ignorePiTags: true,
    parseTagValue: false,
    trimValues: false,
    jPath: false,
    // The default decoder leaves numeric references such as "&#233;" undecoded.
    entityDecoder: {
      decode: decodeReferences,
      reset: ignoreCall,
      setExternalEntities: ignoreCall,
      addInputEntities: ignoreCall,
      setXmlVersion: ignoreCall,
    },
  });
  return (xml) => toElement(parser.parse(xml)[0]);
}

export function listChildren(element: XmlElement): XmlElement[] {
  return element.children.filter((child) => typeof child !== "string");
}

export function findChild(element: XmlElement | undefined, name: string): XmlElement | undefined {
  return element?.children.find(
    (child): child is XmlElement => typeof child !== "string" && child.name === name,
  );
}

/** In document order. */
export function listDescendants(element: XmlElement | undefined): XmlElement[] {
  return element ? listChildren(element).flatMap((child) => [child, ...listDescendants(child)]) : [];
}

export function getText(element: XmlElement | undefined): string {
  return (
    element?.children.map((child) => (typeof child === "string" ? child : getText(child))).join("") ?? ""
  );
}

export function getChildText(element: XmlElement | undefined, name: string): string {
  return getText(findChild(element, name));
}

/** Like `getText`, but keeps the tags of HTML that was written as elements instead of as escaped text. */
export function getMarkup(element: XmlElement | undefined): string {
  const parts = element?.children.map((child) => {
    if (typeof child === "string") return child;
    const attributes = Object.entries(child.attributes).map(([name, value]) => ` ${name}="${value}"`);
    const startTag = `<${child.name}${attributes.join("")}>`;
    return child.children.length > 0 ? `${startTag}${getMarkup(child)}</${child.name}>` : startTag;
  });
  return parts?.join("") ?? "";
}
