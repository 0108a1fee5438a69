import type { ReactElement } from "react";

import { TextField } from "@/ui/TextField";

import { useAutoSavedText } from "../hooks/useAutoSavedText";

interface NotesFieldProps {
  initialNotes: string;
  saveNotes: (notes: string) => Promise<void>;
}

export function NotesField({ initialNotes, saveNotes }: NotesFieldProps): ReactElement {
  const [notes, changeNotes] = useAutoSavedText(initialNotes, saveNotes);
  return (
    <TextField
      label="Notes"
      placeholder="Bait, depth, weather…"
      multiline
      value={notes}
      onChangeText={changeNotes}
    />
  );
}
