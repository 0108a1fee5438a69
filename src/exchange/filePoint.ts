import type { TrackPoint } from "@/tracks/track";

/** What GPX and KML carry of a track point. */
export type FilePoint = Pick<TrackPoint, "lat" | "lon" | "elevationM" | "time" | "speedMs">;
