import { MAX_POINTS_PER_RESPONSE, REVIEW_PAGE_SIZE } from "@/api/communitySchemas";
import { HttpError, NetworkError } from "@/api/httpClient";
import { CACHE_LIFETIME_MS } from "@/community/pointCache";
import type { BoundingBox } from "@/geo/boundingBox";

import { HAZARD, MARINA } from "../fakes/communityFixtures";
import { flushPromises } from "../support/flushPromises";
import { createTestCommunity } from "./createTestCommunity";

const BOX: BoundingBox = [-82, 28, -81, 29];
const REFRESH_INTERVAL_MS = 5 * 60_000;

it("caches loaded points with their time", async () => {
  const { community, clock } = await createTestCommunity();
  await community.loadPoints(BOX);
  expect(await community.cache.getPoint(MARINA.id)).toEqual({
    ...MARINA,
    rating: null,
    fetchedAt: clock.now(),
  });
});

it("keeps the cached point and reviews when a load fails", async () => {
  const { community, isOnline } = await createTestCommunity();
  await community.loadPointDetail(MARINA.id);
  isOnline.set(false);

  await expect(community.loadPointDetail(MARINA.id)).rejects.toThrow(NetworkError);
  expect(await community.cache.getReviews(MARINA.id)).toMatchObject({ reviews: [] });
});

/** No process runs meanwhile, so the clock has no timers to step through. */
async function createAgedCache(ageMs: number) {
  const context = await createTestCommunity();
  await context.community.loadPointDetail(MARINA.id);
  await context.phone.killProcess();
  context.clock.advance(ageMs);
  return context;
}

it("shows cached data for 30 days and no longer", async () => {
  const { clock, launchService } = await createAgedCache(CACHE_LIFETIME_MS);
  const { cache } = await launchService();
  expect(await cache.listPoints(BOX)).toHaveLength(1);

  clock.advance(1);
  expect(await cache.listPoints(BOX)).toEqual([]);
  expect(await cache.getReviews(MARINA.id)).toBeNull();
});

it("deletes expired entries at launch", async () => {
  const { phone, launchService } = await createAgedCache(CACHE_LIFETIME_MS + 1);
  await launchService();
  expect(await phone.connection.getAllAsync("SELECT * FROM community_points", [])).toEqual([]);
});

it("keeps a point's cached reviews when the map reloads the point", async () => {
  const { community } = await createTestCommunity();
  await community.loadPointDetail(MARINA.id);
  await community.loadPoints(BOX);
  expect(await community.cache.getReviews(MARINA.id)).not.toBeNull();
});

it("makes no request for a box inside a recently loaded one", async () => {
  const { community, communityApi } = await createTestCommunity();
  await community.loadPoints(BOX);
  const listSpy = jest.spyOn(communityApi, "listPoints");
  await community.loadPoints([-81.5, 28.1, -81.3, 28.3]);
  expect(listSpy).not.toHaveBeenCalled();
});

it("drops a point that the server no longer lists", async () => {
  const { community, communityServer, clock } = await createTestCommunity();
  await community.loadPoints(BOX);
  communityServer.points.delete(MARINA.id);
  clock.advance(REFRESH_INTERVAL_MS);
  await community.loadPoints(BOX);
  expect(await community.cache.listPoints(BOX)).toMatchObject([{ id: HAZARD.id }]);
});

it("keeps a cached point that a capped answer leaves out", async () => {
  const { community, communityServer, clock } = await createTestCommunity();
  await community.loadPoints(BOX);
  communityServer.points.clear();
  for (let index = 0; index < MAX_POINTS_PER_RESPONSE; index++) {
    communityServer.points.set(`p${index}`, { ...MARINA, id: `p${index}` });
  }
  clock.advance(REFRESH_INTERVAL_MS);
  await community.loadPoints(BOX);
  expect(await community.cache.getPoint(HAZARD.id)).not.toBeNull();
});

it("drops a point whose detail answers 404", async () => {
  const { community, communityServer } = await createTestCommunity();
  await community.loadPoints(BOX);
  communityServer.points.delete(MARINA.id);
  await expect(community.loadPointDetail(MARINA.id)).rejects.toMatchObject({ statusCode: 404 });
  expect(await community.cache.getPoint(MARINA.id)).toBeNull();
});

it("appends the next page of reviews", async () => {
  const { community, signIn } = await createTestCommunity();
  for (let index = 0; index <= REVIEW_PAGE_SIZE; index++) {
    await signIn(`user${index}@example.com`);
    await community.submitReview(MARINA, { rating: 3, text: "" });
    await flushPromises();
  }
  await community.loadNextReviewPage(MARINA.id);
  expect((await community.cache.getReviews(MARINA.id))?.reviews).toHaveLength(REVIEW_PAGE_SIZE + 1);
});

it("loads reviews although the session has expired", async () => {
  const { community, communityServer, signIn } = await createTestCommunity();
  await signIn();
  communityServer.revokeAllTokens();
  await community.loadPointDetail(MARINA.id);
  expect(await community.cache.getReviews(MARINA.id)).not.toBeNull();
});

it("limits a requested box to valid longitudes", async () => {
  const { community, communityApi } = await createTestCommunity();
  const listSpy = jest.spyOn(communityApi, "listPoints");
  await community.loadPoints([179, -17, 181, -16]);
  expect(listSpy).toHaveBeenCalledWith([179, -17, 180, -16]);
});

it("keeps a point when a 404 does not name it", async () => {
  const { community, communityApi } = await createTestCommunity();
  await community.loadPoints(BOX);
  jest.spyOn(communityApi, "getPoint").mockRejectedValue(new HttpError(404, "No such route"));
  await expect(community.loadPointDetail(HAZARD.id)).rejects.toThrow(HttpError);
  expect(await community.cache.getPoint(HAZARD.id)).not.toBeNull();
});
