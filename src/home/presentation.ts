import type { Stack } from "expo-router";
import type { ComponentProps, ComponentType, ReactNode } from "react";

import type { MapRenderer } from "@/map/mapRenderer";
import { createServiceContext } from "@/ui/createServiceContext";

export type ScreenOptions = Exclude<
  ComponentProps<typeof Stack>["screenOptions"],
  undefined | ((...args: never[]) => unknown)
>;

/** The components that an entry point supplies, as it supplies the adapters. */
export interface Presentation {
  /** Resolves to null when the build has no Mapbox token. */
  loadMapRenderer(): Promise<MapRenderer | null>;
  /** For a host that has no native sheets or system bars of its own. */
  frames?: {
    sheetOptions: ScreenOptions;
    SheetFrame: ComponentType<{ children: ReactNode }>;
    RootFrame: ComponentType<{ children: ReactNode }>;
  };
}

export const [PresentationContext, usePresentation] =
  createServiceContext<Presentation>("PresentationContext");
