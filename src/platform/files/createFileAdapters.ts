import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { ExportAdapters, OutputFile } from "@/export/exportService";
import type { ImportAdapters } from "@/import/importService";

import { FILE_TYPES } from "./fileTypes";
import { createIncomingFile, getNameFromUri } from "./incomingFile";

const EXPORT_DIRECTORY_NAME = "exports";

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

/** Each file has a directory of its own, so that an export never replaces one that another app is still reading. */
function createOutputFile(): OutputFile {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, randomUUID());
  const file = new File(directory, "partial");
  file.create({ intermediates: true });
  const handle = file.open(FileMode.WriteOnly);
  let isOpen = true;

  function closeHandle(): void {
    if (isOpen) handle.close();
    isOpen = false;
  }

  return {
    write(bytes) {
      if (bytes.length > 0) handle.writeBytes(bytes);
    },
    finish(fileName) {
      closeHandle();
      file.rename(fileName);
      return file.uri;
    },
    discard() {
      closeHandle();
      deleteDirectory(directory);
    },
  };
}

export function createFileAdapters(): ImportAdapters & ExportAdapters {
  return {
    async pickFile() {
      // iOS greys out files whose MIME type it does not know. Android would copy a file of any size on its main
      // thread, before the size limit can refuse it.
      const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: Platform.OS === "ios" });
      const asset = assets?.[0];
      return asset ? createIncomingFile(asset.uri, asset.name) : null;
    },
    getIncomingFile: (uri) => createIncomingFile(uri, getNameFromUri(uri)),

    createOutputFile,
    deleteOutputFiles: () => deleteDirectory(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME)),
    shareFile: (uri, format) =>
      shareAsync(uri, { mimeType: FILE_TYPES[format].mimeType, UTI: FILE_TYPES[format].uti }),
  };
}
