import type { ExportAdapters, OutputFile } from "@/export/exportService";
import { createMemorySource } from "@/import/byteSource";
import type { ImportAdapters, IncomingFile } from "@/import/importService";
import { createObservableValue, type WritableValue } from "@/system/observableValue";

export interface SimulatedFile {
  name: string;
  bytes: Uint8Array;
}

/** The file picker, "Open with", the cache directory and the share sheet of a simulated phone. */
export interface SimulatedFiles extends ImportAdapters, ExportAdapters {
  /** Every file handed to the share sheet, oldest first. */
  sharedFiles: WritableValue<readonly SimulatedFile[]>;
  /** Files in the cache, by URI. */
  outputFiles: Map<string, SimulatedFile>;
  /** Returns the URI with which another app would open `file`: on Android it does not show the name. */
  offerFile(file: SimulatedFile, platform: "android" | "ios"): string;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function getExistingFile(files: Map<string, SimulatedFile>, uri: string): SimulatedFile {
  const file = files.get(uri);
  if (!file) throw new Error(`uri "${uri}" names no file`);
  return file;
}

function toIncomingFile(name: string | null, getBytes: () => Uint8Array): IncomingFile {
  return {
    name,
    getSize: () => getBytes().length,
    open: async () => createMemorySource(getBytes()),
    release: () => undefined,
  };
}

/** `chooseFile` is what the user does in the file picker. By default they close it. */
export function createSimulatedFiles(
  chooseFile = async (): Promise<SimulatedFile | null> => null,
): SimulatedFiles {
  const sharedFiles = createObservableValue<readonly SimulatedFile[]>([]);
  const offeredFiles = new Map<string, SimulatedFile>();
  const outputFiles = new Map<string, SimulatedFile>();

  function createOutputFile(): OutputFile {
    const chunks: Uint8Array[] = [];
    const uri = `file:///cache/exports/${crypto.randomUUID()}`;
    outputFiles.set(uri, { name: "partial", bytes: new Uint8Array() });
    return {
      write: (bytes) => void chunks.push(bytes.slice()),
      finish(name) {
        outputFiles.set(uri, { name, bytes: concatenateChunks(chunks.splice(0)) });
        return uri;
      },
      discard: () => void outputFiles.delete(uri),
    };
  }

  return {
    sharedFiles,
    outputFiles,

    offerFile(file, platform) {
      const id = offeredFiles.size + 1;
      const uri =
        platform === "ios" ? `file:///Inbox/${id}/${encodeURIComponent(file.name)}` : `content://mail/${id}`;
      offeredFiles.set(uri, file);
      return uri;
    },

    async pickFile() {
      const file = await chooseFile();
      return file && toIncomingFile(file.name, () => file.bytes);
    },

    getIncomingFile(uri) {
      const name = uri.startsWith("file:") ? (offeredFiles.get(uri)?.name ?? null) : null;
      return toIncomingFile(name, () => getExistingFile(offeredFiles, uri).bytes);
    },

    createOutputFile,
    deleteOutputFiles: () => outputFiles.clear(),
    shareFile: async (uri) => sharedFiles.set([...sharedFiles.get(), getExistingFile(outputFiles, uri)]),
  };
}
