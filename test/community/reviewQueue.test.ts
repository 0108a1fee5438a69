import { HttpError, NetworkError } from "@/api/httpClient";

import { HAZARD, MARINA } from "../fakes/communityFixtures";
import { flushPromises } from "../support/flushPromises";
import { createTestCommunity, EMAIL } from "./createTestCommunity";

const REVIEW = { rating: 4, text: "Good ramp" };

async function createSignedInCommunity() {
  const context = await createTestCommunity();
  await context.signIn();

  async function submitReview(point = MARINA, input = REVIEW): Promise<void> {
    await context.community.submitReview(point, input);
    await flushPromises();
  }
  async function setOnline(isOnline: boolean): Promise<void> {
    context.isOnline.set(isOnline);
    await flushPromises();
  }
  async function advanceClock(durationMs: number): Promise<void> {
    context.clock.advance(durationMs);
    await flushPromises();
  }
  const postReview = context.communityApi.postReview;
  const postSpy = jest.spyOn(context.communityApi, "postReview");
  return { ...context, submitReview, setOnline, advanceClock, postReview, postSpy };
}

it("posts a review at once when online, and shows it in the cache", async () => {
  const { community, submitReview } = await createSignedInCommunity();
  await submitReview();

  expect(await community.outbox.listQueuedReviews()).toEqual([]);
  expect(await community.cache.getPoint(MARINA.id)).toMatchObject({ rating: 4 });
  expect(await community.cache.getOwnReview(MARINA.id, EMAIL)).toMatchObject(REVIEW);
});

it("keeps an offline review waiting and posts it on reconnection", async () => {
  const { community, communityApi, submitReview, setOnline } = await createSignedInCommunity();
  await setOnline(false);
  await submitReview();
  expect(await community.outbox.listQueuedReviews()).toMatchObject([{ ...REVIEW, rejection: null }]);

  await setOnline(true);
  expect(await communityApi.listReviews(MARINA.id)).toMatchObject([REVIEW]);
});

it("posts a waiting review at the next launch", async () => {
  const { communityApi, postSpy, submitReview, launchService } = await createSignedInCommunity();
  postSpy.mockRejectedValueOnce(new NetworkError());
  await submitReview();

  await launchService();
  expect(await communityApi.listReviews(MARINA.id)).toMatchObject([REVIEW]);
});

it("posts once when several triggers coincide", async () => {
  const { isOnline, isAppActive, postSpy, submitReview, setOnline } = await createSignedInCommunity();
  await setOnline(false);
  isAppActive.set(false);
  await submitReview();
  postSpy.mockClear();

  isOnline.set(true);
  isAppActive.set(true);
  await flushPromises();
  expect(postSpy).toHaveBeenCalledTimes(1);
});

it("leaves one review when the answer to a post is lost", async () => {
  const { community, communityApi, postReview, postSpy, submitReview, advanceClock } =
    await createSignedInCommunity();
  postSpy.mockImplementationOnce(async (...args) => {
    await postReview(...args);
    throw new NetworkError();
  });
  await submitReview();
  await advanceClock(30_000);

  expect(await communityApi.listReviews(MARINA.id)).toHaveLength(1);
  expect(await community.outbox.listQueuedReviews()).toEqual([]);
});

it("doubles the delay between retries", async () => {
  const { postSpy, submitReview, advanceClock } = await createSignedInCommunity();
  postSpy.mockRejectedValue(new HttpError(429, "Too many requests"));
  await submitReview();
  await advanceClock(30_000);
  await advanceClock(59_999);
  expect(postSpy).toHaveBeenCalledTimes(2);
  await advanceClock(1);
  expect(postSpy).toHaveBeenCalledTimes(3);
});

it("posts an edit that is made while the earlier text is being sent", async () => {
  const { community, communityApi, postReview, postSpy, submitReview } = await createSignedInCommunity();
  postSpy.mockImplementationOnce(async (...args) => {
    await community.submitReview(MARINA, { rating: 1, text: "Edited" });
    return postReview(...args);
  });
  await submitReview();
  expect(await communityApi.listReviews(MARINA.id)).toMatchObject([{ text: "Edited" }]);
});

it("posts a review written while signed out after the first sign-in", async () => {
  const { community, communityApi, signIn } = await createTestCommunity();
  await community.submitReview(MARINA, REVIEW);
  await signIn();
  expect(await communityApi.listReviews(MARINA.id)).toMatchObject([REVIEW]);
});

it("asks for sign-in after a 401, keeps the review and posts it afterwards", async () => {
  const { community, communityApi, communityServer, submitReview, signIn } = await createSignedInCommunity();
  communityServer.revokeAllTokens();
  await submitReview();
  expect(community.account.get()).toMatchObject({ status: "expired", email: EMAIL });

  await signIn();
  expect(await communityApi.listReviews(MARINA.id)).toMatchObject([REVIEW]);
});

it("never sends a waiting review under another account", async () => {
  const { community, communityApi, communityServer, submitReview, signIn } = await createSignedInCommunity();
  communityServer.revokeAllTokens();
  await submitReview();
  await signIn("other@example.com");

  expect(await communityApi.listReviews(MARINA.id)).toEqual([]);
  expect(await community.outbox.listQueuedReviews()).toMatchObject([{ authorEmail: EMAIL }]);
});

it("stops sending when the account changes between two reviews", async () => {
  const context = await createSignedInCommunity();
  await context.setOnline(false);
  await context.submitReview(MARINA);
  await context.submitReview(HAZARD);
  context.postSpy.mockImplementationOnce(async (...args) => {
    await context.community.requestCode("other@example.com");
    await context.community.signIn(
      "other@example.com",
      context.communityServer.getSignInCode("other@example.com"),
    );
    return context.postReview(...args);
  });
  await context.setOnline(true);

  expect(await context.community.outbox.listQueuedReviews()).toMatchObject([{ pointId: HAZARD.id }]);
});

it("marks a rejected review for its author and posts the next one", async () => {
  const { community, communityApi, communityServer, submitReview, setOnline } =
    await createSignedInCommunity();
  await setOnline(false);
  await submitReview(MARINA);
  await submitReview(HAZARD);
  communityServer.points.delete(MARINA.id);
  await setOnline(true);

  expect(await community.outbox.listQueuedReviews()).toMatchObject([
    { ...REVIEW, rejection: "pointRemoved" },
  ]);
  expect(await communityApi.listReviews(HAZARD.id)).toHaveLength(1);
});

it("does not send a rejected review again", async () => {
  const { postSpy, submitReview, launchService } = await createSignedInCommunity();
  postSpy.mockRejectedValue(new HttpError(400, "Invalid input"));
  await submitReview();
  await launchService();
  expect(postSpy).toHaveBeenCalledTimes(1);
});

it("keeps a review that meets a server error waiting, and posts the next one", async () => {
  const { community, postSpy, submitReview, setOnline } = await createSignedInCommunity();
  await setOnline(false);
  await submitReview(MARINA);
  await submitReview(HAZARD);
  postSpy.mockRejectedValueOnce(new HttpError(500, "Internal server error"));
  await setOnline(true);

  expect(await community.outbox.listQueuedReviews()).toMatchObject([{ pointId: MARINA.id, rejection: null }]);
});

it("fills the form with the draft after a relaunch", async () => {
  const { community, launchService } = await createTestCommunity();
  const draft = { rating: 0, text: "Half a sent" };
  await community.outbox.saveDraft(MARINA.id, draft);
  expect(await (await launchService()).getReviewForm(MARINA.id)).toMatchObject({
    input: draft,
    isEdit: false,
  });
});

it("fills the form with the posted review once the draft is submitted", async () => {
  const { community, submitReview } = await createSignedInCommunity();
  await community.outbox.saveDraft(MARINA.id, { rating: 0, text: "Half a sent" });
  await submitReview();
  expect(await community.getReviewForm(MARINA.id)).toEqual({
    pointName: MARINA.name,
    input: REVIEW,
    isEdit: true,
  });
});

it("does not fill the form with another account's waiting review", async () => {
  const { community, submitReview, setOnline } = await createSignedInCommunity();
  await setOnline(false);
  await submitReview();
  await community.signOut();
  expect((await community.getReviewForm(MARINA.id)).input).toEqual({ rating: 0, text: "" });
});

it("retries a review after a 404 that does not name its point", async () => {
  const { communityApi, postSpy, submitReview, advanceClock } = await createSignedInCommunity();
  postSpy.mockRejectedValueOnce(new HttpError(404, "No such route"));
  await submitReview();
  await advanceClock(30_000);
  expect(await communityApi.listReviews(MARINA.id)).toMatchObject([REVIEW]);
});
