import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { DatabaseFailureScreen } from "@/home/components/FailureScreen";
import type { Presentation } from "@/home/presentation";
import { useAppFonts } from "@/ui/hooks/useAppFonts";
import { useLoader } from "@/ui/hooks/useLoader";

import { ServiceProviders } from "./ServiceProviders";
import type { Services } from "./services";

// The pattern includes .ts files for +native-intent.ts.
const routes = require.context("./app", true, /\.tsx?$/);

interface AppProps {
  loadServices: () => Promise<Services>;
  presentation: Presentation;
}

export function App({ loadServices, presentation }: AppProps): ReactNode {
  const areFontsReady = useAppFonts();
  const services = useLoader(loadServices);
  const isReady = areFontsReady && services.status !== "loading";

  useEffect(() => void services.data?.start(), [services.data]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      {services.status === "failed" ? (
        <DatabaseFailureScreen retry={services.retry} />
      ) : (
        <ServiceProviders services={services.data} presentation={presentation}>
          <ExpoRoot context={routes} />
        </ServiceProviders>
      )}
    </GestureHandlerRootView>
  );
}
