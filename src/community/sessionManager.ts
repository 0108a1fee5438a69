import { z } from "zod";

import { emailSchema, sessionSchema } from "@/api/authSchemas";
import { hasStatusCode, HttpError } from "@/api/httpClient";
import { createObservableValue } from "@/system/observableValue";
import type { ObservableValue, SystemAdapters } from "@/system/systemAdapters";

import type { CommunityApi } from "./communityApi";

/** One secret text that outlives the process. */
export interface SessionStore {
  readSession(): Promise<string | null>;
  writeSession(json: string): Promise<void>;
  deleteSession(): Promise<void>;
}

/** An expired account keeps its address, so that its queued reviews wait for the same person. */
export type AccountState =
  | { status: "loading" | "signedOut"; email: null }
  | { status: "signedIn" | "expired"; email: string; userName: string };

/** `token` is null once the server has refused it. */
const storedSessionSchema = sessionSchema.extend({ email: z.string(), token: z.string().nullable() });

type StoredSession = z.infer<typeof storedSessionSchema>;

export interface SessionManager {
  account: ObservableValue<AccountState>;
  restoreSession(): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  signOut(): Promise<void>;
  updateUserName(userName: string): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Calls `request` with the current token. A 401 marks the account as expired and is thrown on. */
  authorizeRequest<Result>(request: (token: string) => Promise<Result>): Promise<Result>;
}

interface Dependencies extends Pick<SystemAdapters, "logError"> {
  communityApi: CommunityApi;
  sessionStore: SessionStore;
}

export function createSessionManager({ communityApi, sessionStore, logError }: Dependencies): SessionManager {
  const account = createObservableValue<AccountState>({ status: "loading", email: null });
  let session: StoredSession | null = null;

  function setSession(nextSession: StoredSession | null): void {
    session = nextSession;
    if (!session) return account.set({ status: "signedOut", email: null });
    // Only the server says when a token has expired, since the phone's clock can be wrong.
    const status = session.token === null ? "expired" : "signedIn";
    account.set({ status, email: session.email, userName: session.userName });
  }

  /** If the store fails, the session still lasts until the app closes. */
  async function saveSession(nextSession: StoredSession): Promise<void> {
    setSession(nextSession);
    await sessionStore
      .writeSession(JSON.stringify(nextSession))
      .catch((error: unknown) => logError("writeSession", error));
  }

  async function clearSession(): Promise<void> {
    await sessionStore.deleteSession();
    setSession(null);
  }

  async function authorizeRequest<Result>(request: (token: string) => Promise<Result>): Promise<Result> {
    const token = session?.token;
    if (!token) throw new HttpError(401, "No session token is stored");
    try {
      return await request(token);
    } catch (error) {
      // The user may have signed in again while the request was under way.
      if (hasStatusCode(error, 401) && session?.token === token)
        await saveSession({ ...session, token: null });
      throw error;
    }
  }

  return {
    account,
    authorizeRequest,
    async restoreSession() {
      try {
        const json = await sessionStore.readSession();
        setSession(json === null ? null : storedSessionSchema.parse(JSON.parse(json)));
      } catch (error) {
        logError("readSession", error);
        setSession(null);
      }
    },
    async signIn(email, code) {
      const newSession = await communityApi.verifyCode(email, code);
      await saveSession({ ...newSession, email: emailSchema.parse(email) });
    },
    async signOut() {
      const token = session?.token;
      await clearSession();
      // Not awaited: signing out must work with no signal, and the only copy of the token is gone already.
      if (token) communityApi.signOut(token).catch((error: unknown) => logError("revokeToken", error));
    },
    updateUserName: (userName) =>
      authorizeRequest(async (token) => {
        const savedAccount = await communityApi.updateUserName(token, userName);
        if (session?.token === token) await saveSession({ ...session, ...savedAccount });
      }),
    async deleteAccount() {
      await authorizeRequest((token) => communityApi.deleteAccount(token));
      await clearSession();
    },
  };
}
