export function useMapStyle(): string {
  return JSON.stringify({ version: 8, sources: {}, layers: [] });
}
