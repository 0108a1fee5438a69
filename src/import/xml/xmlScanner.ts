import { MAX_ELEMENT_DEPTH, MAX_RECORD_LENGTH } from "@/exchange/fileLimits";

import { UnreadableFileError, type FileProblem } from "../unreadableFile";
import type { ElementReader, RecordReader } from "./elementReader";
import { createElementParser, decodeReferences, REFERENCE, type XmlElement } from "./xmlElement";

const NAME = "[A-Za-z_\\u00C0-\\uFFFD][\\w.:\\u00B7-\\uFFFD-]*";
const ATTRIBUTE = `\\s+${NAME}\\s*=\\s*(?:"[^"<&]*(?:${REFERENCE}[^"<&]*)*"|'[^'<&]*(?:${REFERENCE}[^'<&]*)*')`;
const TAG = new RegExp(`<(?:/(${NAME})\\s*|(${NAME})((?:${ATTRIBUTE})*)\\s*(/?))>`, "y");
const TEXT = new RegExp(`[^<&]*(?:${REFERENCE}[^<&]*)*`, "y");
const DOCTYPE = /<!DOCTYPE[^[>]*(?:\[[^]*?\]\s*)?>/y;
const MAX_REFERENCE_LENGTH = "&#x00000000;".length;
/** Chartplotters pad files with NUL, and DOS programs end them with Ctrl-Z. */
const PADDING = /^[\s\0\x1a]*$/;
const CDATA_START = "<![CDATA[";
const CDATA_END = "]]>";
const INCOMPLETE = -1;

interface OpenElement {
  name: string;
  reader: ElementReader | undefined;
}

interface OpenRecord {
  depth: number;
  reader: RecordReader;
  /** The part of the record that earlier chunks held. */
  head: string;
  startIndex: number;
}

/**
 * Checks that a stream of text is well-formed XML, and splits it into elements small enough for fast-xml-parser,
 * which can neither stream nor detect a truncated document. The result does not depend on the chunk boundaries.
 */
export class XmlScanner {
  private text = "";
  private consumedLineCount = 0;
  private hasRoot = false;
  private record: OpenRecord | null = null;
  private readonly openElements: OpenElement[] = [];
  private readonly parseElement = createElementParser();

  /** `openRoot` returns undefined for a root element that is not supported. */
  constructor(private readonly openRoot: (name: string) => ElementReader | undefined) {}

  write(chunk: string): void {
    const hasUnfinishedMarkup = this.text[0] === "<";
    this.text += chunk;
    // Unfinished markup ends with ">", and scanning a long one again for each chunk would take quadratic time.
    if (hasUnfinishedMarkup && !chunk.includes(">")) return this.discardText(0);

    let index = 0;
    for (;;) {
      index = this.scanText(this.getReader()?.readRun?.(this.text, index) ?? index);
      const endIndex = this.scanMarkup(index);
      if (endIndex === INCOMPLETE) break;
      index = endIndex;
    }
    this.discardText(index);
  }

  end(): void {
    if (!this.hasRoot && !this.text.startsWith("<")) throw this.createError("unsupportedFormat", 0);
    if (this.text.startsWith("&") && this.text.includes("<")) throw this.createError("unescapedAmpersand", 0);
    if (this.openElements.length > 0 || this.text !== "") throw new UnreadableFileError("truncated");
  }

  private getReader(): ElementReader | undefined {
    return this.openElements[this.openElements.length - 1]?.reader;
  }

  private scanText(index: number): number {
    TEXT.lastIndex = index;
    TEXT.test(this.text);
    const endIndex = TEXT.lastIndex;
    if (this.openElements.length > 0) {
      this.getReader()?.readText?.(decodeReferences(this.text.slice(index, endIndex)));
    } else if (!PADDING.test(this.text.slice(index, endIndex))) {
      throw this.createError("malformed", index + this.text.slice(index).search(/\S/));
    }
    return endIndex;
  }

  private scanMarkup(index: number): number {
    const { text } = this;
    TAG.lastIndex = index;
    const tag = TAG.exec(text);
    if (tag) {
      const endIndex = TAG.lastIndex;
      const name = tag[1] ?? tag[2] ?? "";
      if (tag[2]) this.openElement(name, tag[3] ?? "", index);
      if (tag[1] || tag[4]) this.closeElement(name, endIndex);
      return endIndex;
    }

    if (text.startsWith("<!--", index)) return this.findEnd("-->", index + "<!--".length);
    if (text.startsWith("<?", index)) return this.findEnd("?>", index + "<?".length);
    if (text.startsWith(CDATA_START, index) && this.openElements.length > 0) return this.scanCdata(index);
    if (text.startsWith("<!DOCTYPE", index) && !this.hasRoot) {
      DOCTYPE.lastIndex = index;
      return DOCTYPE.test(text) ? DOCTYPE.lastIndex : INCOMPLETE;
    }
    if (text[index] === "&" && text.length - index >= MAX_REFERENCE_LENGTH) {
      throw this.createError("unescapedAmpersand", index);
    }
    // A tag cannot contain "<", so a later one shows that more text would not complete this tag.
    if (text[index] === "<" && text.includes("<", index + 1)) throw this.createError("malformed", index);
    return INCOMPLETE;
  }

  private findEnd(terminator: string, index: number): number {
    const terminatorIndex = this.text.indexOf(terminator, index);
    return terminatorIndex < 0 ? INCOMPLETE : terminatorIndex + terminator.length;
  }

  private scanCdata(index: number): number {
    const endIndex = this.findEnd(CDATA_END, index);
    if (endIndex !== INCOMPLETE) {
      this.getReader()?.readText?.(this.text.slice(index + CDATA_START.length, endIndex - CDATA_END.length));
    }
    return endIndex;
  }

  private openElement(name: string, attributeText: string, startIndex: number): void {
    const depth = this.openElements.length;
    if (depth === MAX_ELEMENT_DEPTH) throw this.createError("elementsTooDeep", startIndex);
    if (depth === 0 && this.hasRoot) throw this.createError("malformed", startIndex);

    const localName = name.slice(name.indexOf(":") + 1);
    const reader =
      depth === 0 ? this.openRoot(localName) : this.getReader()?.openChild?.(localName, attributeText);
    if (depth === 0 && !reader) throw this.createError("unsupportedFormat", startIndex);
    this.hasRoot = true;

    if (typeof reader === "function") this.record = { depth, reader, head: "", startIndex };
    this.openElements.push({ name, reader: typeof reader === "function" ? undefined : reader });
  }

  private closeElement(name: string, endIndex: number): void {
    const element = this.openElements.pop();
    if (element?.name !== name) throw this.createError("malformed", endIndex);
    element.reader?.close?.();

    const { record } = this;
    if (record?.depth === this.openElements.length) {
      this.record = null;
      record.reader(this.parseRecord(record, endIndex));
    }
  }

  private parseRecord({ head, startIndex }: OpenRecord, endIndex: number): XmlElement {
    try {
      return this.parseElement(head + this.text.slice(startIndex, endIndex));
    } catch {
      throw this.createError("malformed", endIndex);
    }
  }

  private discardText(endIndex: number): void {
    const { record } = this;
    if (record) {
      record.head += this.text.slice(record.startIndex, endIndex);
      record.startIndex = 0;
    }
    this.consumedLineCount = this.getLineNumber(endIndex) - 1;
    this.text = this.text.slice(endIndex);
    if (this.text.length + (record?.head.length ?? 0) > MAX_RECORD_LENGTH) {
      throw new UnreadableFileError("recordTooLarge");
    }
  }

  private getLineNumber(index: number): number {
    return this.consumedLineCount + this.text.slice(0, index).split("\n").length;
  }

  private createError(problem: FileProblem, index: number): UnreadableFileError {
    const isForeignText = !this.hasRoot && !/^\s*<(?:\w+:)?(?:gpx|kml)\b/.test(this.text.slice(index));
    return isForeignText
      ? new UnreadableFileError("unsupportedFormat")
      : new UnreadableFileError(problem, { lineNumber: this.getLineNumber(index) });
  }
}
