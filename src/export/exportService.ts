import type { Database } from "@/database/database";
import { CancelledError, createCheckpoint } from "@/exchange/checkpoint";
import { MAX_FILE_BYTES } from "@/exchange/fileLimits";
import { limitToPercentSteps } from "@/exchange/progress";
import type { Photo } from "@/photos/photo";
import type { PhotoService } from "@/photos/photoService";
import { isFreeSpaceLow } from "@/system/freeSpace";
import type { SystemAdapters } from "@/system/systemAdapters";

import type { ExportFormat } from "./exportFormats";
import { createExportPlan, type ExportPlan, type ExportScope } from "./exportPlan";
import { createExportWriter } from "./exportWriter";
import { createFileName } from "./fileName";
import { writeStoredItems } from "./writeStoredItems";

/** A file in the app's cache that is still being written. */
export interface OutputFile {
  write(bytes: Uint8Array): void;
  /** Closes and names the file, and returns its URI. */
  finish(fileName: string): string;
  discard(): void;
}

export interface ExportAdapters {
  createOutputFile(): OutputFile;
  deleteOutputFiles(): void;
  /** Resolves when the system's share sheet has closed, whether or not the user sent the file. */
  shareFile(uri: string, format: ExportFormat): Promise<void>;
}

export interface ExportedFile {
  uri: string;
  name: string;
  format: ExportFormat;
  byteCount: number;
}

export type ExportResult =
  | { status: "written"; files: ExportedFile[]; omittedPhotoCount: number }
  | { status: "cancelled" }
  | { status: "failed"; cause: "storageFull" | "unknown" };

export interface ExportOptions {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
  maxFileBytes?: number;
}

export interface ExportService {
  /** Deletes earlier exports. Not done sooner, because the receiving app may read a file after the share sheet closes. */
  start(): Promise<void>;
  planExport(scope: ExportScope): Promise<ExportPlan>;
  writeFiles(plan: ExportPlan, format: ExportFormat, options?: ExportOptions): Promise<ExportResult>;
  shareFile(file: ExportedFile): Promise<void>;
}

type Dependencies = ExportAdapters &
  Pick<SystemAdapters, "clock" | "getFreeBytes" | "logError"> & { database: Database; photos: PhotoService };

/** The time that writing takes, in units of one track point. */
const COST = { item: 5, photoByte: 1 / 300 };

function getTotalCost(
  { trackIds, markerIds, pointCount, photoBytes }: ExportPlan,
  format: ExportFormat,
): number {
  const photoCost = format === "kmz" ? photoBytes * COST.photoByte : 0;
  return (trackIds.length + markerIds.length) * COST.item + pointCount + photoCost;
}

export function createExportService(dependencies: Dependencies): ExportService {
  const { database, photos, clock, getFreeBytes, logError, createOutputFile } = dependencies;

  async function writeFiles(
    plan: ExportPlan,
    format: ExportFormat,
    options: ExportOptions = {},
  ): Promise<ExportResult> {
    const { signal, onProgress = () => undefined, maxFileBytes = MAX_FILE_BYTES } = options;
    const reportProgress = limitToPercentSteps(onProgress);
    const totalCost = getTotalCost(plan, format);
    const outputs: { file: OutputFile; byteCount: number }[] = [];
    let completedCost = 0;
    let omittedPhotoCount = 0;

    function advanceProgress(cost: number): void {
      completedCost += cost;
      reportProgress(completedCost / totalCost);
    }

    function openFile(): (bytes: Uint8Array) => void {
      const output = { file: createOutputFile(), byteCount: 0 };
      outputs.push(output);
      return (bytes) => {
        output.file.write(bytes);
        output.byteCount += bytes.length;
      };
    }

    /** One lost photo must not prevent a backup of everything else. */
    async function readPhoto(photo: Photo): Promise<Uint8Array | null> {
      advanceProgress(photo.byteCount * COST.photoByte);
      try {
        return await photos.readPhoto(photo);
      } catch (error) {
        logError("readExportedPhoto", error);
        omittedPhotoCount++;
        return null;
      }
    }

    try {
      const { title } = plan;
      const checkpoint = createCheckpoint(signal);
      const onPhotoOmitted = (): void => void omittedPhotoCount++;
      const writer = createExportWriter({
        format,
        title,
        maxFileBytes,
        checkpoint,
        openFile,
        readPhoto,
        onPhotoOmitted,
      });
      await writeStoredItems(dependencies, plan, writer, (itemCount, pointCount) =>
        advanceProgress(itemCount * COST.item + pointCount),
      );
      await writer.close();

      const files = outputs.map(({ file, byteCount }, index) => {
        const name = createFileName(title, format, index, outputs.length);
        return { uri: file.finish(name), name, format, byteCount };
      });
      return { status: "written", files, omittedPhotoCount };
    } catch (error) {
      const cause = isFreeSpaceLow(getFreeBytes()) ? "storageFull" : "unknown";
      for (const { file } of outputs) file.discard();
      if (error instanceof CancelledError) return { status: "cancelled" };
      logError("writeExport", error);
      return { status: "failed", cause };
    }
  }

  return {
    start: async () => dependencies.deleteOutputFiles(),
    planExport: (scope) => createExportPlan(database, scope, clock.now()),
    writeFiles,
    shareFile: ({ uri, format }) => dependencies.shareFile(uri, format),
  };
}
