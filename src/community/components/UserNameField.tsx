import type { ReactElement } from "react";

import { MAX_USER_NAME_LENGTH, MIN_USER_NAME_LENGTH, userNameSchema } from "@/api/authSchemas";
import { Button } from "@/ui/Button";
import { useObservableValue } from "@/ui/hooks/useSystem";
import { TextField } from "@/ui/TextField";
import { showToast } from "@/ui/toast";

import { useCommunityService } from "../hooks/useCommunityService";
import { useServerRequest } from "../hooks/useServerRequest";
import { RequestFailure } from "./RequestFailure";

export function UserNameField({ savedName }: { savedName: string }): ReactElement {
  const { updateUserName, userNameDraft } = useCommunityService();
  const { isPending, error, runRequest } = useServerRequest();
  const text = useObservableValue(userNameDraft) ?? savedName;
  const userName = userNameSchema.safeParse(text).data;

  async function saveName(): Promise<void> {
    if (userName && (await runRequest(updateUserName(userName)))) showToast({ message: "Name saved" });
  }

  return (
    <>
      <TextField
        label="Public name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        value={text}
        onChangeText={userNameDraft.set}
        onSubmitEditing={saveName}
        hint="Shown with your reviews."
        error={userName ? null : `Use ${MIN_USER_NAME_LENGTH} to ${MAX_USER_NAME_LENGTH} characters`}
      />
      <RequestFailure error={error} />
      {userName !== savedName && (
        <Button label="Save name" isBusy={isPending} isDisabled={!userName} onPress={saveName} />
      )}
    </>
  );
}
