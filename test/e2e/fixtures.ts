import { test as baseTest, expect } from "@playwright/test";

import { INITIAL_BOAT } from "../../dev/simulator/simulatedBoat";

const START_TIME = Date.parse("2027-01-09T06:42:00-05:00");

/** Driver and software-rendering messages that say nothing about the app. */
const IGNORED_MESSAGES = /GL Driver Message|WebGL|Failed to load resource/;

function createAppDriver(page) {
  /** Runs `callback(preview, argument)` in the page. `preview` also has the loaded `services`. */
  async function evaluate(callback, argument?) {
    const preview = await page.evaluateHandle(async () => ({
      ...window.preview,
      services: await window.preview.loadServices(),
    }));
    const run = await page.evaluateHandle(`(${callback})`);
    return page.evaluate(([run, preview, argument]) => run(preview, argument), [run, preview, argument]);
  }

  async function waitUntilLaunched() {
    await page.getByRole("toolbar", { includeHidden: true }).waitFor({ state: "attached", timeout: 120_000 });
    await evaluate(({ services }) => services.start());
  }

  /** Resolves once every map has been still and fully loaded for half a second. */
  async function waitUntilMapIsDrawn() {
    await page.evaluate(async () => {
      for (let idleCount = 0; idleCount < 5;) {
        await new Promise((resolve) => setTimeout(resolve, 100));
        const isIdle = Object.values(window.preview.maps).every((map) => map.loaded() && !map.isMoving());
        idleCount = isIdle ? idleCount + 1 : 0;
      }
    });
  }

  async function restartWith(callback) {
    const loaded = page.waitForEvent("load");
    await evaluate(callback);
    await loaded;
    await waitUntilLaunched();
  }

  function getScreenPoint(coordinate, testId = "detail-map") {
    return evaluate(
      ({ maps }, [{ lat, lon }, testId]) => {
        const { x, y } = maps[testId].project([lon, lat]);
        const { left, top } = maps[testId].getContainer().getBoundingClientRect();
        return { x: left + x, y: top + y };
      },
      [coordinate, testId],
    );
  }

  /** `storedValues` presets the simulator's persisted values, such as `permissions` or `platform`. */
  async function open(storedValues = {}, path = "/") {
    await page.addInitScript(
      (values) => {
        for (const [name, value] of Object.entries(values)) {
          if (localStorage.getItem(`simulator.${name}`) === null) {
            localStorage.setItem(`simulator.${name}`, JSON.stringify(value));
          }
        }
      },
      { timeScale: 0, time: START_TIME, boat: INITIAL_BOAT, ...storedValues },
    );
    await page.goto(path);
  }

  const getButton = (name) => page.getByRole("button", { name, exact: typeof name === "string" });

  return {
    page,
    evaluate,
    open,
    getButton,
    getScreenPoint,
    waitUntilMapIsDrawn,
    /** Opens a fresh install with location allowed and simulated time paused. */
    async launch(storedValues?, path?) {
      await open(storedValues, path);
      await waitUntilLaunched();
    },
    tap: (name) => getButton(name).last().click(),
    async openMenuItem(title) {
      await getButton("Menu").click();
      await page.getByRole("dialog", { name: "Menu" }).getByText(title, { exact: true }).click();
    },
    runFor: (durationS) => evaluate(({ simulator }, durationS) => simulator.runFor(durationS), durationS),
    /** Like `runFor` with the screen locked, which is quicker because the camera does not follow each fix. */
    runInPocket: (durationS) =>
      evaluate(async ({ simulator }, durationS) => {
        simulator.foreground.set("lockScreen");
        await simulator.runFor(durationS);
        await simulator.location.flushBatch();
        simulator.foreground.set("app");
      }, durationS),
    updateBoat: (changes) => evaluate(({ simulator }, changes) => simulator.updateBoat(changes), changes),
    setOnline: (isOnline) =>
      evaluate(({ simulator }, isOnline) => simulator.system.isOnline.set(isOnline), isOnline),
    setForeground: (value) => evaluate(({ simulator }, value) => simulator.foreground.set(value), value),
    killProcess: () => restartWith(({ simulator }) => simulator.killProcess()),
    relaunch: () => restartWith(({ simulator }) => simulator.relaunch()),
    async showCoordinate(coordinate, zoom) {
      await waitUntilMapIsDrawn();
      await evaluate(({ services }, values) => services.map.showCoordinate(...values), [coordinate, zoom]);
      await waitUntilMapIsDrawn();
    },
    async pressMap(coordinate, { isLong = false, testId = "detail-map" } = {}) {
      await waitUntilMapIsDrawn();
      const { x, y } = await getScreenPoint(coordinate, testId);
      await page.mouse.click(x, y, { delay: isLong ? 900 : 0 });
    },
  };
}

/** Provides `app`, and fails a test during which the console shows a warning or an error. */
export const test = baseTest.extend({
  expectedConsoleMessages: [null, { option: true }],
  app: async ({ page, expectedConsoleMessages }, provide) => {
    const messages = [];
    page.on("pageerror", (error) => messages.push(error.stack ?? error.message));
    page.on("console", (message) => {
      if (["warning", "error"].includes(message.type())) messages.push(message.text());
    });
    await provide(createAppDriver(page));
    expect(
      messages.filter((text) => !IGNORED_MESSAGES.test(text) && !expectedConsoleMessages?.test(text)),
    ).toEqual([]);
  },
});

export { expect };
