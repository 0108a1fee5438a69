import type { ReactElement } from "react";

import { useLocationAccess, useLocationPermissions } from "@/location/hooks/useLocation";
import type { LocationPermissions } from "@/location/locationProvider";
import { AppText } from "@/ui/AppText";
import { useFailureToast } from "@/ui/hooks/useFailureToast";
import { useSystem } from "@/ui/hooks/useSystem";

import { LinkRow } from "./LinkRow";
import { getLocationStatus, getNotificationStatus, type PermissionStatus } from "./permissionStatus";

const FAILURE_MESSAGE = "Couldn't open your phone's settings.";

function PermissionRow(props: {
  title: string;
  status: PermissionStatus;
  onPress: () => void;
}): ReactElement {
  const { label, isSufficient } = props.status;
  return (
    <LinkRow
      icon={isSufficient ? "check-circle" : "alert-circle"}
      color={isSufficient ? "success" : "warning"}
      title={props.title}
      detail={label}
      onPress={props.onPress}
    />
  );
}

function PermissionRows({ permissions }: { permissions: LocationPermissions }): ReactElement {
  const { systemSettings } = useSystem();
  const { requestAccess } = useLocationAccess();
  const reportFailure = useFailureToast();

  // iOS lists a permission in its settings only after the app has asked for it.
  function changeLocationPermission(): Promise<unknown> {
    if (!permissions.areServicesEnabled) return systemSettings.openLocationSettings();
    return permissions.scope === "undetermined"
      ? requestAccess("recording")
      : systemSettings.openAppSettings();
  }

  function changeNotificationPermission(): Promise<unknown> {
    return permissions.notifications === "undetermined"
      ? requestAccess("anchor")
      : systemSettings.openAppSettings();
  }

  return (
    <>
      <PermissionRow
        title="Location"
        status={getLocationStatus(permissions)}
        onPress={() => reportFailure(changeLocationPermission(), FAILURE_MESSAGE)}
      />
      <PermissionRow
        title="Notifications"
        status={getNotificationStatus(permissions)}
        onPress={() => reportFailure(changeNotificationPermission(), FAILURE_MESSAGE)}
      />
    </>
  );
}

export function BatteryAndGpsSettings(): ReactElement {
  const { platform, systemSettings } = useSystem();
  const permissions = useLocationPermissions();
  const reportFailure = useFailureToast();

  return (
    <>
      <AppText variant="secondary">
        Recording and the anchor alarm keep GPS running, even with the screen off, which can drain the battery
        heavily. Bring a charger. GPS needs open sky: trees and weather weaken it, and it is unreliable
        indoors.
        {platform === "ios" && " Swiping Limpkin away stops both."}
      </AppText>
      {permissions && <PermissionRows permissions={permissions} />}
      {platform === "android" && (
        <LinkRow
          icon="battery-heart-variant"
          title="Battery use"
          detail="Set Limpkin to Unrestricted, so your phone doesn't stop it"
          onPress={() => reportFailure(systemSettings.openBatterySettings(), FAILURE_MESSAGE)}
        />
      )}
    </>
  );
}
