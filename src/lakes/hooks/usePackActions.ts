import { useMemo } from "react";

import { createObservableValue } from "@/system/observableValue";
import { useFailureToast } from "@/ui/hooks/useFailureToast";
import { showToast } from "@/ui/toast";
import { formatByteCount } from "@/units/measurements";

import type { DownloadResult } from "../downloads/downloadQueue";
import { isPackComplete, type OfflinePack, type PackRequest } from "../downloads/offlinePack";
import { useLakeServices } from "./useLakeServices";

interface RefusedDownload {
  result: Exclude<DownloadResult, { status: "accepted" }>;
  downloadAnyway(): void;
}

/** Shown by `DownloadPrompt`, which outlives the recycled list row that asked. */
export const refusedDownload = createObservableValue<RefusedDownload | null>(null);

export interface PackActions {
  /** Starts or retries a download, or explains why not. */
  downloadPack(request: PackRequest, onAccepted?: () => void): void;
  /** Cancels or deletes. Resolves to true on success. */
  discardPack(pack: OfflinePack): Promise<boolean>;
}

export function usePackActions(): PackActions {
  const lakes = useLakeServices();
  const reportFailure = useFailureToast();

  return useMemo(() => {
    function downloadPack(request: PackRequest, onAccepted?: () => void, ignoreLowSpace = false): void {
      const download = lakes.requestDownload(request, { ignoreLowSpace }).then((result) => {
        if (result.status === "accepted") onAccepted?.();
        else refusedDownload.set({ result, downloadAnyway: () => downloadPack(request, onAccepted, true) });
      });
      void reportFailure(download, "Couldn't start the download. Check that your phone has free space.");
    }

    function discardPack(pack: OfflinePack): Promise<boolean> {
      const removal = lakes.discardPack(pack.id).then((freedBytes) => {
        const outcome = isPackComplete(pack) ? `“${pack.name}” deleted` : "Download cancelled";
        showToast({
          message: freedBytes > 0 ? `${outcome} · ${formatByteCount(freedBytes)} freed` : outcome,
        });
      });
      return reportFailure(removal, "Couldn't remove the download. Try again.");
    }

    return { downloadPack, discardPack };
  }, [lakes, reportFailure]);
}
