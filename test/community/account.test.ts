import { NetworkError } from "@/api/httpClient";

import { MARINA } from "../fakes/communityFixtures";
import { flushPromises } from "../support/flushPromises";
import { createTestCommunity, EMAIL } from "./createTestCommunity";

const REVIEW = { rating: 4, text: "Good ramp" };

it("does not read the secure store in a headless launch", async () => {
  const { phone, sessionStore } = await createTestCommunity();
  const readSpy = jest.spyOn(sessionStore, "readSession");
  await phone.launchHeadless();
  await flushPromises();
  expect(readSpy).not.toHaveBeenCalled();
});

it("restores the session and its name at the next launch", async () => {
  const { community, signIn, launchService } = await createTestCommunity();
  await signIn();
  await community.updateUserName("Toho Tom");
  expect((await launchService()).account.get()).toEqual({
    status: "signedIn",
    email: EMAIL,
    userName: "Toho Tom",
  });
});

it("restores a session that the server has refused as expired", async () => {
  const { community, communityServer, signIn, launchService } = await createTestCommunity();
  await signIn();
  communityServer.revokeAllTokens();
  await community.loadPointDetail(MARINA.id);
  expect((await launchService()).account.get().status).toBe("expired");
});

it("starts signed out when the stored session is unreadable", async () => {
  const { sessionStore, launchService } = await createTestCommunity();
  await sessionStore.writeSession("{");
  expect((await launchService()).account.get().status).toBe("signedOut");
});

it("revokes the token on sign-out", async () => {
  const { community, communityApi, sessionStore, signIn } = await createTestCommunity();
  await signIn();
  const { token } = JSON.parse((await sessionStore.readSession()) ?? "");
  await community.signOut();
  await expect(communityApi.getOwnReview(token, MARINA.id)).rejects.toMatchObject({ statusCode: 401 });
});

it("signs out while offline", async () => {
  const { community, isOnline, sessionStore, signIn } = await createTestCommunity();
  await signIn();
  isOnline.set(false);
  await community.signOut();
  expect([community.account.get().status, await sessionStore.readSession()]).toEqual(["signedOut", null]);
});

it("removes the user's review from the cache when it is deleted", async () => {
  const { community, signIn } = await createTestCommunity();
  await signIn();
  await community.submitReview(MARINA, REVIEW);
  await flushPromises();
  await community.deleteOwnReview(MARINA.id);

  expect(await community.cache.getOwnReview(MARINA.id, EMAIL)).toBeNull();
  expect(await community.cache.getReviews(MARINA.id)).toMatchObject({ reviews: [] });
});

it("deletes the account's waiting reviews with the account", async () => {
  const { community, communityApi, signIn } = await createTestCommunity();
  await signIn();
  jest.spyOn(communityApi, "postReview").mockRejectedValue(new NetworkError());
  await community.submitReview(MARINA, REVIEW);
  await community.deleteAccount();

  expect(community.account.get().status).toBe("signedOut");
  expect(await community.outbox.listQueuedReviews()).toEqual([]);
});

it("stays signed in when the account deletion does not reach the server", async () => {
  const { community, isOnline, signIn } = await createTestCommunity();
  await signIn();
  isOnline.set(false);
  await expect(community.deleteAccount()).rejects.toThrow(NetworkError);
  expect(community.account.get().status).toBe("signedIn");
});
