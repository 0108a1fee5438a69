import { type ReactElement, type ReactNode, useEffect, useState } from "react";

import type { Coordinate } from "@/geo/coordinate";
import { useCurrentFix } from "@/location/hooks/useLocation";
import { isAccuracyWithinLimit } from "@/location/locationFix";
import { DragHandle } from "@/map/components/DragHandle";
import { ToolPanel } from "@/map/components/ToolPanel";
import { useIsToolActive, useMap } from "@/map/hooks/useMap";
import { useMapPress } from "@/map/hooks/useMapPress";
import { type ButtonProps, ButtonRow } from "@/ui/Button";

import { type AnchorActions, useAnchorActions } from "../hooks/useAnchorActions";
import { useAnchorService } from "../hooks/useAnchorService";
import { ANCHOR_TOOL, useAnchorState, useDisplayedRadiusM, useIsArmed } from "../hooks/useAnchorState";
import { AnchorSymbol } from "./AnchorSymbol";
import { CircleFocus } from "./CircleFocus";
import { ObstaclePrompt } from "./ObstaclePrompt";
import { RadiusControl } from "./RadiusControl";
import { SetupHint } from "./SetupHint";
import { WatchStatusLine } from "./WatchStatusLine";
import { WatchWarnings } from "./WatchWarnings";

/** Puts the draft's anchor at the first accurate fix, and discards the draft when the panel closes. */
function useDraftLifecycle(): void {
  const { state, setDraft } = useAnchorService();
  const fix = useCurrentFix();

  useEffect(() => {
    if (state.watch || state.draft.anchor || !fix || !isAccuracyWithinLimit(fix)) return;
    setDraft({ ...state.draft, anchor: fix });
  }, [fix, setDraft, state]);

  useEffect(() => () => setDraft({}), [setDraft]);
}

/** When the panel closes, the map follows an anchored boat, and otherwise returns to where it was. */
function useCameraRestoration(): void {
  const map = useMap();
  const { state } = useAnchorService();
  const [{ camera, isFollowing }] = useState(() => ({ ...map.state }));

  useEffect(
    () => () => {
      if (!state.watch) map.showCoordinate(camera.center, camera.zoom);
      if (state.watch || isFollowing) map.startFollowing();
    },
    [camera, isFollowing, map, state],
  );
}

function PanelButtons({ actions }: { actions: AnchorActions }): ReactElement {
  const { stopSoundTest } = useAnchorService();
  const isArmed = useIsArmed();
  const isTestingSound = useAnchorState((state) => state.isTestingSound);
  const hasDragged = useAnchorState((state) => state.watch?.alarm?.cause === "drag");

  const testButton: ButtonProps = isTestingSound
    ? { label: "Stop sound", icon: "stop", tone: "tonal", onPress: stopSoundTest }
    : { label: "Test sound", icon: "volume-high", tone: "tonal", onPress: actions.testSound };
  const disarmButton: ButtonProps = { label: "Disarm", onPress: actions.disarmAlarm };

  if (hasDragged) {
    const resetButton = { label: "Reset anchor here", onPress: actions.moveAnchorToBoat };
    return <ButtonRow buttons={[{ ...disarmButton, tone: "tonal" }, resetButton]} />;
  }
  return (
    <ButtonRow buttons={[testButton, isArmed ? disarmButton : { label: "Arm", onPress: actions.armAlarm }]} />
  );
}

function OpenAnchorPanel(): ReactElement {
  const map = useMap();
  const { state } = useAnchorService();
  const actions = useAnchorActions();
  const isArmed = useIsArmed();
  const anchor = useAnchorState(({ draft, watch }) => draft.anchor ?? watch?.anchor);
  const radiusM = useDisplayedRadiusM();
  const triggeredAt = useAnchorState(({ watch }) => watch?.alarm?.triggeredAt);
  // The camera must not follow the anchor while it is under the user's finger.
  const [dragOrigin, setDragOrigin] = useState<Coordinate | null>(null);

  useDraftLifecycle();
  useCameraRestoration();
  useMapPress({ level: "tool", onLongPress: actions.moveAnchor });

  function continueDrag(coordinate: Coordinate): void {
    setDragOrigin((origin) => origin ?? anchor ?? null);
    actions.previewChanges({ anchor: coordinate });
  }

  function endDrag(): void {
    setDragOrigin(null);
    if (state.draft.anchor) actions.moveAnchor(state.draft.anchor);
  }

  return (
    <>
      {/* Each new alarm frames the boat again. */}
      {anchor && <CircleFocus key={triggeredAt} anchor={dragOrigin ?? anchor} radiusM={radiusM} />}
      {anchor && (
        <DragHandle label="Anchor position" coordinate={anchor} onDrag={continueDrag} onDragEnd={endDrag}>
          <AnchorSymbol />
        </DragHandle>
      )}
      <ToolPanel
        title="Anchor alarm"
        subtitle={<WatchStatusLine variant="label" />}
        onClose={() => map.setActiveTool(null)}
      >
        <RadiusControl anchor={anchor} onChange={actions.setRadius} />
        {!isArmed && <SetupHint onResetAnchor={actions.moveAnchorToBoat} />}
        <PanelButtons actions={actions} />
        <WatchWarnings />
      </ToolPanel>
      {actions.obstacle && <ObstaclePrompt obstacle={actions.obstacle} onDismiss={actions.clearObstacle} />}
    </>
  );
}

export function AnchorPanel(): ReactNode {
  return useIsToolActive(ANCHOR_TOOL) && <OpenAnchorPanel />;
}
