import { useState } from "react";

export interface Selection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  selectIds(ids: readonly string[]): void;
  toggleId(id: string): void;
  endSelection(): void;
}

export function useListSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  return {
    selectedIds,
    selectIds: (ids) => setSelectedIds(new Set(ids)),
    toggleId: (id) =>
      setSelectedIds((previousIds) => {
        const ids = new Set(previousIds);
        if (!ids.delete(id)) ids.add(id);
        return ids;
      }),
    endSelection: () => setSelectedIds(null),
  };
}
