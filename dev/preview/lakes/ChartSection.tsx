import type { ReactElement } from "react";

import { useObservableValue } from "@/ui/hooks/useSystem";

import type { DownloadFault } from "../../simulator/lakes/simulatedMapPacks";
import { Choice, Row, Section, type SectionProps } from "../panel/controls";

const FAULTS: Record<string, DownloadFault> = {
  Succeed: "none",
  Stall: "stall",
  Fail: "refuse",
  "Hit limit": "tilePackLimit",
};

export function ChartSection({ simulator, adapters: { mapPacks, storedPacks } }: SectionProps): ReactElement {
  function eraseTiles(): void {
    storedPacks.set([]);
    simulator.relaunch();
  }

  return (
    <Section title="Charts">
      <Choice
        label="Downloads"
        options={FAULTS}
        value={useObservableValue(mapPacks.fault)}
        onChange={mapPacks.fault.set}
      />
      <Row label="Mapbox store">
        <button onClick={eraseTiles}>Erase and relaunch</button>
      </Row>
    </Section>
  );
}
