import { MAX_POINTS_PER_RESPONSE, MAX_REVIEW_LENGTH, REVIEW_PAGE_SIZE } from "@/api/communitySchemas";
import { createHttpClient, NetworkError } from "@/api/httpClient";
import { type CommunityApi, createHttpCommunityApi } from "@/community/communityApi";
import type { BoundingBox } from "@/geo/boundingBox";
import { systemClock } from "@/system/clock";
import type { WritableValue } from "@/system/observableValue";

import { findSignInCode } from "../../dev/server/inboxMessage";
import type { SimulatedClock } from "../../dev/simulator/simulatedClock";
import { createSimulatedSystem } from "../../dev/simulator/simulatedSystem";
import { upsertPoints } from "../../server/points/pointImport";
import { createFakeCommunityServer, type PointFixture } from "../fakes/fakeCommunityServer";
import { MARINA } from "../fakes/communityFixtures";
import { setUpTestServers } from "../support/testServer";

const EMAIL = "angler@example.com";
const BOX: BoundingBox = [-82, 28, -81, 29];
const REVIEW = { rating: 4, text: "Good ramp" };

interface Subject {
  api: CommunityApi;
  serverClock: SimulatedClock;
  isOnline: WritableValue<boolean>;
  addPoints(points: PointFixture[]): Promise<void>;
  getSignInCode(email: string): string;
}

const startServer = setUpTestServers();

async function createFakeSubject(): Promise<Subject> {
  const { clock, isOnline } = createSimulatedSystem();
  const { api, points, getSignInCode } = createFakeCommunityServer({ clock, isOnline });
  return {
    api,
    serverClock: clock,
    isOnline,
    getSignInCode,
    addPoints: async (newPoints) => newPoints.forEach((point) => points.set(point.id, point)),
  };
}

async function createHttpSubject(): Promise<Subject> {
  const { server, database, clock, inbox } = await startServer();
  const serverUrl = await server.listen({ port: 0, host: "127.0.0.1" });
  const { isOnline } = createSimulatedSystem();
  return {
    api: createHttpCommunityApi(createHttpClient({ serverUrl, isOnline, clock: systemClock })),
    serverClock: clock,
    isOnline,
    getSignInCode: (email) => findSignInCode(inbox.messages, email),
    addPoints: (points) => upsertPoints(database, points),
  };
}

describe.each([
  ["the in-memory fake", createFakeSubject],
  ["the HTTP client with the real server", createHttpSubject],
])("CommunityApi contract: %s", (_name, createSubject) => {
  let subject: Subject;
  let api: CommunityApi;

  beforeEach(async () => {
    subject = await createSubject();
    api = subject.api;
    await subject.addPoints([MARINA]);
  });

  async function requestCode(email = EMAIL): Promise<string> {
    await api.requestCode(email);
    return subject.getSignInCode(email);
  }

  async function signIn(email = EMAIL): Promise<string> {
    return (await api.verifyCode(email, await requestCode(email))).token;
  }

  async function expectStatusCode(request: Promise<unknown>, statusCode: number): Promise<void> {
    await expect(request).rejects.toMatchObject({ statusCode });
  }

  it("lists only the points inside the box", async () => {
    await subject.addPoints([{ ...MARINA, id: "outside", lat: 30 }]);
    expect(await api.listPoints(BOX)).toEqual([{ ...MARINA, rating: null }]);
  });

  it("caps the number of listed points", async () => {
    const pointCount = MAX_POINTS_PER_RESPONSE + 1;
    await subject.addPoints(
      Array.from({ length: pointCount }, (_, index) => ({ ...MARINA, id: `p${index}` })),
    );
    expect(await api.listPoints(BOX)).toHaveLength(MAX_POINTS_PER_RESPONSE);
  });

  it("rates a point by the mean of its reviews", async () => {
    await api.postReview(await signIn("a@example.com"), MARINA.id, { rating: 5, text: "" });
    await api.postReview(await signIn("b@example.com"), MARINA.id, { rating: 2, text: "" });
    expect(await api.getPoint(MARINA.id)).toEqual({ ...MARINA, rating: 3.5, ratingCounts: [0, 1, 0, 0, 1] });
  });

  it("answers 404 with the field id for an unknown point", async () => {
    const expectedError = { statusCode: 404, field: "id" };
    await expect(api.getPoint("unknown")).rejects.toMatchObject(expectedError);
    await expect(api.listReviews("unknown")).rejects.toMatchObject(expectedError);
    await expect(api.postReview(await signIn(), "unknown", REVIEW)).rejects.toMatchObject(expectedError);
  });

  it("changes nothing when a post is repeated", async () => {
    const token = await signIn();
    const review = await api.postReview(token, MARINA.id, REVIEW);
    subject.serverClock.advance(60_000);
    await api.postReview(token, MARINA.id, REVIEW);
    expect(await api.listReviews(MARINA.id)).toEqual([review]);
  });

  it("edits the review on a second post", async () => {
    const token = await signIn();
    const { id } = await api.postReview(token, MARINA.id, REVIEW);
    await api.postReview(token, MARINA.id, { rating: 1, text: "Ramp closed" });
    expect(await api.listReviews(MARINA.id)).toMatchObject([{ id, rating: 1, text: "Ramp closed" }]);
  });

  it("returns a review's text as it was written", async () => {
    const text = `'); DROP TABLE reviews; -- <b>ñ</b> 🎣\n`.padEnd(MAX_REVIEW_LENGTH, "x");
    expect(await api.postReview(await signIn(), MARINA.id, { rating: 3, text })).toMatchObject({ text });
  });

  it.each([
    ["rating", { rating: 0, text: "" }],
    ["rating", { rating: 6, text: "" }],
    ["rating", { rating: 2.5, text: "" }],
    ["text", { rating: 3, text: "x".repeat(MAX_REVIEW_LENGTH + 1) }],
    ["text", { rating: 3, text: "a\0b" }],
  ])("names the invalid field %s of a review (case %#)", async (field, input) => {
    await expect(api.postReview(await signIn(), MARINA.id, input)).rejects.toMatchObject({
      statusCode: 400,
      field,
    });
  });

  it("pages reviews from newest to oldest", async () => {
    const texts = Array.from({ length: REVIEW_PAGE_SIZE + 1 }, (_, index) => `Review ${index}`);
    for (const [index, text] of texts.entries()) {
      await api.postReview(await signIn(`user${index}@example.com`), MARINA.id, { rating: 3, text });
    }
    const firstPage = await api.listReviews(MARINA.id);
    const secondPage = await api.listReviews(MARINA.id, firstPage.at(-1)?.id);

    expect(firstPage).toHaveLength(REVIEW_PAGE_SIZE);
    expect([...firstPage, ...secondPage].map(({ text }) => text)).toEqual(texts.reverse());
  });

  it("returns a review as own only to its author", async () => {
    const token = await signIn();
    const review = await api.postReview(token, MARINA.id, REVIEW);
    expect(await api.getOwnReview(token, MARINA.id)).toEqual(review);
    expect(await api.getOwnReview(await signIn("other@example.com"), MARINA.id)).toBeNull();
  });

  it("deletes only the caller's review", async () => {
    const token = await signIn();
    await api.postReview(token, MARINA.id, REVIEW);
    const otherReview = await api.postReview(await signIn("other@example.com"), MARINA.id, REVIEW);
    await api.deleteOwnReview(token, MARINA.id);
    expect(await api.listReviews(MARINA.id)).toEqual([otherReview]);
  });

  it("refuses an invalid email address", async () => {
    await expect(api.requestCode("angler")).rejects.toMatchObject({ statusCode: 400, field: "email" });
  });

  it("ignores the case of an email address", async () => {
    const review = await api.postReview(await signIn(), MARINA.id, REVIEW);
    const { token } = await api.verifyCode(" Angler@Example.com ", await requestCode());
    expect(await api.getOwnReview(token, MARINA.id)).toEqual(review);
  });

  it("accepts a code once", async () => {
    const code = await requestCode();
    await api.verifyCode(EMAIL, code);
    await expectStatusCode(api.verifyCode(EMAIL, code), 401);
  });

  it("refuses a code after 10 minutes", async () => {
    const code = await requestCode();
    subject.serverClock.advance(10 * 60_000);
    await expectStatusCode(api.verifyCode(EMAIL, code), 401);
  });

  it.each([
    [4, "fulfilled"],
    [5, "rejected"],
  ])("after %i incorrect attempts the correct code is %s", async (attemptCount, expectedStatus) => {
    const code = await requestCode();
    for (let index = 0; index < attemptCount; index++) {
      await expectStatusCode(api.verifyCode(EMAIL, code === "000000" ? "000001" : "000000"), 401);
    }
    const [result] = await Promise.allSettled([api.verifyCode(EMAIL, code)]);
    expect(result.status).toBe(expectedStatus);
  });

  it("gives a new account a name that has no part of its address", async () => {
    const email = "bassmaster@example.com";
    expect((await api.verifyCode(email, await requestCode(email))).userName).toMatch(/^Angler \d{4}$/);
  });

  it("refuses an unknown token", async () => {
    await expectStatusCode(api.postReview("unknown", MARINA.id, REVIEW), 401);
  });

  it("refuses a token from its expiry time on", async () => {
    const { token, expiresAt } = await api.verifyCode(EMAIL, await requestCode());
    subject.serverClock.advance(Date.parse(expiresAt) - subject.serverClock.now());
    await expectStatusCode(api.postReview(token, MARINA.id, REVIEW), 401);
  });

  it("revokes only the token that signs out", async () => {
    const [token, otherToken] = [await signIn(), await signIn()];
    await api.signOut(token);
    await expectStatusCode(api.getOwnReview(token, MARINA.id), 401);
    expect(await api.getOwnReview(otherToken, MARINA.id)).toBeNull();
  });

  it("shows a new name on earlier reviews", async () => {
    const token = await signIn();
    await api.postReview(token, MARINA.id, REVIEW);
    await api.updateUserName(token, " Toho Tom ");
    expect(await api.listReviews(MARINA.id)).toMatchObject([{ userName: "Toho Tom" }]);
  });

  it.each(["x", "x".repeat(41), "two\nlines"])("refuses the name %j", async (userName) => {
    await expectStatusCode(api.updateUserName(await signIn(), userName), 400);
  });

  it("deletes an account with its reviews, ratings and sessions", async () => {
    const [token, otherToken] = [await signIn(), await signIn()];
    await api.postReview(token, MARINA.id, REVIEW);
    await api.deleteAccount(token);

    expect(await api.listReviews(MARINA.id)).toEqual([]);
    expect(await api.getPoint(MARINA.id)).toMatchObject({ rating: null });
    await expectStatusCode(api.getOwnReview(otherToken, MARINA.id), 401);
  });

  it("rejects with NetworkError while offline", async () => {
    subject.isOnline.set(false);
    await expect(api.listPoints(BOX)).rejects.toThrow(NetworkError);
  });
});
