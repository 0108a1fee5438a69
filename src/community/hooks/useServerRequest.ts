import { useCallback, useState } from "react";

import { isServerFailure } from "@/api/httpClient";
import { useSystem } from "@/ui/hooks/useSystem";

export interface ServerRequest {
  isPending: boolean;
  /** What the last request threw, or null. */
  error: unknown;
  /** Awaits `request`, and resolves to true on success. */
  runRequest(request: Promise<unknown>): Promise<boolean>;
  clearError(): void;
}

/** The progress and failure of a request that the user started. */
export function useServerRequest(): ServerRequest {
  const { logError } = useSystem();
  const [state, setState] = useState({ isPending: false, error: null as unknown });

  const runRequest = useCallback(
    async (request: Promise<unknown>) => {
      setState({ isPending: true, error: null });
      try {
        await request;
        setState({ isPending: false, error: null });
        return true;
      } catch (error) {
        if (!isServerFailure(error)) logError("communityRequest", error);
        setState({ isPending: false, error });
        return false;
      }
    },
    [logError],
  );

  return { ...state, runRequest, clearError: () => setState((previous) => ({ ...previous, error: null })) };
}
