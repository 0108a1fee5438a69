const FILE_URI = /^(?:file|content):\/\//i;

// expo-router loads +native-intent on its own, before any service can be passed in.
const urisById = new Map<string, string>();
let lastId = 0;

/**
 * Turns the URI of an "Open with" launch into the import route, and leaves other links as they are. The route
 * carries an id, because the router would decode the URI's escapes, and a link must not be able to name a file.
 */
export function routeIncomingUri(uri: string): string {
  if (!FILE_URI.test(uri)) return uri;
  const id = String(++lastId);
  urisById.set(id, uri);
  return `/import?incoming=${id}`;
}

/** Returns the URI once, so that a screen that mounts again does not read the file again. */
export function takeIncomingUri(id: string): string | undefined {
  const uri = urisById.get(id);
  urisById.delete(id);
  return uri;
}
