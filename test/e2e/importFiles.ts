/** Taps `buttonName` and answers the file picker with `file`. */
export async function chooseFile(app, { name, bytes }, buttonName = "Choose a file") {
  const picker = app.page.waitForEvent("filechooser");
  await app.tap(buttonName);
  await (await picker).setFiles({ name, mimeType: "application/octet-stream", buffer: Buffer.from(bytes) });
}

export async function importFromMenu(app, file) {
  await app.openMenuItem("Import");
  await chooseFile(app, file);
}

/** Opens `file` as another app's "Open with" does. */
export function openWithApp(app, { name, bytes }, platform) {
  return app.evaluate(
    ({ adapters }, [name, bytes, platform]) => adapters.files.openWithApp({ name, bytes }, platform),
    [name, new Uint8Array(bytes), platform],
  );
}

export function getSharedFiles(app) {
  return app.evaluate(({ adapters }) => adapters.files.sharedFiles.get());
}
