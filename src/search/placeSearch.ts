import { z } from "zod";

import type { HttpClient } from "@/api/httpClient";
import { type Place, placeSchema } from "@/api/searchSchemas";

export interface PlaceSearch {
  /** Best match first. Rejects with `NetworkError` or `HttpError`. */
  searchPlaces(query: string): Promise<Place[]>;
}

export function createHttpPlaceSearch({ requestJson }: HttpClient): PlaceSearch {
  return { searchPlaces: (query) => requestJson("/search", z.array(placeSchema), { query: { q: query } }) };
}
