import { type ReactElement, useState } from "react";

import { useFailureToast } from "@/ui/hooks/useFailureToast";
import { Prompt } from "@/ui/Prompt";

import { itemNameSchema } from "../itemName";
import { NameField } from "./NameField";

interface RenamePromptProps {
  title: string;
  initialName: string;
  saveName: (name: string) => Promise<void>;
  onClose: () => void;
}

export function RenamePrompt({ title, initialName, saveName, onClose }: RenamePromptProps): ReactElement {
  const reportFailure = useFailureToast();
  const [name, setName] = useState(initialName);
  const isValid = itemNameSchema.safeParse(name).success;

  async function submitName(): Promise<void> {
    if (isValid && (await reportFailure(saveName(name)))) onClose();
  }

  return (
    <Prompt
      title={title}
      onDismiss={name === initialName ? onClose : undefined}
      buttons={[
        { label: "Cancel", tone: "neutral", onPress: onClose },
        { label: "Save", isDisabled: !isValid, onPress: submitName },
      ]}
    >
      <NameField
        autoFocus
        selectTextOnFocus
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
    </Prompt>
  );
}
