import { type ReactElement, useEffect, useImperativeHandle, useMemo } from "react";
import { Image, StyleSheet } from "react-native";

import type { ViewfinderProps } from "@/photos/photoCapture";

import { drawSamplePhoto } from "./drawSamplePhoto";

export function PreviewViewfinder({ ref, facing, onReady }: ViewfinderProps): ReactElement {
  const uri = useMemo(() => drawSamplePhoto(facing === "back" ? 0 : 1), [facing]);
  useImperativeHandle(ref, () => ({ takePhoto: async () => ({ content: uri, extension: "jpg" }) }));
  useEffect(onReady, [onReady]);

  return <Image source={{ uri }} style={StyleSheet.absoluteFill} />;
}
