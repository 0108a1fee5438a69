import { formatAge } from "@/community/communityText";

it.each([
  [-5000, "just now"],
  [59_999, "just now"],
  [60_000, "1 minute ago"],
  [2 * 3_600_000, "2 hours ago"],
  [29.9 * 24 * 3_600_000, "29 days ago"],
])("formats an age of %d ms as %s", (ageMs, expectedText) => {
  expect(formatAge(ageMs)).toBe(expectedText);
});
