import { useEffect, useRef, useState } from "react";

import { useFailureToast } from "@/ui/hooks/useFailureToast";

import type { ExportFormat } from "../exportFormats";
import type { ExportPlan } from "../exportPlan";
import type { ExportedFile, ExportResult } from "../exportService";
import { useExportService } from "./useExportService";

export type ExportRunState = { status: "idle" } | { status: "writing"; progress: number } | ExportResult;

export interface ExportRun {
  state: ExportRunState;
  /** The URIs of the files for which the share sheet has been opened. */
  sharedUris: readonly string[];
  startExport(format: ExportFormat): Promise<void>;
  cancel(): void;
  shareFile(file: ExportedFile): Promise<void>;
}

/** Closing the sheet cancels the export. */
export function useExportRun(plan: ExportPlan): ExportRun {
  const exporter = useExportService();
  const reportFailure = useFailureToast();
  const [state, setState] = useState<ExportRunState>({ status: "idle" });
  const [sharedUris, setSharedUris] = useState<readonly string[]>([]);
  const controller = useRef<AbortController>(null);
  // Android rejects a second share while one is open.
  const isSharing = useRef(false);

  useEffect(() => () => controller.current?.abort(), []);

  async function shareFile(file: ExportedFile): Promise<void> {
    if (isSharing.current) return;
    isSharing.current = true;
    const isShared = await reportFailure(exporter.shareFile(file), "Couldn't open sharing. Try again.");
    isSharing.current = false;
    if (isShared) setSharedUris((uris) => [...uris, file.uri]);
  }

  async function startExport(format: ExportFormat): Promise<void> {
    controller.current?.abort();
    controller.current = new AbortController();
    const { signal } = controller.current;
    const onProgress = (progress: number): void => setState({ status: "writing", progress });
    onProgress(0);
    const result = await exporter.writeFiles(plan, format, { signal, onProgress });
    setState(result);

    // With several parts or missing photos, the sheet has something to say first.
    if (result.status !== "written" || result.omittedPhotoCount > 0 || signal.aborted) return;
    const [file, ...otherFiles] = result.files;
    if (file && otherFiles.length === 0) await shareFile(file);
  }

  return { state, sharedUris, startExport, shareFile, cancel: () => controller.current?.abort() };
}
