import { File, FileMode, Paths, type FileHandle } from "expo-file-system";

import { createMemorySource } from "@/import/byteSource";
import type { IncomingFile } from "@/import/importService";

const CONTENT_URI = /^content:/i;

/** The last segment of a content:// URI is often an id, and counts as a name only if it has an extension. */
export function getNameFromUri(uri: string): string | null {
  try {
    const name = decodeURIComponent(uri.replace(/[?#].*/, ""))
      .split(CONTENT_URI.test(uri) ? /[/:]/ : "/")
      .pop();
    return name && (!CONTENT_URI.test(uri) || /\.[a-z]{3}$/i.test(name)) ? name : null;
  } catch {
    return null;
  }
}

/** iOS spells the same directory with and without "/private". */
function isTemporaryCopy(uri: string): boolean {
  const normalize = (fileUri: string): string => fileUri.replace("file:///private/", "file:///");
  const directories = [Paths.join(Paths.document, "Inbox"), Paths.join(Paths.cache, "DocumentPicker")];
  return directories.some((directory) => normalize(uri).startsWith(`${normalize(directory)}/`));
}

export function createIncomingFile(uri: string, name: string | null): IncomingFile {
  let handle: FileHandle | undefined;

  return {
    name,
    getSize: () => new File(uri).size ?? 0,

    async open() {
      const file = new File(uri);
      // A content provider may stream through a pipe, which has no random access, and its grant can expire.
      if (CONTENT_URI.test(uri)) return createMemorySource(await file.bytes());

      const openHandle = file.open(FileMode.ReadOnly);
      handle = openHandle;
      return {
        size: file.size,
        readBytes(offset, length) {
          openHandle.offset = offset;
          return openHandle.readBytes(length);
        },
      };
    },

    release() {
      handle?.close();
      if (!CONTENT_URI.test(uri) && isTemporaryCopy(new File(uri).uri)) new File(uri).delete();
    },
  };
}
