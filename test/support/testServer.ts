import type { LightMyRequestResponse } from "fastify";

import type { Session } from "@/api/authSchemas";

import { createTemporaryDatabase, type TemporaryDatabase } from "../../dev/server/databases";
import { findSignInCode } from "../../dev/server/inboxMessage";
import { type SmtpInbox, startSmtpInbox } from "../../dev/server/smtpInbox";
import { RELAXED_RATE_LIMITS } from "../../dev/server/startDevelopmentServer";
import { createSimulatedClock } from "../../dev/simulator/simulatedClock";
import { openMigratedDatabase } from "../../server/commands/openMigratedDatabase";
import { createServer, type ServerOptions } from "../../server/createServer";
import { createPlaceIndex } from "../../server/search/placeIndex";

type Method = "GET" | "POST" | "PATCH" | "DELETE";

export type TestServer = Awaited<ReturnType<typeof startInstance>>;

async function startInstance(databaseUrl: string, inbox: SmtpInbox, overrides: Partial<ServerOptions>) {
  const clock = createSimulatedClock(Date.now());
  const logLines: string[] = [];
  const connection = await openMigratedDatabase(databaseUrl);
  const server = createServer({
    connection,
    clock,
    placeIndex: createPlaceIndex([]),
    smtpUrl: inbox.url,
    mailFrom: "Limpkin <sign-in@example.com>",
    rateLimits: RELAXED_RATE_LIMITS,
    log: { level: "info", stream: { write: (line) => logLines.push(line) } },
    ...overrides,
  });

  function sendRequest(
    method: Method,
    url: string,
    { body, token }: { body?: object; token?: string } = {},
  ): Promise<LightMyRequestResponse> {
    return server.inject({ method, url, body, headers: token ? { authorization: `Bearer ${token}` } : {} });
  }

  async function requestCode(email: string): Promise<string> {
    await sendRequest("POST", "/auth/request", { body: { email } });
    return findSignInCode(inbox.messages, email);
  }

  function verifyCode(email: string, code: string): Promise<LightMyRequestResponse> {
    return sendRequest("POST", "/auth/verify", { body: { email, code } });
  }

  async function signIn(email: string): Promise<Session> {
    return (await verifyCode(email, await requestCode(email))).json();
  }

  return { ...connection, server, clock, inbox, logLines, sendRequest, requestCode, verifyCode, signIn };
}

/**
 * Gives a test file a temporary PostgreSQL database and an SMTP inbox, and empties the tables after each test.
 * The returned function starts a server instance on them.
 */
export function setUpTestServers(): (overrides?: Partial<ServerOptions>) => Promise<TestServer> {
  let temporaryDatabase: TemporaryDatabase | undefined;
  let inbox: SmtpInbox | undefined;
  const instances: TestServer[] = [];

  afterEach(async () => {
    await instances[0]?.pool.query("TRUNCATE users, points, sign_in_codes, rate_limits CASCADE");
    await Promise.all(instances.splice(0).map(({ server }) => server.close()));
    await inbox?.close();
    inbox = undefined;
  });
  afterAll(() => temporaryDatabase?.drop());

  return async (overrides = {}) => {
    temporaryDatabase ??= await createTemporaryDatabase();
    inbox ??= await startSmtpInbox();
    const instance = await startInstance(temporaryDatabase.url, inbox, overrides);
    instances.push(instance);
    return instance;
  };
}
