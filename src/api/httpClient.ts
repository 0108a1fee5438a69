import type { z } from "zod";

import type { SystemAdapters } from "@/system/systemAdapters";

import { errorBodySchema } from "./errorBody";

export const REQUEST_TIMEOUT_MS = 15_000;

/** No response arrived: the device is offline, the connection failed or the request timed out. */
export class NetworkError extends Error {}

/** The server answered with a status outside 200 to 299. `field` names the input that caused it. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export interface RequestOptions {
  method?: "GET" | "POST" | "PATCH" | "DELETE";
  query?: Record<string, string>;
  body?: object;
  /** Sent as a bearer token. */
  token?: string;
  timeoutMs?: number;
}

export interface HttpClient {
  /** Rejects with `NetworkError`, `HttpError`, or the parse error of a body that does not match `schema`. */
  requestJson<Body>(path: string, schema: z.ZodType<Body>, options?: RequestOptions): Promise<Body>;
}

export type HttpClientDependencies = Pick<SystemAdapters, "serverUrl" | "clock" | "isOnline">;

export function hasStatusCode(error: unknown, statusCode: number): boolean {
  return error instanceof HttpError && error.statusCode === statusCode;
}

/** True for the failures that a request is expected to have, as opposed to a defect in the app. */
export function isServerFailure(error: unknown): boolean {
  return error instanceof NetworkError || error instanceof HttpError;
}

function createHttpError(response: Response, text: string): HttpError {
  const isJson = response.headers.get("content-type")?.startsWith("application/json");
  const body = isJson ? errorBodySchema.safeParse(JSON.parse(text)).data : undefined;
  return new HttpError(response.status, body?.message ?? `HTTP status ${response.status}`, body?.field);
}

export function createHttpClient({ serverUrl, clock, isOnline }: HttpClientDependencies): HttpClient {
  async function fetchText(
    path: string,
    { method = "GET", query, body, token, timeoutMs = REQUEST_TIMEOUT_MS }: RequestOptions,
  ): Promise<{ response: Response; text: string }> {
    if (!isOnline.get()) throw new NetworkError(`${method} ${path} failed: the device is offline`);

    const controller = new AbortController();
    const cancelTimeout = clock.schedule(() => controller.abort(), timeoutMs);
    try {
      const response = await fetch(`${serverUrl}${path}${query ? `?${new URLSearchParams(query)}` : ""}`, {
        method,
        headers: {
          ...(body && { "Content-Type": "application/json" }),
          ...(token && { Authorization: `Bearer ${token}` }),
        },
        body: body && JSON.stringify(body),
        signal: controller.signal,
      });
      return { response, text: await response.text() };
    } catch (cause) {
      const reason = controller.signal.aborted ? `no response in ${timeoutMs} ms` : "connection error";
      throw new NetworkError(`${method} ${path} failed: ${reason}`, { cause });
    } finally {
      cancelTimeout();
    }
  }

  return {
    async requestJson(path, schema, options = {}) {
      const { response, text } = await fetchText(path, options);
      if (!response.ok) throw createHttpError(response, text);
      return schema.parse(text === "" ? undefined : JSON.parse(text));
    },
  };
}
