import { useNavigation } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from "@/api/authSchemas";
import { hasStatusCode } from "@/api/httpClient";
import { AppText } from "@/ui/AppText";
import { Button, ButtonRow } from "@/ui/Button";
import { closeSheet } from "@/ui/sheetNavigation";
import { TextField } from "@/ui/TextField";
import { TEXT_STYLES } from "@/ui/theme";
import { showToast } from "@/ui/toast";

import { useCommunityService } from "../hooks/useCommunityService";
import { useServerRequest } from "../hooks/useServerRequest";
import { RequestFailure } from "./RequestFailure";

export function CodeForm({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail: () => void;
}): ReactElement {
  const { requestCode, signIn } = useCommunityService();
  const navigation = useNavigation();
  const verification = useServerRequest();
  const resending = useServerRequest();
  const [code, setCode] = useState("");
  const [isResent, setIsResent] = useState(false);
  const isCodeRefused = hasStatusCode(verification.error, 401);

  async function submitCode(completeCode: string): Promise<void> {
    if (verification.isPending || !(await verification.runRequest(signIn(email, completeCode)))) return;
    // The user may have closed this sheet during the request.
    if (navigation.isFocused()) closeSheet();
    showToast({ message: "You're signed in" });
  }

  function updateCode(text: string): void {
    // A pasted code may come with spaces or words around it.
    const digits = text.replace(/\D/g, "").slice(0, CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    verification.clearError();
    if (digits.length === CODE_LENGTH) void submitCode(digits);
  }

  async function resendCode(): Promise<void> {
    if (!(await resending.runRequest(requestCode(email)))) return;
    updateCode("");
    setIsResent(true);
  }

  return (
    <>
      <AppText role="status">
        We sent {isResent ? "a new" : "a"} code to <AppText style={styles.email}>{email}</AppText>.
      </AppText>
      <TextField
        label={`${CODE_LENGTH}-digit code`}
        autoFocus
        placeholder={"–".repeat(CODE_LENGTH)}
        autoComplete="one-time-code"
        inputMode="numeric"
        value={code}
        onChangeText={updateCode}
        hint={`It works for ${CODE_LIFETIME_MINUTES} minutes. Check your spam folder too.`}
        error={isCodeRefused ? "That code is wrong or has expired. Check it, or send a new one." : null}
        style={styles.code}
      />
      <RequestFailure error={isCodeRefused ? resending.error : (verification.error ?? resending.error)} />
      <Button
        label="Sign in"
        isBusy={verification.isPending}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => submitCode(code)}
      />
      <ButtonRow
        buttons={[
          {
            label: "Send new code",
            tone: "plain",
            isCompact: true,
            isBusy: resending.isPending,
            onPress: resendCode,
          },
          { label: "Change email", tone: "plain", isCompact: true, onPress: onChangeEmail },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  email: { fontFamily: TEXT_STYLES.label.fontFamily },
  code: {
    minHeight: 60,
    fontFamily: TEXT_STYLES.title.fontFamily,
    fontSize: 28,
    letterSpacing: 10,
    textAlign: "center",
  },
});
