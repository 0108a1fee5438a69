import type { ReactElement } from "react";

import { AppText } from "@/ui/AppText";
import { Notice } from "@/ui/Notice";
import { Sheet, SheetBody } from "@/ui/Sheet";
import { pushSheet } from "@/ui/sheetNavigation";
import { LoadingState, StateMessage } from "@/ui/StateMessage";

import { useAccount } from "../hooks/useAccount";
import { useQueuedReviews } from "../hooks/useQueuedReviews";
import { AccountActions } from "./AccountActions";
import { QueuedReviewCard } from "./QueuedReviewCard";
import { UserNameField } from "./UserNameField";

const SIGN_IN_ACTION = { label: "Sign in", onPress: () => pushSheet("/sign-in") };

export function AccountSheet(): ReactElement {
  const account = useAccount();
  const entries = useQueuedReviews();

  return (
    <Sheet title="Account" subtitle={account.email ?? undefined}>
      <SheetBody>
        {account.status === "loading" && <LoadingState />}
        {account.status === "signedOut" && (
          <StateMessage
            icon="account-outline"
            title="You're signed out"
            message="You only need an account to post reviews."
            action={SIGN_IN_ACTION}
          />
        )}
        {account.status === "expired" && (
          <Notice icon="account-alert-outline" message="Your sign-in has expired." action={SIGN_IN_ACTION} />
        )}
        {account.status === "signedIn" && <UserNameField key={account.email} savedName={account.userName} />}
        {entries.length > 0 && (
          <AppText variant="caption" role="heading">
            Not posted yet
          </AppText>
        )}
        {entries.map((entry) => (
          <QueuedReviewCard key={entry.id} title={entry.pointName} entry={entry} />
        ))}
        {account.email !== null && <AccountActions />}
      </SheetBody>
    </Sheet>
  );
}
