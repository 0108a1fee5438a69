import { isLocationGranted } from "@/location/locationAccess";
import type { LocationPermissions } from "@/location/locationProvider";

export interface PermissionStatus {
  label: string;
  isSufficient: boolean;
}

const LOCATION_LABELS: Record<LocationPermissions["scope"], string> = {
  always: "All the time",
  whileUsing: "While using the app",
  denied: "Not allowed",
  undetermined: "Not asked yet",
};

const NOTIFICATION_LABELS: Record<LocationPermissions["notifications"], string> = {
  granted: "Allowed",
  denied: "Not allowed",
  undetermined: "Not asked yet",
};

export function getLocationStatus(permissions: LocationPermissions): PermissionStatus {
  const { areServicesEnabled, scope, isPrecise } = permissions;
  if (!areServicesEnabled) return { label: "Off on this phone", isSufficient: false };
  if (isLocationGranted(permissions) && !isPrecise) return { label: "Approximate only", isSufficient: false };
  return { label: LOCATION_LABELS[scope], isSufficient: scope === "always" };
}

export function getNotificationStatus({ notifications }: LocationPermissions): PermissionStatus {
  return { label: NOTIFICATION_LABELS[notifications], isSufficient: notifications === "granted" };
}
