import type { Place } from "@/api/searchSchemas";

/** "Orlando" and "Florida, United States". */
export function splitPlaceName({ name }: Place): { locality: string; region: string } {
  const [locality = name, ...regionParts] = name.split(", ");
  return { locality, region: regionParts.join(", ") };
}
