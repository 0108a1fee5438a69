import { randomUUID } from "node:crypto";

import {
  createEmail,
  enableCommunityLayer,
  fetchFromServer,
  fillReview,
  openPoint,
  requestCode,
  signIn,
} from "./communitySteps";
import { expect, test } from "./fixtures";

const POINT_ID = "sample-fish-camp";

async function launchAtPoint(app, pointId = POINT_ID) {
  await app.launch();
  await enableCommunityLayer(app);
  return openPoint(app, pointId);
}

async function listServerReviews(app, text) {
  return (await fetchFromServer(app, `/points/${POINT_ID}/reviews`)).filter((review) => review.text === text);
}

async function postFirstReview(app, text, email = createEmail()) {
  await fillReview(app, text);
  await app.tap("Post");
  await signIn(app, email);
  await expect.poll(() => listServerReviews(app, text)).toHaveLength(1);
}

test("posts a review written offline exactly once, after a relaunch and sign-in", async ({ app }) => {
  test.slow();
  const text = `Offline review ${randomUUID()}`;
  const sheet = await launchAtPoint(app);
  await expect(sheet.getByText("Sample reviewer 1")).toBeVisible();
  await app.setOnline(false);
  await fillReview(app, text);
  await app.tap("Post");
  await expect(sheet.getByText(/Waiting to send/)).toBeVisible();

  await app.tap("Close");
  await app.relaunch();
  await app.setOnline(true);
  await app.tap("Sign in to post your review");
  await signIn(app, createEmail());
  await expect(app.page.getByText("Your review of Sample Fish Camp is posted")).toBeVisible();

  await app.relaunch();
  await expect((await openPoint(app, POINT_ID)).getByText(text)).toHaveCount(1);
  expect(await listServerReviews(app, text)).toMatchObject([{ rating: 4 }]);
});

test("shows cached reviews offline, with their age", async ({ app }) => {
  const sheet = await launchAtPoint(app, "sample-hazard");
  await expect(sheet.getByText("Still there, and not marked.")).toBeVisible();
  await app.tap("Close");
  await app.setOnline(false);
  await app.evaluate(({ simulator }) => simulator.system.clock.advance(3 * 3_600_000));

  await openPoint(app, "sample-hazard");
  await expect(sheet.getByText(/old dock pilings/)).toBeVisible();
  await expect(sheet.getByText("Still there, and not marked.")).toBeVisible();
  await expect(sheet.getByText("Updated 3 hours ago")).toBeVisible();
});

test("keeps the draft when the sheet is closed", async ({ app }) => {
  await launchAtPoint(app);
  await fillReview(app, "Half a sent");
  await app.tap("Close");
  await app.tap("Write review");

  await expect(app.page.getByRole("textbox", { name: "Your review" })).toHaveValue("Half a sent");
  await expect(app.page.getByRole("radio", { name: "4 stars" })).toBeChecked();
});

test("refuses a review that is too long", async ({ app }) => {
  await launchAtPoint(app);
  await fillReview(app, "x".repeat(2003));
  await app.tap("Post");
  await expect(app.page.getByText("3 characters too long")).toBeVisible();
  expect(await app.evaluate(({ services }) => services.community.outbox.listQueuedReviews())).toEqual([]);
});

test("explains an incorrect code and accepts the correct one", async ({ app }) => {
  await app.launch();
  await app.openMenuItem("Settings");
  await app.tap(/^Sign in/);
  const code = await requestCode(app, createEmail());
  const codeField = app.page.getByRole("textbox", { name: "6-digit code" });

  await codeField.fill(code === "000000" ? "000001" : "000000");
  await expect(app.page.getByText(/That code is wrong/)).toBeVisible();
  await codeField.fill(code);
  await expect(app.getButton(/^Angler \d{4}/)).toBeVisible();
});

test("asks for sign-in again after a 401, then posts the edit", async ({ app }) => {
  const [email, editedText] = [createEmail(), `Edited review ${randomUUID()}`];
  await launchAtPoint(app);
  await postFirstReview(app, `First review ${randomUUID()}`, email);
  await app.tap("Edit review");
  await app.evaluate(async ({ adapters }) =>
    adapters.communityApi.signOut(JSON.parse(await adapters.sessionStore.readSession()).token),
  );
  await app.page.getByRole("textbox", { name: "Your review" }).fill(editedText);
  await app.tap("Post");

  await app.tap(/Sign in to post it/);
  await signIn(app, email);
  await expect.poll(() => listServerReviews(app, editedText)).toHaveLength(1);
});

test("renames the account, then deletes it with its review", async ({ app }) => {
  const text = `Review ${randomUUID()}`;
  await launchAtPoint(app);
  await postFirstReview(app, text);
  await app.tap("Close");
  await app.openMenuItem("Settings");
  await app.tap(/^Angler \d{4}/);

  await app.page.getByRole("textbox", { name: "Public name" }).fill("Toho Tester");
  await app.tap("Save name");
  await expect.poll(() => listServerReviews(app, text)).toMatchObject([{ userName: "Toho Tester" }]);

  await app.tap("Delete account");
  await app.tap("Delete");
  await expect(app.page.getByText("You're signed out")).toBeVisible();
  expect(await listServerReviews(app, text)).toEqual([]);
});
