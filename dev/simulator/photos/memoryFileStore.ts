import type { FileStore } from "@/photos/fileStore";

export interface MemoryFileStore extends FileStore {
  files: Map<string, Uint8Array>;
  /** Stands in for the cache directory of the camera and the gallery, by URI. */
  temporaryFiles: Map<string, Uint8Array>;
}

function getExistingFile(files: Map<string, Uint8Array>, key: string): Uint8Array {
  const bytes = files.get(key);
  if (!bytes) throw new Error(`File "${key}" does not exist`);
  return bytes;
}

export function createMemoryFileStore(): MemoryFileStore {
  const files = new Map<string, Uint8Array>();
  const temporaryFiles = new Map<string, Uint8Array>();

  return {
    files,
    temporaryFiles,
    async writeFile(fileName, bytes) {
      files.set(fileName, bytes.slice());
    },
    async adoptFile(fileName, sourceUri) {
      const bytes = getExistingFile(temporaryFiles, sourceUri);
      temporaryFiles.delete(sourceUri);
      files.set(fileName, bytes);
      return bytes.length;
    },
    readFile: async (fileName) => getExistingFile(files, fileName),
    async deleteFile(fileName) {
      files.delete(fileName);
    },
    getFileUri: (fileName) => `memory:///${fileName}`,
  };
}
