export const DEFAULT_PREVIEW_PORT = 8081;

/** The server and the tile server use the two ports after the preview's. */
export function getPreviewAddresses(
  previewPort: number,
): Record<"preview" | "server" | "tiles", { port: number; url: string }> {
  const [preview, server, tiles] = [previewPort, previewPort + 1, previewPort + 2];
  return {
    preview: { port: preview, url: `http://localhost:${preview}` },
    server: { port: server, url: `http://127.0.0.1:${server}` },
    tiles: { port: tiles, url: `http://127.0.0.1:${tiles}` },
  };
}
