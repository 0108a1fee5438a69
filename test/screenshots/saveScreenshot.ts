import path from "node:path";

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIR ?? path.resolve(__dirname, "../../docs/screenshots");
const FONT_SCALE = Number(process.env.SCREENSHOT_FONT_SCALE ?? 1);

/** A browser has no system font scale. The toolbar's labels do not scale on a phone either. */
function scaleText(page) {
  return page.evaluate((scale) => {
    const selector = ":is([dir], span, input, textarea):not([data-scaled], [role=toolbar] *)";
    const texts = [...document.querySelectorAll(selector)]
      .map((element) => ({ element, style: getComputedStyle(element) }))
      .filter(({ style }) => style.fontFamily.includes("Inter"))
      .map(({ element, style }) => ({
        element,
        size: parseFloat(style.fontSize),
        lineHeight: parseFloat(style.lineHeight),
      }));
    for (const { element, size, lineHeight } of texts) {
      Object.assign(element.style, { fontSize: `${size * scale}px`, lineHeight: `${lineHeight * scale}px` });
      element.dataset.scaled = "true";
    }
  }, FONT_SCALE);
}

async function saveImage(app, fileName) {
  await app.waitUntilMapIsDrawn();
  if (FONT_SCALE !== 1) await scaleText(app.page).then(app.waitUntilMapIsDrawn);
  await app.page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${fileName}.jpg`),
    quality: 70,
    animations: "disabled",
  });
}

/** Saves the current screen as NAME.jpg and, in the dark theme, as NAME-dark.jpg. */
export async function saveScreenshot(app, name) {
  await saveImage(app, name);
  await app.page.emulateMedia({ colorScheme: "dark" });
  await saveImage(app, `${name}-dark`);
  await app.page.emulateMedia({ colorScheme: "light" });
}
