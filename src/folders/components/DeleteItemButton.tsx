import type { ReactElement } from "react";

import type { SoftDeletion } from "@/database/softDeletion";
import { Button } from "@/ui/Button";
import { useUndoableDeletion } from "@/ui/hooks/useUndoableDeletion";
import { closeSheet } from "@/ui/sheetNavigation";

interface DeleteItemButtonProps {
  noun: "track" | "marker";
  item: { id: string; name: string };
  deletion: SoftDeletion;
}

export function DeleteItemButton({ noun, item, deletion }: DeleteItemButtonProps): ReactElement {
  const deleteItems = useUndoableDeletion(deletion, noun);

  function deleteItem(): void {
    closeSheet();
    void deleteItems([item.id], item.name);
  }

  return <Button label={`Delete ${noun}`} icon="trash-can-outline" tone="dangerTonal" onPress={deleteItem} />;
}
