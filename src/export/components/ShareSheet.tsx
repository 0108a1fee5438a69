import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useCallback, useState } from "react";

import { TaskProgress } from "@/exchange/components/TaskProgress";
import { useFolderService } from "@/folders/hooks/useFolderService";
import { Button } from "@/ui/Button";
import { useLoader } from "@/ui/hooks/useLoader";
import { Notice } from "@/ui/Notice";
import { Sheet, SheetBody } from "@/ui/Sheet";
import { LoadFailure, LoadingState, StateMessage } from "@/ui/StateMessage";
import { formatCount } from "@/units/measurements";

import type { ExportFormat } from "../exportFormats";
import type { ExportPlan } from "../exportPlan";
import { useExportRun } from "../hooks/useExportRun";
import { useExportService } from "../hooks/useExportService";
import { ExportedFiles } from "./ExportedFiles";
import { FormatChoice } from "./FormatChoice";

const FAILURE_MESSAGES = {
  storageFull: "Your phone has no space for the file. Free some and try again.",
  unknown: "Couldn't make the file. Your tracks and markers are safe. Try again.",
};

function countItems({ trackIds, markerIds }: ExportPlan): number {
  return trackIds.length + markerIds.length;
}

function describeCounts({ trackIds, markerIds }: ExportPlan): string {
  const counts = [
    trackIds.length > 0 && formatCount(trackIds.length, "track"),
    markerIds.length > 0 && formatCount(markerIds.length, "marker"),
  ];
  return counts.filter(Boolean).join(" · ");
}

function describeEmptyTracks({ emptyTrackCount }: ExportPlan): string {
  return `${formatCount(emptyTrackCount, "track has", "tracks have")} no GPS points. A track like that is left out, with its notes and photos.`;
}

function ShareOptions({ plan, isBackup }: { plan: ExportPlan; isBackup: boolean }): ReactElement {
  const [format, setFormat] = useState<ExportFormat>("kmz");
  const { state, startExport, cancel, sharedUris, shareFile } = useExportRun(plan);

  if (state.status === "written")
    return <ExportedFiles result={state} sharedUris={sharedUris} shareFile={shareFile} />;

  return (
    <SheetBody>
      <FormatChoice plan={plan} value={format} isDisabled={state.status === "writing"} onChange={setFormat} />
      {plan.emptyTrackCount > 0 && (
        <Notice icon="map-marker-off-outline" message={describeEmptyTracks(plan)} />
      )}
      {state.status === "failed" && (
        <Notice icon="alert-circle-outline" tone="dangerTonal" message={FAILURE_MESSAGES[state.cause]} />
      )}
      {isBackup && state.status !== "failed" && (
        <Notice
          icon="cloud-upload-outline"
          tone="neutral"
          message="Keep the file somewhere off this phone, such as your email or a cloud drive. Import it to restore."
        />
      )}
      {state.status === "writing" ? (
        <>
          <TaskProgress label="Making the file" fraction={state.progress} />
          <Button label="Cancel" tone="neutral" onPress={cancel} />
        </>
      ) : (
        <Button
          label={`Share ${format.toUpperCase()}`}
          icon="export-variant"
          onPress={() => startExport(format)}
        />
      )}
    </SheetBody>
  );
}

/** Shares `folders.shareSelection`, or everything with `?scope=all`. */
export function ShareSheet(): ReactElement {
  const exporter = useExportService();
  const { shareSelection } = useFolderService();
  const isBackup = useLocalSearchParams<{ scope?: string }>().scope === "all";
  const loading = useLoader(
    useCallback(
      () => exporter.planExport(isBackup ? "everything" : shareSelection.get()),
      [exporter, isBackup, shareSelection],
    ),
  );
  const title = isBackup ? "Back up everything" : "Share";
  const plan = loading.data;

  if (plan && countItems(plan) > 0) {
    return (
      <Sheet title={title} subtitle={countItems(plan) === 1 && !isBackup ? plan.title : describeCounts(plan)}>
        <ShareOptions plan={plan} isBackup={isBackup} />
      </Sheet>
    );
  }

  return (
    <Sheet title={title}>
      <SheetBody>
        {loading.status === "loading" && <LoadingState />}
        {loading.status === "failed" && (
          <LoadFailure subject="your tracks and markers" onRetry={loading.retry} />
        )}
        {loading.status === "loaded" && (
          <StateMessage
            icon="export-variant"
            title={isBackup ? "Nothing to back up yet" : "Nothing to share yet"}
            message={
              loading.data.emptyTrackCount > 0
                ? describeEmptyTracks(loading.data)
                : "Drop a marker or record a track first."
            }
          />
        )}
      </SheetBody>
    </Sheet>
  );
}
