import { type PointerEvent, type ReactElement, type ReactNode, use, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/ui/hooks/useTheme";
import { closeSheet } from "@/ui/sheetNavigation";
import { SheetSizeContext } from "@/ui/sheetRoutes";
import { RADII } from "@/ui/theme";

const DRAG_THRESHOLD = 60;

/** Draws a route as a bottom sheet, which `formSheet` does not do in a browser. */
export function SheetFrame({ children }: { children: ReactNode }): ReactElement {
  const size = use(SheetSizeContext);
  const { colors, shadow } = useTheme();
  const fullHeight = useWindowDimensions().height - useSafeAreaInsets().top;
  const [isExpanded, setIsExpanded] = useState(false);
  const [dragStartY, setDragStartY] = useState(0);
  const fraction = typeof size === "number" && !isExpanded ? size : 1;

  function startDrag(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    setDragStartY(event.clientY);
  }

  function endDrag(event: PointerEvent): void {
    if (event.clientY - dragStartY > DRAG_THRESHOLD && !isExpanded) closeSheet();
    else if (typeof size === "number") setIsExpanded(!isExpanded);
  }

  return (
    <div
      className="sheet"
      style={{
        height: size === "content" ? undefined : fullHeight * fraction,
        background: colors.surface,
        borderRadius: `${RADII.sheet}px ${RADII.sheet}px 0 0`,
        boxShadow: shadow,
      }}
    >
      {children}
      <div
        className="sheet-grabber"
        data-testid="sheet-grabber"
        onPointerDown={startDrag}
        onPointerUp={endDrag}
      />
    </div>
  );
}
