import { type ReactElement, useState } from "react";

import { useObservableValue } from "@/ui/hooks/useSystem";

import { Choice, Row, Section, type SectionProps } from "../panel/controls";
import { sampleLoaders } from "./sampleLoaders";

const SAMPLE_SETS = {
  "A few trips": sampleLoaders.loadFewTrips,
  "10,000 markers, 1,000 tracks": sampleLoaders.loadManySeasons,
};

export function SampleDataSection({ services, adapters }: SectionProps): ReactElement {
  const { cameraPermission } = adapters.photoCapture;
  const [loadingLabel, setLoadingLabel] = useState<string | null>(null);

  return (
    <Section title="Tracks and markers">
      <Row label="Load sample data">
        {Object.entries(SAMPLE_SETS).map(([label, loadSample]) => (
          <button
            key={label}
            disabled={loadingLabel !== null}
            onClick={() => {
              setLoadingLabel(label);
              void loadSample(services).finally(() => setLoadingLabel(null));
            }}
          >
            {label === loadingLabel ? "Loading…" : label}
          </button>
        ))}
      </Row>
      <Choice
        label="Camera"
        options={{ Allowed: "granted", Denied: "blocked", "Not asked": "askable" } as const}
        value={useObservableValue(cameraPermission)}
        onChange={cameraPermission.set}
      />
    </Section>
  );
}
