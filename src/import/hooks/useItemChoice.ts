import { useState } from "react";

import type { ImportPreview, PreviewItem } from "../importPreview";

type ItemKind = PreviewItem["kind"];

/** A file can hold 100,000 items, so a choice is a default and the exceptions to it. */
interface KindChoice {
  isChosenByDefault: boolean;
  exceptions: ReadonlySet<number>;
}

export interface ItemChoice {
  isChosen(item: PreviewItem): boolean;
  countChosen(kind: ItemKind): number;
  toggleItem(item: PreviewItem): void;
  chooseAll(kind: ItemKind, isChosen: boolean): void;
}

const ALL: KindChoice = { isChosenByDefault: true, exceptions: new Set() };

export function useItemChoice({ tracks, markers }: ImportPreview): ItemChoice {
  const [choices, setChoices] = useState<Record<ItemKind, KindChoice>>({ track: ALL, marker: ALL });

  return {
    isChosen: ({ kind, index }) => choices[kind].isChosenByDefault !== choices[kind].exceptions.has(index),
    countChosen(kind) {
      const { isChosenByDefault, exceptions } = choices[kind];
      return isChosenByDefault
        ? (kind === "track" ? tracks : markers).length - exceptions.size
        : exceptions.size;
    },
    toggleItem({ kind, index }) {
      setChoices((previous) => {
        const exceptions = new Set(previous[kind].exceptions);
        if (!exceptions.delete(index)) exceptions.add(index);
        return { ...previous, [kind]: { ...previous[kind], exceptions } };
      });
    },
    chooseAll: (kind, isChosenByDefault) =>
      setChoices((previous) => ({ ...previous, [kind]: { ...ALL, isChosenByDefault } })),
  };
}
