import { memo, type ReactElement } from "react";

import { useMapRenderer } from "../hooks/useMap";
import type { MapAnnotationProps, MapImagesProps, MapSourceProps } from "../mapRenderer";

/** Keep `source` and `layers` stable: each new `source` is serialized and sent to the native map. */
export const MapSource = memo(function MapSource(props: MapSourceProps): ReactElement {
  const renderer = useMapRenderer();
  return <renderer.MapSource key={props.id} {...props} />;
});

export const MapImages = memo(function MapImages(props: MapImagesProps): ReactElement {
  const renderer = useMapRenderer();
  return <renderer.MapImages {...props} />;
});

export function MapAnnotation(props: MapAnnotationProps): ReactElement {
  const renderer = useMapRenderer();
  return <renderer.MapAnnotation {...props} />;
}
