import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { describeItemCounts } from "@/exchange/itemCounts";
import { useFolderService } from "@/folders/hooks/useFolderService";
import { useMap } from "@/map/hooks/useMap";
import { Button } from "@/ui/Button";
import { useFailureToast } from "@/ui/hooks/useFailureToast";
import { closeAllSheets } from "@/ui/sheetNavigation";

import { useImportService } from "../hooks/useImportService";
import type { ImportResult } from "../importService";
import { ImportMessage } from "./ImportMessage";

/** What the search bar above and the toolbar below cover, once this sheet has closed. */
const MAP_BAR_HEIGHT = 72;

export function ImportDone({
  fileName,
  result,
}: {
  fileName: string | null;
  result: ImportResult;
}): ReactElement {
  const importer = useImportService();
  const folders = useFolderService();
  const map = useMap();
  const { top, bottom } = useSafeAreaInsets();
  const reportFailure = useFailureToast();

  async function showOnMap(): Promise<void> {
    const bounds = await folders.getFolderBounds(result.folderId);
    map.setInsets({ top: top + MAP_BAR_HEIGHT, bottom: bottom + MAP_BAR_HEIGHT });
    if (bounds) map.showBounds(bounds);
    closeAllSheets();
  }

  return (
    <ImportMessage
      fileName={fileName}
      icon="check-bold"
      title={`Imported into “${result.folderName}”`}
      message={describeItemCounts(result)}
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
    />
  );
}
