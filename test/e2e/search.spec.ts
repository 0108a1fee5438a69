import { searchFor } from "./communitySteps";
import { downloadLake } from "./downloadLake";
import { expect, test } from "./fixtures";

async function openSearch(app) {
  await app.tap("Search lakes and places");
  return app.page.getByRole("dialog", { name: "Search" });
}

test("flies to a chosen town and labels it", async ({ app }) => {
  await app.launch();
  const sheet = await openSearch(app);
  await searchFor(app, "Orlando, FL");
  await sheet.getByRole("button", { name: /Orlando.*Florida, United States/ }).click();

  await expect
    .poll(() => app.evaluate(({ maps }) => maps["detail-map"].getCenter().toArray()))
    .toEqual([expect.closeTo(-81.38), expect.closeTo(28.54)]);
  await expect(app.page.getByTestId("detail-map").getByText("Orlando")).toBeVisible();
});

test("opens a matching lake", async ({ app }) => {
  await app.launch();
  const sheet = await openSearch(app);
  await searchFor(app, "apopka");
  await sheet.getByText("Lake Apopka", { exact: true }).click();
  await expect(app.page.getByRole("dialog", { name: "Lake Apopka" })).toBeVisible();
});

test("acceptance check 12: offline search shows the connection message and downloaded lakes", async ({
  app,
}) => {
  await app.launch();
  await downloadLake(app);
  await app.setOnline(false);
  const sheet = await openSearch(app);

  await searchFor(app, "Orlando");
  await expect(sheet.getByText("Search needs a connection")).toBeVisible();

  // No lake is named Orlando, so a second query shows the matching.
  await searchFor(app, "Toho");
  await expect(sheet.getByText("Search needs a connection")).toBeVisible();
  await expect(sheet.getByText("Matching lakes on this phone")).toBeVisible();
  await expect(sheet.getByText(/Lake Tohopekaliga/)).toHaveText(["Lake Tohopekaliga"]);
});
