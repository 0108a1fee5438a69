import type { ReactElement } from "react";
import { useSnapshot } from "valtio";

import { MapButton } from "@/map/components/MapButton";
import { useMap, useMapState } from "@/map/hooks/useMap";
import { useFailureToast } from "@/ui/hooks/useFailureToast";
import { Icon } from "@/ui/Icon";
import { showToast } from "@/ui/toast";

import { useLocationAccess, usePosition } from "../hooks/useLocation";

export function FollowButton(): ReactElement {
  const map = useMap();
  const position = usePosition();
  const { requestAccess } = useLocationAccess();
  const reportFailure = useFailureToast();
  const hasFix = useSnapshot(position.state).fix !== null;
  const isFollowing = useMapState((state) => state.isFollowing) && hasFix;

  async function startFollowing(): Promise<void> {
    if (!(await requestAccess("position"))) return;
    map.startFollowing();
    if (!position.getCurrentFix()) showToast({ message: "Looking for GPS. It's quickest under open sky." });
  }

  return (
    <MapButton
      label={isFollowing ? "Following your position" : "Follow your position"}
      onPress={() => void reportFailure(startFollowing(), "Couldn't get your position. Try again.")}
    >
      <Icon name={isFollowing ? "near-me" : "crosshairs-gps"} color={isFollowing ? "accent" : "text"} />
    </MapButton>
  );
}
