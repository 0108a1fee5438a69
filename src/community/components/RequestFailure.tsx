import type { ReactNode } from "react";

import { hasStatusCode, NetworkError } from "@/api/httpClient";
import { Notice } from "@/ui/Notice";
import { pushSheet } from "@/ui/sheetNavigation";

import { describeRequestFailure } from "../communityText";
import { useAccount } from "../hooks/useAccount";

/** Explains the `error` of a `useServerRequest`. */
export function RequestFailure({ error }: { error: unknown }): ReactNode {
  const isSignedIn = useAccount().status === "signedIn";
  const isUnauthorized = hasStatusCode(error, 401);
  if (error === null || (isUnauthorized && isSignedIn)) return null;
  return (
    <Notice
      icon={error instanceof NetworkError ? "cloud-off-outline" : "alert-circle-outline"}
      message={describeRequestFailure(error)}
      action={isUnauthorized ? { label: "Sign in", onPress: () => pushSheet("/sign-in") } : undefined}
    />
  );
}
