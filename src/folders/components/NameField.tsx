import type { ReactElement } from "react";
import type { TextInputProps } from "react-native";

import { TextField } from "@/ui/TextField";

import { itemNameSchema, MAX_NAME_LENGTH } from "../itemName";

export function NameField(props: TextInputProps & { value: string }): ReactElement {
  return (
    <TextField
      label="Name"
      returnKeyType="done"
      maxLength={MAX_NAME_LENGTH}
      error={itemNameSchema.safeParse(props.value).error?.issues[0]?.message}
      hint={
        props.value.length >= MAX_NAME_LENGTH
          ? `A name holds up to ${MAX_NAME_LENGTH} characters.`
          : undefined
      }
      {...props}
    />
  );
}
