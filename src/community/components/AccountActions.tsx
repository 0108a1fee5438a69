import { type ReactElement, useState } from "react";

import { ButtonRow } from "@/ui/Button";
import { useFailureToast } from "@/ui/hooks/useFailureToast";
import { Notice } from "@/ui/Notice";
import { Prompt } from "@/ui/Prompt";
import { showToast } from "@/ui/toast";

import { describeRequestFailure } from "../communityText";
import { useCommunityService } from "../hooks/useCommunityService";
import { useServerRequest } from "../hooks/useServerRequest";

function DeleteAccountPrompt({ onClose }: { onClose: () => void }): ReactElement {
  const { deleteAccount } = useCommunityService();
  const { isPending, error, runRequest } = useServerRequest();

  async function confirmDeletion(): Promise<void> {
    if (await runRequest(deleteAccount())) showToast({ message: "Your account and reviews are deleted" });
  }

  return (
    <Prompt
      icon="account-remove-outline"
      tone="dangerTonal"
      title="Delete your account?"
      message="All your reviews and ratings go with it, for good. Your tracks, markers and charts stay on this phone."
      onDismiss={onClose}
      buttons={[
        { label: "Keep", tone: "neutral", onPress: onClose },
        { label: "Delete", tone: "danger", isBusy: isPending, onPress: confirmDeletion },
      ]}
    >
      {error !== null && <Notice icon="alert-circle-outline" message={describeRequestFailure(error)} />}
    </Prompt>
  );
}

export function AccountActions(): ReactElement {
  const { signOut } = useCommunityService();
  const reportFailure = useFailureToast();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <>
      <ButtonRow
        buttons={[
          {
            label: "Sign out",
            tone: "neutral",
            onPress: () => reportFailure(signOut(), "Couldn't sign out. Try again."),
          },
          { label: "Delete account", tone: "dangerTonal", onPress: () => setIsConfirmingDeletion(true) },
        ]}
      />
      {isConfirmingDeletion && <DeleteAccountPrompt onClose={() => setIsConfirmingDeletion(false)} />}
    </>
  );
}
