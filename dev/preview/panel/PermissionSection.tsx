import type { ReactElement } from "react";

import type { LocationPermissions } from "@/location/locationProvider";
import { useObservableValue } from "@/ui/hooks/useSystem";

import { Choice, Section, type SectionProps } from "./controls";

const SCOPES = { Always: "always", "While using": "whileUsing", Denied: "denied" } as const;
const NOTIFICATION_STATES = { Allowed: "granted", Denied: "denied", "Not asked": "undetermined" } as const;

export function PermissionSection({
  simulator: { location },
}: Pick<SectionProps, "simulator">): ReactElement {
  const permissions = useObservableValue(location.permissions);
  const dialogAnswers = useObservableValue(location.dialogAnswers);

  function updatePermissions(changes: Partial<LocationPermissions>): void {
    location.permissions.set({ ...permissions, ...changes });
  }

  return (
    <Section title="Permissions">
      <Choice
        label="Location"
        options={{ ...SCOPES, "Not asked": "undetermined" } as const}
        value={permissions.scope}
        onChange={(scope) => updatePermissions({ scope })}
      />
      <Choice
        label="When asked"
        options={SCOPES}
        value={dialogAnswers.scope}
        onChange={(scope) => location.dialogAnswers.set({ ...dialogAnswers, scope })}
      />
      <Choice
        label="Precision"
        options={{ Precise: true, Approximate: false }}
        value={permissions.isPrecise}
        onChange={(isPrecise) => updatePermissions({ isPrecise })}
      />
      <Choice
        label="Services"
        options={{ On: true, Off: false }}
        value={permissions.areServicesEnabled}
        onChange={(areServicesEnabled) => updatePermissions({ areServicesEnabled })}
      />
      <Choice
        label="Notifications"
        options={NOTIFICATION_STATES}
        value={permissions.notifications}
        onChange={(notifications) => updatePermissions({ notifications })}
      />
    </Section>
  );
}
