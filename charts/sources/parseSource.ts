import { readFileSync } from "node:fs";

import type { z } from "zod";

interface RawFeature {
  properties?: Record<string, unknown> | null;
}

/** Throws an error that starts with `location`, which tells the operator where the value came from. */
export function parseSourceValue<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  location: string,
): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Error([location, issue?.path.join("."), issue?.message].filter(Boolean).join(": "));
}

export function parseSourceJson<Output>(schema: z.ZodType<Output>, json: string, location: string): Output {
  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch (error) {
    throw new Error(`${location}: invalid JSON: ${(error as Error).message}`, { cause: error });
  }
  return parseSourceValue(schema, value, location);
}

export function readSourceFile<Output>(schema: z.ZodType<Output>, filePath: string): Output {
  return parseSourceJson(schema, readFileSync(filePath, "utf8"), filePath);
}

/** For example `lakes.geojson: features[3] (lake-apopka-orange)`. */
export function describeFeature(filePath: string, { properties }: RawFeature, index: number): string {
  const label = properties?.id ?? properties?.name ?? properties?.NAME;
  return `${filePath}: features[${index}]${label ? ` (${String(label)})` : ""}`;
}

export function parseFeatures<Output>(
  schema: z.ZodType<Output>,
  features: readonly RawFeature[],
  filePath: string,
): Output[] {
  return features.map((feature, index) =>
    parseSourceValue(schema, feature, describeFeature(filePath, feature, index)),
  );
}
