import type { ReactElement } from "react";

import { useObservableValue } from "@/ui/hooks/useSystem";

import type { Foreground } from "../../simulator/simulatedDevice";
import type { StartupFault } from "../simulator";
import { Choice, Row, Section, type SectionProps } from "./controls";

const FOREGROUNDS: Record<string, Foreground> = { App: "app", Locked: "lockScreen", Call: "call" };
const FREE_BYTES: Record<string, number | null> = { "24 GB": 24e9, "80 MB": 80e6, Full: 0 };
const STARTUP_FAULTS: Record<string, StartupFault> = {
  None: "none",
  "No token": "missingToken",
  Database: "database",
  Map: "mapRender",
};

export function PhoneSection({ simulator }: Pick<SectionProps, "simulator">): ReactElement {
  const { system, location, foreground, startupFault, platform } = simulator;
  const task = useObservableValue(location.backgroundTask);

  return (
    <Section title="Phone">
      <Choice
        label="Screen"
        options={FOREGROUNDS}
        value={useObservableValue(foreground)}
        onChange={foreground.set}
      />
      <Choice
        label="Network"
        options={{ Online: true, "Airplane mode": false }}
        value={useObservableValue(system.isOnline)}
        onChange={system.isOnline.set}
      />
      <Choice
        label="Free space"
        options={FREE_BYTES}
        value={useObservableValue(system.freeBytes)}
        onChange={system.freeBytes.set}
      />
      <Row label="Process">
        <button onClick={simulator.killProcess}>Kill</button>
        <button onClick={simulator.relaunch}>Relaunch</button>
        <button onClick={location.stallBackgroundTask}>Stall GPS</button>
      </Row>
      <Choice
        label="Behaves like"
        options={{ Android: "android", iOS: "ios" } as const}
        value={platform.get()}
        onChange={(value) => {
          platform.set(value);
          simulator.relaunch();
        }}
      />
      <Choice
        label="Launch fault"
        options={STARTUP_FAULTS}
        value={startupFault.get()}
        onChange={(fault) => {
          startupFault.set(fault);
          simulator.relaunch();
        }}
      />
      <Row label="Notification">{task?.notificationTitle ?? "None"}</Row>
      <Row label="Settings opened">{useObservableValue(system.openedSettingsPage) ?? "None"}</Row>
    </Section>
  );
}
