import {
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_ELEMENT_DEPTH,
  MAX_FILE_BYTES,
  MAX_INFLATED_BYTES,
} from "@/exchange/fileLimits";
import { formatByteCount, formatNumber } from "@/units/measurements";

const ASK_AGAIN = "Ask for it again, or save a new copy from the app that made it.";
const SEND_LESS = "Save fewer tracks at a time and import each file.";

/** The cause of each problem and what to do about it. */
const MESSAGES = {
  unavailable: "The file couldn't be opened. Save it to this phone, then choose it here.",
  empty: `The file is empty. ${ASK_AGAIN}`,
  fileTooLarge: `The file is over the ${formatByteCount(MAX_FILE_BYTES)} limit. ${SEND_LESS}`,
  unsupportedFormat:
    "This isn't a GPX, KML, KMZ or ZIP file. If it came from a chartplotter, export it from there as GPX.",
  truncated: `The file stops partway, as an unfinished download does. ${ASK_AGAIN}`,
  malformed: `The file is damaged. ${ASK_AGAIN}`,
  unescapedAmpersand: "The file has an “&” that GPX and KML don't allow. Change it to “and” and save again.",
  invalidEncoding: "The file's text isn't in the encoding that it names. Save it again as UTF-8.",
  elementsTooDeep: `The file's contents are nested more than ${MAX_ELEMENT_DEPTH} levels deep. ${ASK_AGAIN}`,
  recordTooLarge: "One entry in the file is too large, often from a picture pasted into its description.",
  archiveDamaged: `The zipped file is damaged. ${ASK_AGAIN}`,
  archiveEncrypted: "The zipped file has a password. Unzip it first, then choose the file inside.",
  archiveCompression: "The file is zipped in an unusual way. Unzip it first, then choose the file inside.",
  archiveWithoutDocument: "The zipped file has no GPX or KML file inside.",
  archiveTooDeep: "The file is zipped too many times over. Unzip it first, then choose the file inside.",
  tooManyEntries: `The zipped file holds more than ${formatNumber(MAX_ARCHIVE_ENTRY_COUNT)} files. ${SEND_LESS}`,
  inflatedTooLarge: `Unzipped, the file is over the ${formatByteCount(MAX_INFLATED_BYTES)} limit. ${SEND_LESS}`,
};

export type FileProblem = keyof typeof MESSAGES;

export interface ProblemLocation {
  entryName?: string;
  lineNumber?: number;
}

export class UnreadableFileError extends Error {
  constructor(
    readonly problem: FileProblem,
    readonly location: ProblemLocation = {},
  ) {
    super(`File is unreadable: problem ${problem}, location ${JSON.stringify(location)}`);
  }
}

export function describeUnreadableFile({ problem, location }: UnreadableFileError): string {
  const parts = [location.entryName, location.lineNumber && `line ${location.lineNumber}`].filter(Boolean);
  return parts.length > 0 ? `${MESSAGES[problem]} (See ${parts.join(", ")}.)` : MESSAGES[problem];
}
