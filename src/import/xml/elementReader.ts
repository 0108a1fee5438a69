import type { XmlElement } from "./xmlElement";

/** Receives a small element whole, once its end tag has been read. */
export type RecordReader = (element: XmlElement) => void;

/** Receives the content of an element that may be too large to hold in memory, piece by piece. */
export interface ElementReader {
  /** `name` has no namespace prefix. Returning undefined skips the child. */
  openChild?(name: string, attributeText: string): ElementReader | RecordReader | undefined;
  /**
   * The fast path for track points. Consumes whole, well-formed children from `index` on and returns the index
   * after them. Whatever it does not recognize reaches `openChild`.
   */
  readRun?(text: string, index: number): number;
  /** May be called several times for one text node. */
  readText?(text: string): void;
  close?(): void;
}
