const TIMEOUT_MS = 10 * 60 * 1000;

/** Returns the body of a successful response. Errors name the URL. */
export async function downloadBytes(url: URL): Promise<Uint8Array> {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  } catch (error) {
    // fetch reports every network error as "fetch failed", with the reason in `cause`.
    const { message, cause } = error as Error & { cause?: Error };
    throw new Error(`GET ${url.origin}${url.pathname} failed: ${cause?.message || message}`, {
      cause: error,
    });
  }
}
