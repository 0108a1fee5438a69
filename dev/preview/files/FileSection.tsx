import type { ReactElement } from "react";

import { useObservableValue } from "@/ui/hooks/useSystem";
import { formatByteCount } from "@/units/measurements";

import { SAMPLE_FILES } from "../../simulator/files/sampleFiles";
import type { SimulatedFile } from "../../simulator/files/simulatedFiles";
import { Row, Section, type SectionProps } from "../panel/controls";
import { pickBrowserFile } from "./previewFiles";

function downloadFile({ name, bytes }: SimulatedFile): void {
  const url = URL.createObjectURL(new Blob([bytes.slice()]));
  Object.assign(document.createElement("a"), { href: url, download: name }).click();
  URL.revokeObjectURL(url);
}

/** Stands in for other apps' "Open with", and for the far side of the share sheet. */
export function FileSection({ adapters: { files, platform } }: SectionProps): ReactElement {
  const sharedFile = useObservableValue(files.sharedFiles).at(-1);

  function openWithApp(file: SimulatedFile | null): void {
    if (file) files.openWithApp(file, platform);
  }

  return (
    <Section title="Files">
      <Row label="Open with">
        <button onClick={async () => openWithApp(await pickBrowserFile())}>A file…</button>
        {Object.entries(SAMPLE_FILES).map(([label, createFile]) => (
          <button key={label} onClick={() => openWithApp(createFile())}>
            {label}
          </button>
        ))}
      </Row>
      <Row label="Last shared">
        {sharedFile ? `${sharedFile.name}, ${formatByteCount(sharedFile.bytes.length)}` : "None"}
        {sharedFile && <button onClick={() => downloadFile(sharedFile)}>Download</button>}
        {sharedFile && <button onClick={() => openWithApp(sharedFile)}>Open in the app</button>}
      </Row>
    </Section>
  );
}
