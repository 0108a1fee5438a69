import { File, Paths } from "expo-file-system";

import { createExpoFileStore } from "@/platform/photos/expoFileStore";

const BYTES = Uint8Array.of(1, 2, 3);

it("writes into the photo directory under the document directory", async () => {
  await createExpoFileStore().writeFile("written.jpg", BYTES);

  expect(await new File(Paths.document, "photos", "written.jpg").bytes()).toEqual(BYTES);
});

it("moves a temporary file and reports its size", async () => {
  new File(Paths.cache, "capture.jpg").write(BYTES);
  const fileStore = createExpoFileStore();

  const byteCount = await fileStore.adoptFile("adopted.jpg", new File(Paths.cache, "capture.jpg").uri);

  expect(byteCount).toBe(BYTES.length);
  expect(await fileStore.readFile("adopted.jpg")).toEqual(BYTES);
  expect(new File(Paths.cache, "capture.jpg").exists).toBe(false);
});

it("deletes a file twice without failing", async () => {
  const fileStore = createExpoFileStore();
  await fileStore.writeFile("deleted.jpg", BYTES);

  await fileStore.deleteFile("deleted.jpg");
  await fileStore.deleteFile("deleted.jpg");

  expect(new File(fileStore.getFileUri("deleted.jpg")).exists).toBe(false);
});
