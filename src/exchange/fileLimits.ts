/** The importer refuses a file beyond these limits, and the exporter keeps each part within them. */
export const MAX_FILE_BYTES = 50_000_000;
export const MAX_INFLATED_BYTES = 200_000_000;
export const MAX_ARCHIVE_ENTRY_COUNT = 10_000;
/** A KMZ inside a ZIP has depth 2. */
export const MAX_ARCHIVE_DEPTH = 2;
export const MAX_ELEMENT_DEPTH = 100;
/** Characters in one waypoint, description, tag or comment. Coordinate lists have no limit. */
export const MAX_RECORD_LENGTH = 5_000_000;
