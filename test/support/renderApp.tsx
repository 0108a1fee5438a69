import { act, renderRouter } from "expo-router/testing-library";
import { useEffect } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { ServiceProviders } from "@/ServiceProviders";

const NullComponent = () => null;

/** A map that draws nothing. `sentSources` lists the id of each source that was mounted or sent again. */
export function createFakeMapRenderer() {
  const sentSources = [];
  return {
    sentSources,
    MapView: ({ testID, children }) => <View testID={testID}>{children}</View>,
    MapSource: function MapSource({ id, source }) {
      useEffect(() => void sentSources.push(id), [id, source]);
      return null;
    },
    MapImages: NullComponent,
    MapAnnotation: ({ children }) => children,
    setTelemetryEnabled: jest.fn(),
  };
}

/** Runs pending promises and timers, and the renders that they cause. */
export async function settleApp() {
  for (let round = 0; round < 5; round++) await act(() => jest.advanceTimersByTimeAsync(100));
}

/** Renders the real routes at `initialUrl`. It turns on Jest's fake timers. */
export async function renderApp(services, { initialUrl = "/", renderer = createFakeMapRenderer() } = {}) {
  const presentation = { loadMapRenderer: async () => renderer };
  services.map.setSize({ width: 390, height: 844 });
  renderRouter("src/app", {
    initialUrl,
    wrapper: ({ children }) => (
      <GestureHandlerRootView>
        <ServiceProviders services={services} presentation={presentation}>
          {children}
        </ServiceProviders>
      </GestureHandlerRootView>
    ),
  });
  await settleApp();
}
