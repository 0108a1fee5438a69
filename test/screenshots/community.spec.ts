import { enableCommunityLayer, fillReview, openPoint, requestCode, searchFor } from "../e2e/communitySteps";
import { downloadLake } from "../e2e/downloadLake";
import { expect, test } from "../e2e/fixtures";
import { saveScreenshot } from "./saveScreenshot";

test("search", async ({ app }) => {
  await app.launch();
  await downloadLake(app);
  await app.tap("Search lakes and places");
  await searchFor(app, "Kissi");
  await expect(app.page.getByText("Kissimmee", { exact: true })).toBeVisible();
  await saveScreenshot(app, "search");

  await app.setOnline(false);
  await searchFor(app, "Toho");
  await saveScreenshot(app, "search-offline");
});

test("community", async ({ app }) => {
  await app.launch();
  await downloadLake(app);
  await enableCommunityLayer(app);
  const sheet = await openPoint(app, "sample-marina");
  await expect(sheet.getByText("5 reviews")).toBeVisible();
  await saveScreenshot(app, "community-point");

  await fillReview(app, "Easy ramp, and the shiners lasted all morning.");
  await saveScreenshot(app, "community-review");

  await app.tap("Post");
  await requestCode(app, "angler@example.com");
  await saveScreenshot(app, "community-sign-in");
});
