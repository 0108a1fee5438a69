import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { openDatabaseAsync } from "expo-sqlite";
import { createElement } from "react";

import { App } from "@/App";
import { createAnchorAdapters } from "@/platform/alarm/createAnchorAdapters";
import { createCommunityAdapters } from "@/platform/community/createCommunityAdapters";
import { createFileAdapters } from "@/platform/files/createFileAdapters";
import { createLakeAdapters } from "@/platform/lakes/createLakeAdapters";
import { defineLocationTask, expoLocationProvider } from "@/platform/location/expoLocationProvider";
import { loadMapboxRenderer } from "@/platform/map/loadMapboxRenderer";
import { createPhotoAdapters } from "@/platform/photos/createPhotoAdapters";
import { createSystemAdapters } from "@/platform/system/createSystemAdapters";
import { createServiceLoader } from "@/services";
import { runOnce } from "@/system/runOnce";

const mapboxAccessToken = process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN ?? "";
const mapboxAccount = process.env.EXPO_PUBLIC_MAPBOX_ACCOUNT ?? "";
const system = createSystemAdapters(process.env.EXPO_PUBLIC_SERVER_URL ?? "");

const { loadServices, processBatch } = createServiceLoader({
  ...system,
  ...createAnchorAdapters(),
  ...createCommunityAdapters(system),
  ...createFileAdapters(),
  ...createLakeAdapters({ ...system, mapboxAccessToken, mapboxAccount }),
  ...createPhotoAdapters(),
  locationProvider: expoLocationProvider,
  keyValueStore: AsyncStorage,
  openConnection: () => openDatabaseAsync("limpkin.db"),
});
const presentation = { loadMapRenderer: runOnce(() => loadMapboxRenderer(mapboxAccessToken)) };

// The offline manager needs the token too, so it is set before any service starts.
void presentation.loadMapRenderer();
void preventAutoHideAsync();
defineLocationTask(processBatch);
registerRootComponent(() => createElement(App, { loadServices, presentation }));
