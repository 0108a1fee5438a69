import type { ReactElement } from "react";

import { useFolderService } from "@/folders/hooks/useFolderService";
import { createListView, getSavedListHref } from "@/folders/listView";
import { useRevealMap } from "@/map/hooks/useRevealMap";
import { useMarkerService } from "@/markers/hooks/useMarkerService";
import { useTrackService } from "@/tracks/hooks/useTrackService";
import { Button } from "@/ui/Button";
import { useFailureToast } from "@/ui/hooks/useFailureToast";
import { IconBadge } from "@/ui/IconBadge";
import { ListRow } from "@/ui/ListRow";
import { openSheet } from "@/ui/sheetNavigation";
import { formatCount } from "@/units/measurements";

import { useImportService } from "../hooks/useImportService";
import type { ImportResult } from "../importService";
import { ImportMessage } from "./ImportMessage";

export function ImportDone({
  fileName,
  result,
}: {
  fileName: string | null;
  result: ImportResult;
}): ReactElement {
  const { folderId, folderName, trackCount, markerCount, photoCount } = result;
  const importer = useImportService();
  const folders = useFolderService();
  const tracks = useTrackService();
  const markers = useMarkerService();
  const revealMap = useRevealMap();
  const reportFailure = useFailureToast();

  async function showOnMap(): Promise<void> {
    const bounds = await folders.getFolderBounds(folderId);
    const map = revealMap();
    if (bounds) map.showBounds(bounds);
  }

  function listTracks(): void {
    tracks.savedListView.set({ ...createListView("date"), folderId });
    openSheet(getSavedListHref("tracks"));
  }

  function listMarkers(): void {
    markers.savedListView.set({ ...createListView({ by: "date" }), folderId });
    openSheet(getSavedListHref("markers"));
  }

  return (
    <ImportMessage
      fileName={fileName}
      icon="check-bold"
      title={`Imported into “${folderName}”`}
      message={photoCount > 0 ? `With ${formatCount(photoCount, "photo")}` : undefined}
      footer={
        <>
          <Button
            label="Show on map"
            icon="map-outline"
            onPress={() => reportFailure(showOnMap(), "Couldn't find them on the map. Try again.")}
          />
          <Button label="Import another file" tone="plain" onPress={importer.chooseFile} />
        </>
      }
    >
      {trackCount > 0 && (
        <ListRow
          title={formatCount(trackCount, "track")}
          leading={<IconBadge icon="map-marker-path" size={48} shape="tile" />}
          hasSeparator={markerCount > 0}
          onPress={listTracks}
        />
      )}
      {markerCount > 0 && (
        <ListRow
          title={formatCount(markerCount, "marker")}
          leading={<IconBadge icon="map-marker-multiple-outline" size={48} shape="tile" />}
          hasSeparator={false}
          onPress={listMarkers}
        />
      )}
    </ImportMessage>
  );
}
