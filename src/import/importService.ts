import { CancelledError, createCheckpoint } from "@/exchange/checkpoint";
import { MAX_FILE_BYTES } from "@/exchange/fileLimits";
import { limitToPercentSteps } from "@/exchange/progress";
import { isFreeSpaceLow } from "@/system/freeSpace";
import { createObservableValue } from "@/system/observableValue";
import { createSerialQueue } from "@/system/serialQueue";
import type { ObservableValue, SystemAdapters } from "@/system/systemAdapters";

import type { ByteSource } from "./byteSource";
import { createImportPreview, type ImportPreview, type PreviewItem } from "./importPreview";
import { readFile } from "./readFile";
import { saveItems, type ChosenItems, type SaveDependencies } from "./saveItems";
import { describeUnreadableFile, UnreadableFileError } from "./unreadableFile";

export interface IncomingFile {
  /** Null when the sending app does not give one. */
  name: string | null;
  /** Zero when unknown. Throws if the file is not accessible. */
  getSize(): number;
  open(): Promise<ByteSource>;
  /** Closes the file, and deletes it if it is the app's own temporary copy. */
  release(): void;
}

export interface ImportAdapters {
  /** Shows the system's file picker. Resolves to null if the user closes it. */
  pickFile(): Promise<IncomingFile | null>;
  /** `uri` is a file:// or content:// URI from "Open with". */
  getIncomingFile(uri: string): IncomingFile;
}

export type SaveFailure = "storageFull" | "unknown";

export type ImportState =
  | { status: "idle" }
  | { status: "reading"; fileName: string | null; progress: number }
  | { status: "unreadable"; fileName: string | null; message: string }
  | { status: "previewing"; fileName: string | null; preview: ImportPreview; failure?: SaveFailure }
  | {
      status: "saving";
      fileName: string | null;
      preview: ImportPreview;
      progress: number;
      isCancelling: boolean;
    }
  | { status: "done"; fileName: string | null; result: ImportResult };

export interface ImportResult {
  folderId: string;
  folderName: string;
  trackCount: number;
  markerCount: number;
  photoCount: number;
}

/** Holds one file at a time. Its methods never reject: each outcome is a state. */
export interface ImportService {
  state: ObservableValue<ImportState>;
  chooseFile(): Promise<void>;
  /** Replaces a file that is being read or previewed, and waits for one that is being saved. */
  openUri(uri: string): Promise<void>;
  /** Saves the previewed items, all of them by default. */
  importItems(isChosen?: (item: PreviewItem) => boolean): Promise<void>;
  /** Stops reading, or stops saving and returns to the preview. */
  cancel(): void;
  /** Returns to `idle`, after a save in progress has ended. */
  close(): Promise<void>;
}

type Dependencies = ImportAdapters & SaveDependencies & Pick<SystemAdapters, "getFreeBytes">;

function chooseItems(preview: ImportPreview, isChosen: (item: PreviewItem) => boolean): ChosenItems {
  const tracks = preview.tracks.filter(isChosen);
  const markers = preview.markers.filter(isChosen);
  const photoCount = [...tracks, ...markers].reduce((sum, { item }) => sum + (item.photos?.length ?? 0), 0);
  return { ...preview, tracks, markers, photoCount };
}

export function createImportService(dependencies: Dependencies): ImportService {
  const { pickFile, getIncomingFile, getFreeBytes, logError } = dependencies;
  const state = createObservableValue<ImportState>({ status: "idle" });
  const enqueue = createSerialQueue();
  let currentFile: IncomingFile | null = null;
  let readController = new AbortController();
  let saveController = new AbortController();

  function releaseFile(nextState: ImportState): void {
    try {
      currentFile?.release();
    } catch (error) {
      logError("releaseIncomingFile", error);
    }
    currentFile = null;
    state.set(nextState);
  }

  function showUnreadable(fileName: string | null, error: unknown): void {
    if (!(error instanceof UnreadableFileError)) logError("readIncomingFile", error);
    const cause = error instanceof UnreadableFileError ? error : new UnreadableFileError("unavailable");
    releaseFile({ status: "unreadable", fileName, message: describeUnreadableFile(cause) });
  }

  async function readPreview(file: IncomingFile, signal: AbortSignal): Promise<void> {
    const fileName = file.name;
    const showProgress = (progress: number): void => state.set({ status: "reading", fileName, progress });
    releaseFile({ status: "reading", fileName, progress: 0 });
    currentFile = file;
    try {
      if (file.getSize() > MAX_FILE_BYTES) throw new UnreadableFileError("fileTooLarge");
      const checkpoint = createCheckpoint(signal);
      const contents = await readFile(await file.open(), {
        checkpoint,
        onProgress: limitToPercentSteps(showProgress),
      });
      state.set({
        status: "previewing",
        fileName,
        preview: await createImportPreview(fileName, contents, checkpoint),
      });
    } catch (error) {
      if (error instanceof CancelledError) releaseFile({ status: "idle" });
      else showUnreadable(fileName, error);
    }
  }

  function openFile(file: IncomingFile): Promise<void> {
    readController.abort();
    readController = new AbortController();
    const { signal } = readController;
    return enqueue(() => readPreview(file, signal));
  }

  async function savePreview(isChosen: (item: PreviewItem) => boolean): Promise<void> {
    const previewState = state.get();
    if (previewState.status !== "previewing") return;
    const { fileName, preview } = previewState;
    const items = chooseItems(preview, isChosen);
    if (items.tracks.length + items.markers.length === 0) return;

    saveController = new AbortController();
    const { signal } = saveController;
    const showProgress = (progress: number): void =>
      state.set({ status: "saving", fileName, preview, progress, isCancelling: signal.aborted });
    showProgress(0);
    try {
      const folderId = await saveItems(
        dependencies,
        items,
        createCheckpoint(signal),
        limitToPercentSteps(showProgress),
      );
      const { folderName, tracks, markers, photoCount } = items;
      const result = {
        folderId,
        folderName,
        trackCount: tracks.length,
        markerCount: markers.length,
        photoCount,
      };
      releaseFile({ status: "done", fileName, result });
    } catch (error) {
      if (error instanceof CancelledError) return state.set({ status: "previewing", fileName, preview });
      if (error instanceof UnreadableFileError) return showUnreadable(fileName, error);
      logError("saveImport", error);
      const failure = isFreeSpaceLow(getFreeBytes()) ? "storageFull" : "unknown";
      state.set({ status: "previewing", fileName, preview, failure });
    }
  }

  return {
    state,

    async chooseFile() {
      try {
        const file = await pickFile();
        if (file) await openFile(file);
      } catch (error) {
        await enqueue(async () => showUnreadable(null, error));
      }
    },

    openUri: (uri) => openFile(getIncomingFile(uri)),
    importItems: (isChosen = () => true) => enqueue(() => savePreview(isChosen)),

    cancel() {
      const currentState = state.get();
      if (currentState.status !== "saving") return readController.abort();
      saveController.abort();
      state.set({ ...currentState, isCancelling: true });
    },

    close() {
      readController.abort();
      return enqueue(async () => releaseFile({ status: "idle" }));
    },
  };
}
