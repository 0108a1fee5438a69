import type { ReactElement } from "react";

import { useLoader } from "@/ui/hooks/useLoader";

import { AlarmSection } from "../anchor/AlarmSection";
import { InboxSection } from "../community/InboxSection";
import { FileSection } from "../files/FileSection";
import { ChartSection } from "../lakes/ChartSection";
import type { Preview } from "../preview";
import { SampleDataSection } from "../sampleData/SampleDataSection";
import { BoatSection } from "./BoatSection";
import { PermissionSection } from "./PermissionSection";
import { PhoneSection } from "./PhoneSection";

export function SimulatorPanel({
  preview: { simulator, adapters, loadServices },
}: {
  preview: Preview;
}): ReactElement {
  const services = useLoader(loadServices).data;
  const props = services && { simulator, adapters, services };

  return (
    <>
      <BoatSection simulator={simulator} />
      <PhoneSection simulator={simulator} />
      <PermissionSection simulator={simulator} />
      {props && (
        <>
          <SampleDataSection {...props} />
          <ChartSection {...props} />
          <FileSection {...props} />
          <AlarmSection {...props} />
          <InboxSection {...props} />
        </>
      )}
    </>
  );
}
