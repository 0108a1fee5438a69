import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useCallback, useState } from "react";
import { StyleSheet } from "react-native";

import { MAX_REVIEW_LENGTH, type ReviewInput } from "@/api/communitySchemas";
import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { useFailureToast } from "@/ui/hooks/useFailureToast";
import { useLoader } from "@/ui/hooks/useLoader";
import { useObservableValue, useSystem } from "@/ui/hooks/useSystem";
import { Sheet, SheetBody } from "@/ui/Sheet";
import { closeSheet, replaceSheet } from "@/ui/sheetNavigation";
import { LoadFailure, LoadingState, StateMessage } from "@/ui/StateMessage";
import { TextField } from "@/ui/TextField";
import { showToast } from "@/ui/toast";
import { formatCount, formatNumber } from "@/units/measurements";

import type { ReviewForm } from "../communityService";
import { useAccount } from "../hooks/useAccount";
import { useCommunityService } from "../hooks/useCommunityService";
import type { AccountState } from "../sessionManager";
import { StarInput } from "./Stars";

function describePosting(account: AccountState, isOnline: boolean): string {
  if (account.status === "signedIn") {
    const byline = `Everyone can read it, under the name ${account.userName}.`;
    return isOnline ? byline : `${byline} It will be sent when you have a signal.`;
  }
  return isOnline
    ? "Everyone can read it. Next you'll sign in with a code sent to your email."
    : "Everyone can read it. It stays on this phone until you have a signal and can sign in.";
}

interface ReviewEditorProps extends ReviewForm {
  pointId: string;
  pointName: string;
}

function ReviewEditor({ pointId, pointName, input: initialInput, isEdit }: ReviewEditorProps): ReactElement {
  const { outbox, submitReview } = useCommunityService();
  const account = useAccount();
  const isOnline = useObservableValue(useSystem().isOnline);
  const reportFailure = useFailureToast();
  const [input, setInput] = useState(initialInput);
  const [step, setStep] = useState<"editing" | "invalid" | "saving">("editing");
  // A pasted text may be too long. Cutting it would lose words, so the field shows an error instead.
  const excessLength = input.text.length - MAX_REVIEW_LENGTH;

  function updateInput(changes: Partial<ReviewInput>): void {
    const nextInput = { ...input, ...changes };
    setInput(nextInput);
    void reportFailure(outbox.saveDraft(pointId, nextInput));
  }

  async function postReview(): Promise<void> {
    if (input.rating === 0 || excessLength > 0) return setStep("invalid");
    setStep("saving");
    if (!(await reportFailure(submitReview({ id: pointId, name: pointName }, input))))
      return setStep("editing");
    if (account.status !== "signedIn" && isOnline) replaceSheet("/sign-in");
    else closeSheet();
    if (!isOnline) showToast({ message: "Your review is saved on this phone" });
  }

  return (
    <Sheet
      title={isEdit ? "Edit review" : "Write review"}
      subtitle={pointName}
      actions={<Button label="Post" isCompact isDisabled={step === "saving"} onPress={postReview} />}
    >
      <SheetBody>
        <StarInput
          rating={input.rating}
          hasError={step === "invalid" && input.rating === 0}
          onChange={(rating) => updateInput({ rating })}
        />
        <TextField
          label="Your review"
          placeholder="What should other boaters know?"
          multiline
          value={input.text}
          onChangeText={(text) => updateInput({ text })}
          hint={`${formatNumber(input.text.length)} of ${formatNumber(MAX_REVIEW_LENGTH)}`}
          error={excessLength > 0 ? `${formatCount(excessLength, "character")} too long` : null}
          style={styles.text}
        />
        <AppText variant="secondary">{describePosting(account, isOnline)}</AppText>
      </SheetBody>
    </Sheet>
  );
}

export function ReviewSheet(): ReactElement {
  const { id: pointId } = useLocalSearchParams<{ id: string }>();
  const { getReviewForm } = useCommunityService();
  const form = useLoader(useCallback(() => getReviewForm(pointId), [getReviewForm, pointId]));

  if (form.data?.pointName)
    return <ReviewEditor {...form.data} pointId={pointId} pointName={form.data.pointName} />;
  return (
    <Sheet title="Write review">
      {form.status === "loading" && <LoadingState />}
      {form.status === "failed" && <LoadFailure subject="your review" onRetry={form.retry} />}
      {form.status === "loaded" && (
        <StateMessage icon="map-marker-question-outline" title="Tap a spot on the map to review it" />
      )}
    </Sheet>
  );
}

// The cap keeps the counter above the keyboard; a longer text scrolls inside the field.
const styles = StyleSheet.create({ text: { minHeight: 132, maxHeight: 176 } });
