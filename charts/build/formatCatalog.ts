import type { ChartIndexEntry } from "@/api/chartSchemas";
import type { Lake } from "@/lakes/catalog/lakeCatalog";

/** The text of the catalogue file, one lake a line, with the sizes and chart bounds of `entries`. */
export function formatCatalog(catalog: readonly Lake[], entries: readonly ChartIndexEntry[]): string {
  const lines = catalog.map((lake) => {
    const { sizeBytes, chartBounds, ...figures } = lake;
    const measured = entries.find(({ id }) => id === lake.id) ?? { sizeBytes, chartBounds };
    return `  ${JSON.stringify({ ...figures, chartBounds: measured.chartBounds, sizeBytes: measured.sizeBytes })}`;
  });
  return `[\n${lines.join(",\n")}\n]\n`;
}
