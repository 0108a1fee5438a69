import { TextDecoder } from "@exodus/bytes/encoding.js";
import { getEncoding } from "encoding-sniffer/sniffer";

import type { Checkpoint } from "@/exchange/checkpoint";

import { createDocumentLinks, type DocumentLinks, type FileContents } from "./fileContents";
import { createGpxReader } from "./gpx/gpxReader";
import { createKmlReader } from "./kml/kmlReader";
import { UnreadableFileError } from "./unreadableFile";
import { XmlScanner } from "./xml/xmlScanner";

const LESS_THAN = 0x3c;
/** White space, byte order marks and the zero bytes of UTF-16. */
const LEADING_BYTES = [0x00, 0x09, 0x0a, 0x0d, 0x20, 0xbb, 0xbf, 0xef, 0xfe, 0xff];

/** Tells a photo or a chartplotter's own format from XML whose text cannot be decoded. */
function canBeXml(head: Uint8Array): boolean {
  return (head.find((byte) => !LEADING_BYTES.includes(byte)) ?? LESS_THAN) === LESS_THAN;
}

function* decodeChunks(chunks: Iterable<Uint8Array>): Generator<string> {
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  for (const chunk of chunks) {
    if (!decoder && !canBeXml(chunk)) throw new UnreadableFileError("unsupportedFormat");
    decoder ??= new TextDecoder(getEncoding(chunk, { defaultEncoding: "utf-8" }), { fatal: true });
    let text: string;
    try {
      text = decoder.decode(chunk, { stream: true });
    } catch {
      throw new UnreadableFileError("invalidEncoding");
    }
    yield text;
  }
  if (!decoder) throw new UnreadableFileError("empty");
}

/** The root element decides between GPX and KML. */
export function createDocumentScanner(contents: FileContents, links: DocumentLinks): XmlScanner {
  return new XmlScanner((rootName) => {
    if (rootName === "gpx") return createGpxReader(contents, links);
    return rootName === "kml" ? createKmlReader(contents, links) : undefined;
  });
}

/** Adds the items of one GPX or KML document to `contents`. The first chunk must hold the XML declaration. */
export async function readDocument(
  chunks: Iterable<Uint8Array>,
  contents: FileContents,
  checkpoint: Checkpoint,
): Promise<DocumentLinks> {
  const links = createDocumentLinks();
  const scanner = createDocumentScanner(contents, links);
  for (const text of decodeChunks(chunks)) {
    scanner.write(text);
    await checkpoint();
  }
  scanner.end();
  return links;
}
