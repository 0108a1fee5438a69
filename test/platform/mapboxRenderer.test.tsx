import "../support/setupMapbox";

import { BackgroundLayer, Camera, LineLayer, MapView, RasterSource, ShapeSource } from "@rnmapbox/maps";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { NativeModules, Platform } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { getLevelLayerId, MAP_LEVELS, type MapViewHandle } from "@/map/mapRenderer";
import { loadMapboxRenderer } from "@/platform/map/loadMapboxRenderer";
import { MapboxSource } from "@/platform/map/MapboxSource";
import { MapboxView } from "@/platform/map/MapboxView";

const INITIAL_CAMERA = { center: { lat: 28, lon: -81 }, zoom: 6, bearingDeg: 0 };
const BOAT_CAMERA = { center: { lat: 28.2, lon: -81.4 }, zoom: 14, bearingDeg: 90 };
const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const EMPTY_SOURCE = { type: "geojson", data: { type: "FeatureCollection", features: [] } } as const;

beforeEach(() => jest.clearAllMocks());

function renderMap(overrides = {}) {
  const props = {
    ref: createRef<MapViewHandle>(),
    testID: "map",
    mapStyle: "mapbox://styles/mapbox/outdoors-v12",
    initialCamera: INITIAL_CAMERA,
    minZoom: 4,
    maxZoom: 19,
    attributionOffset: 100,
    onCameraChange: jest.fn(),
    onPress: jest.fn(),
    onLongPress: jest.fn(),
    children: null,
    ...overrides,
  };
  const createElement = (changes) => (
    <SafeAreaInsetsContext value={INSETS}>
      <MapboxView {...props} {...changes} />
    </SafeAreaInsetsContext>
  );
  render(createElement({}));
  return { ...props, update: (changes) => screen.rerender(createElement(changes)) };
}

/** MapView mounts the native map and its children on its first layout. */
function layOutMap(): void {
  fireEvent(screen.getByTestId("map"), "layout", { nativeEvent: { layout: { width: 390, height: 844 } } });
}

function getNativeMapProps() {
  return screen.getByTestId("map").props;
}

describe("loadMapboxRenderer", () => {
  it("gives no renderer without a token", async () => {
    expect(await loadMapboxRenderer("")).toBeNull();
  });

  it("sets the token before it gives a renderer", async () => {
    await loadMapboxRenderer("pk.token");
    expect(NativeModules.RNMBXModule.setAccessToken).toHaveBeenCalledWith("pk.token");
  });
});

describe("MapboxView", () => {
  it.each(["mapbox://styles/mapbox/outdoors-v12", '{"version":8}'])("loads the style %s", (mapStyle) => {
    renderMap({ mapStyle });
    layOutMap();
    expect(getNativeMapProps().styleURL).toBe(mapStyle);
  });

  it("adds one layer for each level, bottom first", () => {
    renderMap();
    layOutMap();
    const layerIds = screen.UNSAFE_getAllByType(BackgroundLayer).map((layer) => layer.props.id);
    expect(layerIds).toEqual(MAP_LEVELS.map(getLevelLayerId));
  });

  it("puts the logo at the same height on both platforms", () => {
    renderMap();
    layOutMap();
    expect(getNativeMapProps().logoPosition.bottom + (Platform.OS === "ios" ? INSETS.bottom : 0)).toBe(100);
  });

  it("opens at a camera that was set before its first layout", () => {
    const { ref } = renderMap();
    act(() => ref.current.setCamera(BOAT_CAMERA, 500));
    layOutMap();
    expect(screen.UNSAFE_getByType(Camera.type).props.defaultSettings).toEqual({
      centerCoordinate: [-81.4, 28.2],
      zoomLevel: 14,
      heading: 90,
    });
  });

  it("reports a camera change to the latest listener", () => {
    const { update } = renderMap();
    layOutMap();
    const onCameraChange = jest.fn();
    update({ onCameraChange });
    const payload = {
      properties: { center: [-81.4, 28.2], zoom: 14, heading: 90 },
      gestures: { isGestureActive: true },
    };
    getNativeMapProps().onCameraChanged({ nativeEvent: { payload: JSON.stringify(payload) } });
    expect(onCameraChange).toHaveBeenCalledWith(BOAT_CAMERA, true);
  });

  it("does not subscribe to the native events again on each render", () => {
    const { update } = renderMap();
    layOutMap();
    const listener = screen.UNSAFE_getByType(MapView).props.onCameraChanged;
    update({ onCameraChange: jest.fn() });
    expect(screen.UNSAFE_getByType(MapView).props.onCameraChanged).toBe(listener);
  });

  it("queries the square around a tap as top, left, bottom, right", async () => {
    const query = jest.spyOn(MapView.prototype, "queryRenderedFeaturesInRect").mockResolvedValue(undefined);
    const { onPress } = renderMap();
    layOutMap();
    const payload = {
      geometry: { coordinates: [-81.4, 28.2] },
      properties: { screenPointX: 100, screenPointY: 300 },
    };
    getNativeMapProps().onPress({ nativeEvent: { payload } });
    await onPress.mock.lastCall[0].queryFeatures(["markers"]);
    expect(query).toHaveBeenCalledWith([288, 88, 312, 112], [], ["markers"]);
  });
});

describe("MapboxSource", () => {
  function renderLineLayer(layer: object) {
    render(
      <MapboxSource
        id="track"
        level="line"
        source={EMPTY_SOURCE}
        layers={[{ id: "track-line", type: "line", ...layer }]}
      />,
    );
    return screen.UNSAFE_getByType(LineLayer).props;
  }

  it("merges layout and paint into one camel-case style", () => {
    const { style } = renderLineLayer({ layout: { "line-cap": "round" }, paint: { "line-gap-width": 2 } });
    expect(style).toEqual({ lineCap: "round", lineGapWidth: 2 });
  });

  it.each([
    [undefined, "line"],
    ["tool", "tool"],
  ])("inserts a layer with the level %s under the level %s", (level, expectedLevel) => {
    expect(renderLineLayer({ level }).belowLayerID).toBe(getLevelLayerId(expectedLevel));
  });

  it("gives a layer without zoom limits the whole range", () => {
    expect(renderLineLayer({})).toMatchObject({ minZoomLevel: 0, maxZoomLevel: 24 });
  });

  it("passes cluster options on", () => {
    render(
      <MapboxSource
        id="markers"
        level="marker"
        source={{ ...EMPTY_SOURCE, cluster: { radius: 44, maxZoom: 13 } }}
        layers={[]}
      />,
    );
    expect(screen.UNSAFE_getByType(ShapeSource).props).toMatchObject({
      cluster: true,
      clusterRadius: 44,
      clusterMaxZoomLevel: 13,
    });
  });

  it.each([
    ["mapbox://acme.lake", { url: "mapbox://acme.lake" }],
    ["https://example.org/{z}/{x}/{y}", { tileUrlTemplates: ["https://example.org/{z}/{x}/{y}"] }],
  ])("mounts the raster source %s", (url, expectedProps) => {
    const source = { type: "raster", url, tileSize: 256, maxZoom: 14, bounds: [-82, 27, -81, 28] } as const;
    render(<MapboxSource id="chart" level="chart" source={source} layers={[]} />);
    expect(screen.UNSAFE_getByType(RasterSource).props).toMatchObject({
      ...expectedProps,
      tileSize: 256,
      maxZoomLevel: 14,
      sourceBounds: [-82, 27, -81, 28],
    });
  });
});
