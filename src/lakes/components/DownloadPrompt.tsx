import type { ReactNode } from "react";

import { useObservableValue } from "@/ui/hooks/useSystem";
import { Prompt } from "@/ui/Prompt";
import { formatByteCount } from "@/units/measurements";

import { refusedDownload } from "../hooks/usePackActions";

function dismissPrompt(): void {
  refusedDownload.set(null);
}

/** Explains a download that did not start. Mounted once, above every sheet. */
export function DownloadPrompt(): ReactNode {
  const download = useObservableValue(refusedDownload);
  if (download === null) return null;
  const { result, downloadAnyway } = download;

  if (result.status === "tilePackLimit") {
    return (
      <Prompt
        icon="map-marker-off-outline"
        tone="warning"
        title="Offline map limit reached"
        message="A phone can hold only so much offline map. Delete a lake or region you no longer need, then try again."
        buttons={[{ label: "OK", onPress: dismissPrompt }]}
        onDismiss={dismissPrompt}
      />
    );
  }

  return (
    <Prompt
      icon="harddisk"
      tone="warning"
      title="Your phone is almost full"
      message={`Only ${formatByteCount(result.freeBytes)} is free. This download could leave too little room to record tracks.`}
      buttons={[
        { label: "Not now", tone: "tonal", onPress: dismissPrompt },
        {
          label: "Download anyway",
          onPress: () => {
            dismissPrompt();
            downloadAnyway();
          },
        },
      ]}
      onDismiss={dismissPrompt}
    />
  );
}
