import { routeIncomingUri } from "@/import/incomingUris";

/** expo-router calls this with every link, at a cold or a warm start. */
export function redirectSystemPath({ path }: { path: string }): string {
  return routeIncomingUri(path);
}
