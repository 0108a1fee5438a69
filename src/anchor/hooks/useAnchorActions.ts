import { useState } from "react";

import type { Coordinate } from "@/geo/coordinate";
import { useLocationAccess, usePosition } from "@/location/hooks/useLocation";
import { useMap } from "@/map/hooks/useMap";
import { useFailureToast } from "@/ui/hooks/useFailureToast";
import { showToast } from "@/ui/toast";

import type { AnchorCircle } from "../anchorWatch";
import { type ArmingObstacle, findArmingObstacle, findFixObstacle } from "../watchStatus";
import { useAnchorService } from "./useAnchorService";

const SOUND_FAILURE_MESSAGE = "Couldn't play the alarm. Close other audio apps and try again.";

export interface AnchorActions {
  /** Why the last action was refused, until `clearObstacle`. */
  obstacle: ArmingObstacle | null;
  clearObstacle(): void;
  /** Shows a change that the user has not finished making. */
  previewChanges(changes: Partial<AnchorCircle>): void;
  setRadius(radiusM: number): void;
  moveAnchor(coordinate: Coordinate): void;
  moveAnchorToBoat(): void;
  armAlarm(): void;
  disarmAlarm(): void;
  testSound(): void;
}

/** The panel's actions. Before arming they change the draft, and afterwards the running watch. */
export function useAnchorActions(): AnchorActions {
  const service = useAnchorService();
  const locationAccess = useLocationAccess();
  const position = usePosition();
  const map = useMap();
  const reportFailure = useFailureToast();
  const [obstacle, setObstacle] = useState<ArmingObstacle | null>(null);
  const { state } = service;

  function areNotificationsGranted(): boolean {
    return locationAccess.state.permissions?.notifications === "granted";
  }

  function previewChanges(changes: Partial<AnchorCircle>): void {
    service.setDraft({ ...state.draft, ...changes });
  }

  function applyChanges(changes: Partial<AnchorCircle>): void {
    if (!state.watch) return previewChanges(changes);
    void reportFailure(service.updateCircle(changes), "Couldn't change the circle.");
    service.setDraft({});
  }

  function moveAnchor(anchor: Coordinate): void {
    const previousAnchor = state.watch?.anchor;
    applyChanges({ anchor });
    if (!previousAnchor) return;
    const undoAction = {
      label: "Undo",
      onPress: () => void service.updateCircle({ anchor: previousAnchor }),
    };
    showToast({ message: "Anchor moved", actions: [undoAction] });
  }

  async function armAlarm(): Promise<void> {
    if (!(await locationAccess.requestAccess("anchor"))) return;
    // After two quick taps, the second would arm again at the boat and lose the draft's anchor.
    if (state.watch) return;
    const fix = position.getCurrentFix();
    const armingObstacle = findArmingObstacle(locationAccess.state.permissions, fix);
    if (armingObstacle || !fix) return setObstacle(armingObstacle);

    const arming = service.armAlarm({ anchor: fix, radiusM: state.lastRadiusM, ...state.draft });
    service.setDraft({});
    await arming;
    showToast({ message: "Turn the volume up and keep the phone charging." });
  }

  async function testSound(): Promise<void> {
    // A test without the notification would not be the real alarm.
    if (!areNotificationsGranted()) {
      if (!(await locationAccess.requestAccess("anchor"))) return;
      if (!areNotificationsGranted()) return setObstacle("notificationsDenied");
    }
    const hasPlayed = await service.startSoundTest();
    if (!hasPlayed) showToast({ message: SOUND_FAILURE_MESSAGE });
  }

  return {
    obstacle,
    clearObstacle: () => setObstacle(null),
    previewChanges,
    setRadius: (radiusM) => applyChanges({ radiusM }),
    moveAnchor,
    moveAnchorToBoat() {
      const fix = position.getCurrentFix();
      const fixObstacle = findFixObstacle(fix);
      setObstacle(fixObstacle);
      if (fix && !fixObstacle) moveAnchor(fix);
    },
    armAlarm: () => void reportFailure(armAlarm(), "Couldn't arm the alarm. Try again."),
    disarmAlarm() {
      void service.disarmAlarm();
      map.setActiveTool(null);
      showToast({ message: "Anchor alarm is off" });
    },
    testSound: () => void reportFailure(testSound(), SOUND_FAILURE_MESSAGE),
  };
}
