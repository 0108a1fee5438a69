import { startSmtpInbox } from "../../dev/server/smtpInbox";
import { DEFAULT_RATE_LIMITS } from "../../server/rateLimiter";
import { setUpTestServers, type TestServer } from "../support/testServer";

const EMAIL = "angler@example.com";

const startServer = setUpTestServers();

function postCodeRequest({ server }: TestServer, email: string, headers = {}, remoteAddress = "192.0.2.1") {
  return server.inject({ method: "POST", url: "/auth/request", body: { email }, headers, remoteAddress });
}

describe("sign-in codes", () => {
  it("mails the code to the requested address", async () => {
    const { inbox, requestCode } = await startServer();
    const code = await requestCode(EMAIL);
    expect(inbox.messages).toMatchObject([{ to: EMAIL, subject: `${code} is your Limpkin sign-in code` }]);
  });

  it("sends no mail for an address that contains a header", async () => {
    const instance = await startServer();
    const response = await postCodeRequest(instance, `${EMAIL}\r\nBcc: other@example.com`);
    expect(response.json()).toMatchObject({ field: "email" });
    expect(instance.inbox.messages).toEqual([]);
  });

  it("answers the same whether or not the account exists", async () => {
    const instance = await startServer();
    await instance.signIn(EMAIL);
    const known = await postCodeRequest(instance, EMAIL);
    const unknown = await postCodeRequest(instance, "new@example.com");
    expect([known.statusCode, known.body]).toEqual([unknown.statusCode, unknown.body]);
  });

  it("refuses the code of another address", async () => {
    const { requestCode, verifyCode } = await startServer();
    expect((await verifyCode("other@example.com", await requestCode(EMAIL))).statusCode).toBe(401);
  });

  it("counts at most 5 of many concurrent attempts", async () => {
    const { requestCode, verifyCode, database } = await startServer();
    const incorrectCode = (await requestCode(EMAIL)) === "000000" ? "000001" : "000000";
    await Promise.all(Array.from({ length: 20 }, () => verifyCode(EMAIL, incorrectCode)));
    expect(await database.selectFrom("sign_in_codes").select("attempt_count").execute()).toEqual([
      { attempt_count: 5 },
    ]);
  });

  it("gives one session to concurrent uses of the correct code", async () => {
    const { requestCode, verifyCode } = await startServer();
    const code = await requestCode(EMAIL);
    const responses = await Promise.all(Array.from({ length: 5 }, () => verifyCode(EMAIL, code)));
    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 401, 401, 401, 401]);
  });

  it("accepts on one instance a code that another instance mailed", async () => {
    const [first, second] = [await startServer(), await startServer()];
    expect((await second.verifyCode(EMAIL, await first.requestCode(EMAIL))).statusCode).toBe(200);
  });

  it("answers 503 when the mail server is down", async () => {
    const closedInbox = await startSmtpInbox();
    await closedInbox.close();
    const instance = await startServer({ smtpUrl: closedInbox.url });
    expect((await postCodeRequest(instance, EMAIL)).statusCode).toBe(503);
  });
});

describe("secrets", () => {
  it("stores neither a code nor a token", async () => {
    const { signIn, requestCode, database } = await startServer();
    const { token } = await signIn(EMAIL);
    const code = await requestCode(EMAIL);

    const storedCode = await database.selectFrom("sign_in_codes").selectAll().executeTakeFirstOrThrow();
    const session = await database.selectFrom("sessions").selectAll().executeTakeFirstOrThrow();
    expect(storedCode.code_hash.includes(code)).toBe(false);
    expect(session.token_hash.includes(token)).toBe(false);
    expect(session.token_hash.toString("base64url")).not.toBe(token);
  });

  it("logs requests as JSON without the address, code, token or query", async () => {
    const { requestCode, verifyCode, sendRequest, logLines } = await startServer();
    const code = await requestCode(EMAIL);
    const { token } = (await verifyCode(EMAIL, code)).json();
    await sendRequest("GET", "/search?q=Kissimmee", { token });

    const requests = logLines.map((line) => JSON.parse(line).req).filter(Boolean);
    expect(requests.map(({ url }) => url)).toEqual(["/auth/request", "/auth/verify", "/search"]);
    expect(logLines.join("")).not.toMatch(new RegExp(`${EMAIL}|"${code}"|${token}|Kissimmee`));
  });
});

describe("rate limits", () => {
  it("limits code requests for one address across clients and instances", async () => {
    const rateLimits = { ...DEFAULT_RATE_LIMITS, codeRequestsPerEmail: 1 };
    const [first, second] = [await startServer({ rateLimits }), await startServer({ rateLimits })];
    await postCodeRequest(first, EMAIL);
    const response = await postCodeRequest(second, EMAIL.toUpperCase(), {}, "192.0.2.2");

    expect(response.statusCode).toBe(429);
    expect(Number(response.headers["retry-after"])).toBeGreaterThan(0);
    expect(first.inbox.messages).toHaveLength(1);
  });

  it("limits code requests from one client across addresses", async () => {
    const instance = await startServer({ rateLimits: { ...DEFAULT_RATE_LIMITS, codeRequestsPerClient: 1 } });
    await postCodeRequest(instance, "a@example.com");
    expect((await postCodeRequest(instance, "b@example.com")).statusCode).toBe(429);
    expect((await postCodeRequest(instance, "b@example.com", {}, "192.0.2.2")).statusCode).toBe(204);
  });

  it.each([
    [undefined, 429],
    ["192.0.2.1", 204],
  ])("with trustedProxies %s a second forwarded client gets %i", async (trustedProxies, statusCode) => {
    const rateLimits = { ...DEFAULT_RATE_LIMITS, codeRequestsPerClient: 1 };
    const instance = await startServer({ rateLimits, trustedProxies });
    await postCodeRequest(instance, EMAIL, { "x-forwarded-for": "198.51.100.1" });
    const response = await postCodeRequest(instance, EMAIL, { "x-forwarded-for": "198.51.100.2" });
    expect(response.statusCode).toBe(statusCode);
  });

  it("limits verifications from one client", async () => {
    const { verifyCode } = await startServer({
      rateLimits: { ...DEFAULT_RATE_LIMITS, verificationsPerClient: 1 },
    });
    await verifyCode("a@example.com", "000000");
    expect((await verifyCode("b@example.com", "000000")).statusCode).toBe(429);
  });

  it("limits the writes of one user", async () => {
    const { signIn, sendRequest } = await startServer({
      rateLimits: { ...DEFAULT_RATE_LIMITS, writesPerUser: 1 },
    });
    const request = { token: (await signIn(EMAIL)).token, body: { userName: "Toho Tom" } };
    await sendRequest("PATCH", "/account", request);
    expect((await sendRequest("PATCH", "/account", request)).statusCode).toBe(429);
  });
});
