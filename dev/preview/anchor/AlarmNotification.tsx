import type { ReactNode } from "react";
import { useSnapshot } from "valtio";

import type { SimulatedAnchorAdapters } from "../../simulator/anchor/simulatedAnchorAdapters";

/** The alarm's notification, for the simulated lock screen. */
export function AlarmNotification({ adapters }: { adapters: SimulatedAnchorAdapters }): ReactNode {
  const { delivered } = useSnapshot(adapters.alarmState.notifications);
  return (
    delivered && (
      <p>
        <b>{delivered.title}</b>
        {delivered.body}
      </p>
    )
  );
}
