import { proxy } from "valtio/vanilla";

import type { KeyValueStore } from "@/system/keyValueStore";
import { waitUntilTrue } from "@/system/observableValue";
import { createSerialQueue } from "@/system/serialQueue";
import type { SystemAdapters } from "@/system/systemAdapters";

import type { LocationPermissions, LocationProvider } from "./locationProvider";

/** "position" only shows the boat; the others run the background task. */
export type LocationPurpose = "position" | "recording" | "anchor";

/** Why no usable fix can arrive. */
export type LocationProblem = "servicesDisabled" | "denied" | "approximate";

export type AccessPromptKind = LocationProblem | "foreground" | "notifications" | "background";

export interface AccessPrompt {
  kind: AccessPromptKind;
  purpose: LocationPurpose;
}

export interface LocationAccess {
  /** `permissions` is null until they are first read. */
  state: Readonly<{ permissions: LocationPermissions | null; prompt: AccessPrompt | null }>;
  refreshPermissions(): Promise<LocationPermissions>;
  /** Explains and requests what `purpose` needs. Resolves to true when precise fixes can arrive. */
  requestAccess(purpose: LocationPurpose): Promise<boolean>;
  answerPrompt(isAccepted: boolean): void;
  /** Opens the page of the system settings on which `problem` can be fixed. */
  openSettings(problem: LocationProblem): Promise<void>;
}

export function isLocationGranted({ scope }: LocationPermissions): boolean {
  return scope === "whileUsing" || scope === "always";
}

export function getLocationProblem(permissions: LocationPermissions): LocationProblem | null {
  if (!permissions.areServicesEnabled) return "servicesDisabled";
  if (!isLocationGranted(permissions)) return "denied";
  return permissions.isPrecise ? null : "approximate";
}

type Dependencies = Pick<SystemAdapters, "isAppActive" | "systemSettings"> & {
  locationProvider: LocationProvider;
  keyValueStore: KeyValueStore;
};

export function createLocationAccess(dependencies: Dependencies): LocationAccess {
  const { locationProvider, keyValueStore, isAppActive, systemSettings } = dependencies;
  const state = proxy<{ permissions: LocationPermissions | null; prompt: AccessPrompt | null }>({
    permissions: null,
    prompt: null,
  });
  const enqueue = createSerialQueue();
  const pendingRequests = new Map<LocationPurpose, Promise<boolean>>();
  let resolvePrompt: ((isAccepted: boolean) => void) | null = null;

  async function refreshPermissions(): Promise<LocationPermissions> {
    const permissions = await locationProvider.getPermissions();
    state.permissions = { ...permissions };
    return permissions;
  }

  function showPrompt(kind: AccessPromptKind, purpose: LocationPurpose): Promise<boolean> {
    state.prompt = { kind, purpose };
    return new Promise((resolve) => {
      resolvePrompt = resolve;
    });
  }

  /** Resolves to false if the prompt was answered before. */
  async function showPromptOnce(kind: AccessPromptKind, purpose: LocationPurpose): Promise<boolean> {
    const key = `hasAnsweredPrompt.${kind}`;
    if ((await keyValueStore.getItem(key)) !== null) return false;
    const isAccepted = await showPrompt(kind, purpose);
    // A flag that cannot be saved only repeats the question.
    await keyValueStore.setItem(key, "true").catch(() => undefined);
    return isAccepted;
  }

  function openSettings(problem: LocationProblem): Promise<void> {
    return problem === "servicesDisabled"
      ? systemSettings.openLocationSettings()
      : systemSettings.openAppSettings();
  }

  // A system dialog deactivates the app, and Android refuses to start the service until it is active again.
  async function showSystemDialog(request: () => Promise<void>): Promise<LocationPermissions> {
    await request();
    await waitUntilTrue(isAppActive);
    return refreshPermissions();
  }

  async function requestBackgroundAccess(
    purpose: LocationPurpose,
    permissions: LocationPermissions,
  ): Promise<void> {
    // The alarm cannot work without notifications, so it asks every time.
    const showNotificationPrompt = purpose === "anchor" ? showPrompt : showPromptOnce;
    if (
      permissions.notifications === "undetermined" &&
      (await showNotificationPrompt("notifications", purpose))
    ) {
      await showSystemDialog(locationProvider.requestNotificationPermission);
    }
    if (permissions.scope === "whileUsing" && (await showPromptOnce("background", purpose))) {
      await showSystemDialog(locationProvider.requestBackgroundPermission);
    }
  }

  async function runAccessFlow(purpose: LocationPurpose): Promise<boolean> {
    let permissions = await refreshPermissions();
    if (permissions.areServicesEnabled && permissions.scope === "undetermined") {
      if (!(await showPrompt("foreground", purpose))) return false;
      permissions = await showSystemDialog(locationProvider.requestForegroundPermission);
    }

    const problem = getLocationProblem(permissions);
    if (problem) {
      if (await showPrompt(problem, purpose)) await openSettings(problem);
      return false;
    }
    if (purpose !== "position") await requestBackgroundAccess(purpose, permissions);
    return true;
  }

  return {
    state,
    refreshPermissions,
    openSettings,
    requestAccess(purpose) {
      // A second tap joins the running request, so that no prompt appears twice.
      const request =
        pendingRequests.get(purpose) ??
        enqueue(() => runAccessFlow(purpose)).finally(() => pendingRequests.delete(purpose));
      pendingRequests.set(purpose, request);
      return request;
    },
    answerPrompt(isAccepted) {
      state.prompt = null;
      resolvePrompt?.(isAccepted);
    },
  };
}
