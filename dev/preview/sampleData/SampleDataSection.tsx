import { type ReactElement, useState } from "react";

import { Row, Section, type SectionProps } from "../panel/controls";
import { sampleLoaders } from "./sampleLoaders";

const SAMPLE_SETS = {
  "A few trips": sampleLoaders.loadFewTrips,
  "10,000 markers, 1,000 tracks": sampleLoaders.loadManySeasons,
};

export function SampleDataSection({ services }: SectionProps): ReactElement {
  const [loadingLabel, setLoadingLabel] = useState<string | null>(null);

  return (
    <Section title="Sample data">
      <Row label="Load">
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
    </Section>
  );
}
