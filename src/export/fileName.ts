import type { ExportFormat } from "./exportFormats";

/** At 4 UTF-8 bytes a character, the name stays under the 255 bytes that file systems allow. */
const MAX_STEM_LENGTH = 50;
/** Reserved on Windows, FAT cards or in URIs; control, bidirectional and unpaired surrogate characters. */
const UNSAFE_CHARACTERS = /[\0-\x1f\x7f"#%*/:<>?\\|[\]^{}`\u202a-\u202e\u2066-\u2069\ud800-\udfff]/gu;
const WINDOWS_DEVICE_NAME = /^(?:con|prn|aux|nul|com\d|lpt\d)(?:\.|$)/i;

export function createFileName(
  title: string,
  format: ExportFormat,
  partIndex: number,
  partCount: number,
): string {
  const words = title.replace(UNSAFE_CHARACTERS, " ").replace(/\s+/g, " ");
  const stem = [...words]
    .slice(0, MAX_STEM_LENGTH)
    .join("")
    .replace(/^[ .]+|[ .]+$/g, "");
  const safeStem = stem === "" || WINDOWS_DEVICE_NAME.test(stem) ? `Limpkin ${stem}`.trim() : stem;
  return partCount > 1 ? `${safeStem} (${partIndex + 1} of ${partCount}).${format}` : `${safeStem}.${format}`;
}
