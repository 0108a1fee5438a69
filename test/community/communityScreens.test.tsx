import { act, fireEvent, screen } from "expo-router/testing-library";

import { REVIEW_PAGE_SIZE } from "@/api/communitySchemas";
import { HttpError } from "@/api/httpClient";

import { MARINA } from "../fakes/communityFixtures";
import { renderApp, settleApp } from "../support/renderApp";
import { createTestCommunity } from "./createTestCommunity";

const POINT_URL = `/community/${MARINA.id}`;

afterEach(() => jest.useRealTimers());

async function pressButton(name: string): Promise<void> {
  fireEvent.press(screen.getByRole("button", { name }));
  await settleApp();
}

it("leads from the map to a rejected review and its text", async () => {
  const { services, community, communityServer, signIn } = await createTestCommunity();
  await signIn();
  await renderApp(services);
  communityServer.points.clear();
  await act(() => community.submitReview(MARINA, { rating: 4, text: "Good ramp" }));
  await settleApp();

  await pressButton("Review not posted");
  expect(screen.getByText("Not posted. This spot is no longer listed.")).toBeOnTheScreen();
  expect(screen.getByText("Good ramp")).toBeOnTheScreen();
});

it("shows older reviews on request", async () => {
  const { services, community, signIn } = await createTestCommunity();
  for (let index = 0; index <= REVIEW_PAGE_SIZE; index++) {
    await signIn(`user${index}@example.com`);
    await community.submitReview(MARINA, { rating: 3, text: `Review ${index}` });
    await community.sendQueuedReviews();
  }
  await renderApp(services, { initialUrl: POINT_URL });
  expect(screen.queryByText("Review 0")).toBeNull();

  await pressButton("More reviews");
  expect(screen.getByText("Review 0")).toBeOnTheScreen();
  expect(screen.queryByText("More reviews")).toBeNull();
});

it("loads a point on retry after a server error", async () => {
  const { services, communityApi } = await createTestCommunity();
  jest.spyOn(communityApi, "getPoint").mockRejectedValueOnce(new HttpError(500, "Internal server error"));
  await renderApp(services, { initialUrl: POINT_URL });

  await pressButton("Try again");
  expect(screen.getByText(MARINA.summary)).toBeOnTheScreen();
});

it("says so when a point has been removed", async () => {
  const { services } = await createTestCommunity();
  await renderApp(services, { initialUrl: "/community/removed" });
  expect(screen.getByText("This spot is no longer listed")).toBeOnTheScreen();
});

it("explains the rate limit on sign-in codes", async () => {
  const { services, communityApi } = await createTestCommunity();
  jest.spyOn(communityApi, "requestCode").mockRejectedValue(new HttpError(429, "Too many requests"));
  await renderApp(services, { initialUrl: "/sign-in" });
  fireEvent.changeText(screen.getByLabelText("Email"), "angler@example.com");

  await pressButton("Send code");
  expect(screen.getByText(/too many tries/)).toBeOnTheScreen();
});

it("retries the map's points 30 s after a failed load", async () => {
  const { services, community, communityApi, clock } = await createTestCommunity();
  const listSpy = jest.spyOn(communityApi, "listPoints").mockRejectedValue(new HttpError(503, "Unavailable"));
  await services.settings.updateSettings({ communityLayer: true });
  await renderApp(services);
  await act(async () => services.map.cameraLink.setCamera({ center: MARINA, zoom: 13, bearingDeg: 0 }, 0));
  await settleApp();
  expect(screen.getByText(/Couldn't update community spots/)).toBeOnTheScreen();

  listSpy.mockRestore();
  await act(async () => clock.advance(30_000));
  await settleApp();
  expect(await community.cache.getPoint(MARINA.id)).not.toBeNull();
});
