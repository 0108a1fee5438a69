import type { DocumentWriter } from "./documentWriter";
import { createGpxPart, createKmzPart, type ExportPart, type PartOptions } from "./exportPart";
import { createGpxWriter } from "./gpxWriter";
import { createKmlWriter } from "./kmlWriter";

/** Also the file name extension. */
export type ExportFormat = "kmz" | "gpx";

interface FormatDefinition {
  createWriter(): DocumentWriter;
  createPart(options: PartOptions): ExportPart;
}

export const EXPORT_FORMATS: Record<ExportFormat, FormatDefinition> = {
  kmz: { createWriter: createKmlWriter, createPart: createKmzPart },
  gpx: { createWriter: createGpxWriter, createPart: createGpxPart },
};
