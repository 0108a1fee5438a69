import type { ReactElement } from "react";
import { useSnapshot } from "valtio";

import { getDestination } from "@/geo/bearing";
import { formatTimeOfDay } from "@/units/time";

import { Row, Section, type SectionProps } from "../panel/controls";

const DRAG_SPEED_MS = 2;
const JUMP_DISTANCE_M = 50;
const TONE_LABELS = { stopped: "Silent", once: "Test tone", looping: "Sounding" };

export function AlarmSection({ simulator, adapters }: SectionProps): ReactElement {
  const { tone, keepAwakeTags, notifications } = useSnapshot(adapters.alarmState);
  const { delivered, deliveryCount, scheduled } = notifications;

  function jumpBoat(): void {
    const boat = simulator.boat.get();
    simulator.updateBoat({ ...getDestination(boat, JUMP_DISTANCE_M, boat.headingDeg), speedMs: 0 });
  }

  return (
    <Section title="Anchor alarm">
      <Row label="Boat">
        <button onClick={() => simulator.updateBoat({ speedMs: 0 })}>Hold</button>
        <button onClick={() => simulator.updateBoat({ speedMs: DRAG_SPEED_MS, isRoaming: false })}>
          Drag
        </button>
        <button onClick={jumpBoat}>Move {JUMP_DISTANCE_M} m</button>
      </Row>
      <Row label="Speaker">{TONE_LABELS[tone]}</Row>
      <Row label="Notification">{delivered ? `${delivered.title} (${deliveryCount} so far)` : "None"}</Row>
      <Row label="Scheduled">
        {scheduled ? `${scheduled.message.title} at ${formatTimeOfDay(scheduled.dueAt)}` : "None"}
      </Row>
      <Row label="Screen">
        {keepAwakeTags.length > 0 ? `Kept on (${keepAwakeTags.join(", ")})` : "May sleep"}
      </Row>
    </Section>
  );
}
