import { DARK_THEME, LIGHT_THEME } from "@/ui/theme";
import { TONES } from "@/ui/tones";

const SURFACE_TEXT_COLORS = ["text", "secondaryText", "accent", "danger", "success", "warning"];

const COLOR_PAIRS = [
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background ?? "surface"]),
  ...SURFACE_TEXT_COLORS.map((foreground) => [foreground, "surface"]),
  ["secondaryText", "mutedSurface"],
  ["secondaryText", "accentSurface"],
  ["toastText", "toastSurface"],
  ["toastAccent", "toastSurface"],
];

/** As defined by WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ["light", LIGHT_THEME],
  ["dark", DARK_THEME],
])("the %s theme", (_name, { colors }) => {
  it.each(COLOR_PAIRS)("gives %s on %s a contrast of at least 4.5", (foreground, background) => {
    const luminances = [colors[foreground], colors[background]].map((color) => getLuminance(color) + 0.05);
    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
