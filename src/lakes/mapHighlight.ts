import type { PolygonRings } from "@/api/chartSchemas";
import type { BoundingBox } from "@/geo/boundingBox";
import type { Coordinate } from "@/geo/coordinate";
import { createObservableValue } from "@/system/observableValue";

export const REGION_TOOL = "region";

/** What the open sheet is about. */
export type MapHighlight =
  | { type: "point"; coordinate: Coordinate }
  | { type: "area"; bbox: BoundingBox; outline: PolygonRings[] | null; isDownloaded: boolean };

export const mapHighlight = createObservableValue<MapHighlight | null>(null);
