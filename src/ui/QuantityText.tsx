import type { ReactElement } from "react";

import type { Quantity } from "@/units/measurements";

import { AppText } from "./AppText";
import type { ColorName } from "./theme";

interface QuantityTextProps {
  quantity: Quantity | string;
  variant?: "display" | "reading" | "title" | "rowTitle";
  color?: ColorName;
}

/** A large value with its unit in smaller type. */
export function QuantityText({ quantity, variant = "title", color }: QuantityTextProps): ReactElement {
  const { value, unit } = typeof quantity === "string" ? { value: quantity, unit: null } : quantity;
  return (
    <AppText variant={variant} color={color} isTabular numberOfLines={1} adjustsFontSizeToFit>
      {value}
      {unit !== null && (
        // On Android and iOS a nested line height would replace that of the value.
        <AppText
          variant="secondary"
          style={{ letterSpacing: 0, lineHeight: undefined }}
        >{` ${unit}`}</AppText>
      )}
    </AppText>
  );
}
