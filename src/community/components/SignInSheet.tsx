import { type ReactElement, useState } from "react";

import { emailSchema } from "@/api/authSchemas";
import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { Sheet, SheetBody } from "@/ui/Sheet";
import { TextField } from "@/ui/TextField";

import { useAccount } from "../hooks/useAccount";
import { useCommunityService } from "../hooks/useCommunityService";
import { useQueuedReviews } from "../hooks/useQueuedReviews";
import { useServerRequest } from "../hooks/useServerRequest";
import { CodeForm } from "./CodeForm";
import { RequestFailure } from "./RequestFailure";

export function SignInSheet(): ReactElement {
  const { requestCode } = useCommunityService();
  const account = useAccount();
  const hasWaitingReview = useQueuedReviews().some(({ status }) => status === "needsSignIn");
  const { isPending, error, runRequest } = useServerRequest();
  const [emailText, setEmailText] = useState(account.email ?? "");
  const [isEmailInvalid, setIsEmailInvalid] = useState(false);
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);

  async function sendCode(): Promise<void> {
    if (isPending) return;
    const email = emailSchema.safeParse(emailText).data;
    setIsEmailInvalid(email === undefined);
    if (email && (await runRequest(requestCode(email)))) setCodeRecipient(email);
  }

  return (
    <Sheet
      title={account.status === "expired" ? "Sign in again" : "Sign in"}
      subtitle={hasWaitingReview ? "To post your saved review" : "To rate and review spots"}
    >
      <SheetBody>
        {codeRecipient ? (
          <CodeForm email={codeRecipient} onChangeEmail={() => setCodeRecipient(null)} />
        ) : (
          <>
            <AppText>
              We&apos;ll email you a code. There&apos;s no password, and your first code makes your account.
            </AppText>
            <TextField
              label="Email"
              placeholder="you@example.com"
              autoFocus
              autoCapitalize="none"
              autoComplete="email"
              autoCorrect={false}
              inputMode="email"
              enterKeyHint="send"
              value={emailText}
              onChangeText={(text) => {
                setEmailText(text);
                setIsEmailInvalid(false);
              }}
              onSubmitEditing={sendCode}
              hint="Other boaters never see your address."
              error={isEmailInvalid ? "Enter an address like you@example.com" : null}
            />
            <RequestFailure error={error} />
            <Button label="Send code" isBusy={isPending} onPress={sendCode} />
          </>
        )}
      </SheetBody>
    </Sheet>
  );
}
