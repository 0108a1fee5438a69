import type { Coordinate } from "@/geo/coordinate";

import type { MarkerIconId } from "./markerIcons";

export interface Marker extends Coordinate {
  id: string;
  name: string;
  icon: MarkerIconId;
  notes: string;
  folderId: string | null;
  source: "placed" | "imported";
  createdAt: number;
}
