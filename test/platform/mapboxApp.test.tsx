import "../support/setupMapbox";

import { ShapeSource } from "@rnmapbox/maps";
import { fireEvent, screen } from "@testing-library/react-native";

import { loadMapboxRenderer } from "@/platform/map/loadMapboxRenderer";

import { launchTestApp } from "../support/launchTestApp";
import { renderApp, settleApp } from "../support/renderApp";

it("mounts the map screen's layers on the Mapbox components", async () => {
  const services = await launchTestApp();
  await renderApp(services, { renderer: await loadMapboxRenderer("pk.token") });
  fireEvent(screen.getByTestId("detail-map"), "layout", {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
  await settleApp();

  const sourceIds = screen.UNSAFE_getAllByType(ShapeSource).map((source) => source.props.id);
  expect(sourceIds).toEqual(expect.arrayContaining(["grid", "markers", "position"]));
});
