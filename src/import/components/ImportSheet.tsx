import type { ReactElement } from "react";

import { TaskProgress } from "@/exchange/components/TaskProgress";
import { Button } from "@/ui/Button";

import { useImportService } from "../hooks/useImportService";
import { useImportSession } from "../hooks/useImportSession";
import { describeEmptyFile } from "../importPreview";
import { ImportDone } from "./ImportDone";
import { ImportMessage } from "./ImportMessage";
import { ImportStart } from "./ImportStart";
import { PreviewSheet } from "./PreviewSheet";

export function ImportSheet(): ReactElement {
  const importer = useImportService();
  const state = useImportSession();
  const chooseAnother = (
    <Button label="Choose another file" icon="folder-open-outline" onPress={importer.chooseFile} />
  );

  switch (state.status) {
    case "idle":
      return <ImportStart />;
    case "reading":
      return (
        <ImportMessage
          fileName={state.fileName}
          icon="file-search-outline"
          title="Looking for tracks and markers"
          message="Nothing is added until you say so."
          footer={
            <>
              <TaskProgress label="Reading" fraction={state.progress} />
              <Button label="Cancel" tone="neutral" onPress={importer.cancel} />
            </>
          }
        />
      );
    case "unreadable":
      return (
        <ImportMessage
          fileName={state.fileName}
          icon="file-alert-outline"
          tone="dangerTonal"
          title="Couldn't read file"
          message={`${state.message}\n\nNothing was imported.`}
          footer={chooseAnother}
        />
      );
    case "previewing":
    case "saving":
      if (state.preview.tracks.length + state.preview.markers.length > 0)
        return <PreviewSheet state={state} />;
      return (
        <ImportMessage
          fileName={state.fileName}
          icon="map-marker-off-outline"
          tone="warning"
          title="No tracks or markers in this file"
          message={describeEmptyFile(state.preview)}
          footer={chooseAnother}
        />
      );
    case "done":
      return <ImportDone fileName={state.fileName} result={state.result} />;
  }
}
