import { closeSync, openSync, readSync, statSync } from "node:fs";
import path from "node:path";

import type { IncomingFile } from "@/import/importService";

/** A file on this computer, read piece by piece as on the phone. */
export function createDiskFile(filePath: string): IncomingFile {
  let descriptor: number | undefined;

  return {
    name: path.basename(filePath),
    getSize: () => statSync(filePath).size,
    async open() {
      const openDescriptor = openSync(filePath, "r");
      descriptor = openDescriptor;
      return {
        size: statSync(filePath).size,
        readBytes(offset, length) {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, readSync(openDescriptor, bytes, 0, length, offset));
        },
      };
    },
    release() {
      if (descriptor !== undefined) closeSync(descriptor);
    },
  };
}
