import { randomUUID } from "node:crypto";

import { findSignInCode, INBOX_PATH } from "../../dev/server/inboxMessage";
import { expect } from "./fixtures";

/** All tests share one server, so each needs an account of its own. */
export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export async function fetchFromServer(app, path) {
  const serverUrl = await app.evaluate(({ simulator }) => simulator.system.serverUrl);
  return (await app.page.request.get(serverUrl + path)).json();
}

export async function enableCommunityLayer(app) {
  await app.evaluate(({ services }) => services.settings.updateSettings({ communityLayer: true }));
}

/** Taps a sample point on the map, once the layer has drawn it. */
export async function openPoint(app, pointId) {
  const point = await fetchFromServer(app, `/points/${pointId}`);
  await app.showCoordinate(point, 13);
  await expect
    .poll(() => app.evaluate(({ services }, pointId) => services.community.cache.getPoint(pointId), pointId))
    .not.toBeNull();
  await app.pressMap(point);
  const sheet = app.page.getByRole("dialog", { name: point.name });
  await expect(sheet).toBeVisible();
  return sheet;
}

export async function fillReview(app, text) {
  await app.tap("Write review");
  await app.page.getByRole("radio", { name: "4 stars" }).click();
  await app.page.getByRole("textbox", { name: "Your review" }).fill(text);
}

export async function requestCode(app, email) {
  await app.page.getByRole("textbox", { name: "Email" }).fill(email);
  await app.tap("Send code");
  await app.page.getByRole("textbox", { name: "6-digit code" }).waitFor();
  return findSignInCode(await fetchFromServer(app, INBOX_PATH), email);
}

/** Completes the open sign-in sheet with the code that the server mails. */
export async function signIn(app, email) {
  const code = await requestCode(app, email);
  const codeField = app.page.getByRole("textbox", { name: "6-digit code" });
  await codeField.fill(code);
  await expect(codeField).toBeHidden();
}

export async function searchFor(app, text) {
  await app.page.getByRole("textbox", { name: "Lake, county or town" }).fill(text);
  // Simulated time is paused, and the debounce waits on it.
  await app.runFor(1);
}
