import { useLocalSearchParams } from "expo-router";
import { Fragment, type ReactElement, useCallback } from "react";

import { useLiveQuery } from "@/ui/hooks/useLiveQuery";
import { Sheet } from "@/ui/Sheet";
import { LoadFailure, LoadingState, StateMessage } from "@/ui/StateMessage";

interface ItemSheetProps<Item> {
  noun: "Track" | "Marker";
  tables: readonly string[];
  getItem: (id: string) => Promise<Item | null>;
  renderItem: (item: Item) => ReactElement;
}

/** Loads the item that the route's `id` names, and shows the states in which there is none. */
export function ItemSheet<Item extends { id: string }>({
  noun,
  tables,
  getItem,
  renderItem,
}: ItemSheetProps<Item>): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const result = useLiveQuery(
    tables,
    useCallback(() => getItem(id), [getItem, id]),
  );
  const subject = `this ${noun.toLowerCase()}`;

  // The key keeps one item's typed text out of the next item's fields.
  if (result.data) return <Fragment key={result.data.id}>{renderItem(result.data)}</Fragment>;
  return (
    <Sheet title={noun}>
      {result.status === "loading" && <LoadingState />}
      {result.status === "failed" && <LoadFailure subject={subject} onRetry={result.retry} />}
      {result.status === "loaded" && (
        <StateMessage icon="trash-can-outline" tone="neutral" title={`You deleted ${subject}`} />
      )}
    </Sheet>
  );
}
