import type { FileStore } from "@/photos/fileStore";

const CACHE_NAME = "photos";

/** Keeps the files in the browser's Cache Storage, so they survive a reload as files survive a killed process. */
export async function openBrowserFileStore(): Promise<FileStore> {
  const cache = await caches.open(CACHE_NAME);
  const objectUrls = new Map<string, string>();

  async function readBlob(fileName: string): Promise<Blob> {
    const response = await cache.match(`/${fileName}`);
    if (!response) throw new Error(`File "${fileName}" does not exist`);
    return response.blob();
  }

  async function writeBlob(fileName: string, blob: Blob): Promise<number> {
    await cache.put(`/${fileName}`, new Response(blob));
    objectUrls.set(fileName, URL.createObjectURL(blob));
    return blob.size;
  }

  for (const request of await cache.keys()) {
    const fileName = new URL(request.url).pathname.slice(1);
    objectUrls.set(fileName, URL.createObjectURL(await readBlob(fileName)));
  }

  return {
    async writeFile(fileName, bytes) {
      await writeBlob(fileName, new Blob([bytes.slice()]));
    },
    adoptFile: async (fileName, sourceUri) => writeBlob(fileName, await (await fetch(sourceUri)).blob()),
    readFile: async (fileName) => new Uint8Array(await (await readBlob(fileName)).arrayBuffer()),
    async deleteFile(fileName) {
      await cache.delete(`/${fileName}`);
      objectUrls.delete(fileName);
    },
    getFileUri: (fileName) => objectUrls.get(fileName) ?? "",
  };
}
