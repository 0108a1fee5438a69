import type { ChangeEvent, ReactElement } from "react";

import { useObservableValue } from "@/ui/hooks/useSystem";

import { parseTrace } from "../../simulator/parseTrace";
import { type GpsQuality, INITIAL_BOAT, RUNNING_SPEED_MS } from "../../simulator/simulatedBoat";
import { Choice, Row, Section, type SectionProps } from "./controls";

const TURN_DEG = 30;
const SPEEDS_MS = { Stop: 0, Drift: 0.4, Troll: INITIAL_BOAT.speedMs, Run: RUNNING_SPEED_MS };
const GPS_QUALITIES: Record<string, GpsQuality> = { Good: "good", Fair: "fair", Weak: "weak", None: "none" };

export function BoatSection({ simulator }: Pick<SectionProps, "simulator">): ReactElement {
  const { updateBoat } = simulator;
  const boat = useObservableValue(simulator.boat);
  const timeScale = useObservableValue(simulator.timeScale);

  function turnBoat(angleDeg: number): void {
    updateBoat({ isRoaming: false, headingDeg: (boat.headingDeg + angleDeg + 360) % 360 });
  }

  async function replayFile({ target }: ChangeEvent<HTMLInputElement>): Promise<void> {
    const file = target.files?.[0];
    if (file) await simulator.replayTrace(parseTrace(await file.text()));
  }

  return (
    <Section title="Boat">
      <Choice
        label="Speed"
        options={SPEEDS_MS}
        value={boat.speedMs}
        onChange={(speedMs) => updateBoat({ speedMs })}
      />
      <Row label="Steer">
        <button onClick={() => turnBoat(-TURN_DEG)}>Left</button>
        <button onClick={() => turnBoat(TURN_DEG)}>Right</button>
        <button aria-pressed={boat.isRoaming} onClick={() => updateBoat({ isRoaming: !boat.isRoaming })}>
          Autopilot
        </button>
        <button onClick={() => simulator.boat.set(INITIAL_BOAT)}>Reset</button>
      </Row>
      <Choice
        label="GPS"
        options={GPS_QUALITIES}
        value={boat.gpsQuality}
        onChange={(gpsQuality) => updateBoat({ gpsQuality })}
      />
      <Choice
        label="Time"
        options={{ Paused: 0, "1×": 1, "10×": 10, "60×": 60 }}
        value={timeScale}
        onChange={simulator.timeScale.set}
      />
      <Row label="Replay CSV">
        <input type="file" accept=".csv" aria-label="Replay CSV" onChange={replayFile} />
      </Row>
    </Section>
  );
}
