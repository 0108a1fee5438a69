import { z } from "zod";

import type { KeyValueStore } from "@/system/keyValueStore";

const STORAGE_KEY = "lastMapView";

const viewSchema = z.object({
  camera: z.object({
    center: z.object({ lat: z.number(), lon: z.number() }),
    zoom: z.number(),
    bearingDeg: z.number(),
  }),
  isFollowing: z.boolean(),
});

type StoredView = z.infer<typeof viewSchema>;

/** Resolves to null at the first launch. */
export async function loadView(store: KeyValueStore): Promise<StoredView | null> {
  const json = await store.getItem(STORAGE_KEY);
  return json === null ? null : viewSchema.parse(JSON.parse(json));
}

export function saveView(store: KeyValueStore, { camera, isFollowing }: StoredView): Promise<void> {
  return store.setItem(STORAGE_KEY, JSON.stringify({ camera, isFollowing }));
}
