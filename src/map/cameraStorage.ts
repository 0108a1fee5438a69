import { z } from "zod";

import type { KeyValueStore } from "@/system/keyValueStore";

import type { Camera } from "./camera";

const STORAGE_KEY = "lastCamera";

const cameraSchema = z.object({
  center: z.object({ lat: z.number(), lon: z.number() }),
  zoom: z.number(),
  bearingDeg: z.number(),
});

/** Resolves to null at the first launch. */
export async function loadCamera(store: KeyValueStore): Promise<Camera | null> {
  const json = await store.getItem(STORAGE_KEY);
  return json === null ? null : cameraSchema.parse(JSON.parse(json));
}

export function saveCamera(store: KeyValueStore, camera: Camera): Promise<void> {
  return store.setItem(STORAGE_KEY, JSON.stringify(camera));
}
