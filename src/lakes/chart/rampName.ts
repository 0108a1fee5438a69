import type { Ramp } from "@/api/chartSchemas";

/** The inventory's names often go on after a dash or in parentheses, too long for a title or a map label. */
export function getShortRampName({ name }: Ramp): string {
  return name.replace(/ (- |\().*/, "");
}
