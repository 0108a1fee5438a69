import path from "node:path";

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIR ?? path.resolve(__dirname, "../../docs/screenshots");

async function saveImage(app, fileName) {
  await app.waitUntilMapIsDrawn();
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
