import { Directory, File, Paths } from "expo-file-system";

import type { FileStore } from "@/photos/fileStore";

/** Uses the document directory, which the system never clears. */
export function createExpoFileStore(): FileStore {
  const directory = new Directory(Paths.document, "photos");

  function prepareFile(fileName: string): File {
    directory.create({ idempotent: true });
    return new File(directory, fileName);
  }

  return {
    writeFile: async (fileName, bytes) => prepareFile(fileName).write(bytes),
    async adoptFile(fileName, sourceUri) {
      const file = prepareFile(fileName);
      // The camera and the picker both return their own copy in the cache directory.
      await new File(sourceUri).move(file);
      return file.size;
    },
    readFile: (fileName) => new File(directory, fileName).bytes(),
    async deleteFile(fileName) {
      const file = new File(directory, fileName);
      if (file.exists) file.delete();
    },
    getFileUri: (fileName) => new File(directory, fileName).uri,
  };
}
