import { type ReactElement, useState } from "react";

import { IconButton } from "@/ui/IconButton";
import { Prompt } from "@/ui/Prompt";
import { pushSheet } from "@/ui/sheetNavigation";

import { getReviewHref } from "../communityRoutes";

interface ReviewActionsProps {
  /** Without it, the review cannot be edited. */
  editablePointId?: string;
  deletionMessage: string;
  isBusy?: boolean;
  onDelete: () => void;
}

/** Edit and Delete for the user's own review, posted or queued. */
export function ReviewActions({
  editablePointId,
  deletionMessage,
  isBusy,
  onDelete,
}: ReviewActionsProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const closePrompt = (): void => setIsConfirming(false);

  function confirmDeletion(): void {
    closePrompt();
    onDelete();
  }

  return (
    <>
      {editablePointId !== undefined && (
        <IconButton
          icon="pencil-outline"
          label="Edit review"
          isDisabled={isBusy}
          onPress={() => pushSheet(getReviewHref(editablePointId))}
        />
      )}
      <IconButton
        icon="trash-can-outline"
        label="Delete review"
        isDisabled={isBusy}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Prompt
          title="Delete your review?"
          message={deletionMessage}
          onDismiss={closePrompt}
          buttons={[
            { label: "Keep", tone: "neutral", onPress: closePrompt },
            { label: "Delete", tone: "danger", onPress: confirmDeletion },
          ]}
        />
      )}
    </>
  );
}
