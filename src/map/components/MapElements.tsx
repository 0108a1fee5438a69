import { memo, type ReactElement, useMemo, useState } from "react";

import { useObservableValue, useSystem } from "@/ui/hooks/useSystem";

import { useMapRenderer } from "../hooks/useMap";
import type { MapAnnotationProps, MapImagesProps, MapSourceProps } from "../mapRenderer";

/** Keep `source` and `layers` stable: each new `source` is serialized and sent to the native map. */
export const MapSource = memo(function MapSource(props: MapSourceProps): ReactElement {
  const renderer = useMapRenderer();
  const isAppActive = useObservableValue(useSystem().isAppActive);
  // Nothing is sent while the phone is in a pocket; the map catches up when the app is visible again.
  const [visibleProps, setVisibleProps] = useState(props);
  if (isAppActive && visibleProps !== props) setVisibleProps(props);

  return useMemo(
    () => <renderer.MapSource key={visibleProps.id} {...visibleProps} />,
    [renderer, visibleProps],
  );
});

export const MapImages = memo(function MapImages(props: MapImagesProps): ReactElement {
  const renderer = useMapRenderer();
  return <renderer.MapImages {...props} />;
});

export function MapAnnotation(props: MapAnnotationProps): ReactElement {
  const renderer = useMapRenderer();
  return <renderer.MapAnnotation {...props} />;
}
