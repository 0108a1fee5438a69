/** Names of the KML arrays that carry what `gx:Track` has no element for. */
export const SPEED_ARRAY_NAME = "speedMs";
export const HAS_TIME_ARRAY_NAME = "hasTime";

/** Followed by an icon's id, in a GPX `type` and in the id of a KML style. */
export const ICON_PREFIX = "limpkin-icon-";
