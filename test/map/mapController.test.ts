import { createMapController } from "@/map/mapController";

import { createMemoryKeyValueStore } from "../../dev/simulator/simulatedDevice";
import { createSimulatedSystem } from "../../dev/simulator/simulatedSystem";

const BOAT = { lat: 28.2, lon: -81.4 };
const CAMERA = { center: { lat: 27, lon: -81 }, zoom: 12, bearingDeg: 30 };

function createDependencies() {
  return { ...createSimulatedSystem(), keyValueStore: createMemoryKeyValueStore() };
}

/** A view that reports each camera that it is given, as a real map does. */
function attachEchoingView({ cameraLink }, role) {
  const setCamera = jest.fn((camera) => cameraLink.reportCamera(role, camera, false));
  cameraLink.attachView(role, { setCamera });
  return setCamera;
}

it("zooms to the first fix on a fresh install", async () => {
  const map = await createMapController(createDependencies());

  map.updateBoatPosition(BOAT);

  expect(map.state.camera).toMatchObject({ center: { lat: expect.closeTo(28.2) }, zoom: 14 });
});

it("stops following after a gesture", async () => {
  const map = await createMapController(createDependencies());

  map.cameraLink.reportCamera("detail", CAMERA, true);
  map.updateBoatPosition(BOAT);

  expect(map.state.camera).toEqual(CAMERA);
});

it("restores the last camera", async () => {
  const dependencies = createDependencies();
  (await createMapController(dependencies)).cameraLink.reportCamera("detail", CAMERA, true);
  dependencies.clock.advance(1000);

  const map = await createMapController(dependencies);

  expect(map.state.camera).toEqual(CAMERA);
});

it("goes on following the boat after a restart", async () => {
  const dependencies = createDependencies();
  (await createMapController(dependencies)).updateBoatPosition(BOAT);
  dependencies.clock.advance(1000);

  const map = await createMapController(dependencies);

  expect(map.state.isFollowing).toBe(true);
});

it("adds two levels for two quick zoom steps", async () => {
  const map = await createMapController(createDependencies());
  const setCamera = jest.fn();
  map.cameraLink.attachView("detail", { setCamera });

  map.zoomBy(1);
  map.zoomBy(1);

  expect(setCamera.mock.lastCall[0].zoom).toBe(map.state.camera.zoom + 2);
});

it.each([
  ["detail", "overview", 9],
  ["overview", "detail", 15],
])(
  "passes a gesture on the %s view to the %s view without feedback",
  async (source, target, expectedZoom) => {
    const map = await createMapController(createDependencies());
    const views = { [source]: attachEchoingView(map, source), [target]: attachEchoingView(map, target) };

    map.cameraLink.reportCamera(source, CAMERA, true);

    expect(views[target].mock.calls).toEqual([[{ ...CAMERA, zoom: expectedZoom }, 0]]);
    expect(views[source]).not.toHaveBeenCalled();
  },
);

describe("presses", () => {
  async function pressWith(levels, activeTool) {
    const map = await createMapController(createDependencies());
    const handledLevels = [];
    for (const level of levels)
      map.pressHandlers.add({ level, onPress: () => handledLevels.push(level) > 0 });
    map.setActiveTool(activeTool);
    await map.pressHandlers.dispatchPress({ coordinate: BOAT }, 14);
    return handledLevels;
  }

  it("go to the topmost level that handles them", async () => {
    expect(await pressWith(["chart", "marker", "line"], null)).toEqual(["marker"]);
  });

  it("open nothing while a tool is active", async () => {
    expect(await pressWith(["chart", "marker"], "measure")).toEqual([]);
  });
});
