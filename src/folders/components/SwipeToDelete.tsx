import { useRecyclingState } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { View } from "react-native";
import ReanimatedSwipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { AppText } from "@/ui/AppText";
import { defineThemedStyles } from "@/ui/hooks/useTheme";
import { Icon } from "@/ui/Icon";

const DELETE_THRESHOLD = 110;
const NO_BOUNCE_SPRING = { mass: 1, damping: 45, stiffness: 500 };

interface SwipeToDeleteProps {
  itemId: string;
  isEnabled: boolean;
  /** Resolves to false if the item is still there. */
  onDelete: () => Promise<boolean>;
  /** The row must ignore presses while `isSwiping`, or lifting the finger would also open the item. */
  renderRow: (isSwiping: boolean) => ReactNode;
}

function DeleteBackground(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.background}>
      <Icon name="trash-can-outline" color="onDanger" />
      <AppText variant="label" color="onDanger">
        Delete
      </AppText>
    </View>
  );
}

function renderDeleteBackground(): ReactElement {
  return <DeleteBackground />;
}

export function SwipeToDelete({ itemId, isEnabled, onDelete, renderRow }: SwipeToDeleteProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useRecyclingState(false, [itemId]);
  // The list recycles a deleted row's view for another item.
  useEffect(() => swipeable.current?.reset(), [itemId]);

  async function deleteItem(): Promise<void> {
    if (!(await onDelete())) swipeable.current?.close();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      enabled={isEnabled}
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      animationOptions={NO_BOUNCE_SPRING}
      renderRightActions={renderDeleteBackground}
      onSwipeableWillOpen={deleteItem}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableOpen={() => setIsSwiping(false)}
      onSwipeableClose={() => setIsSwiping(false)}
    >
      {renderRow(isSwiping)}
    </ReanimatedSwipeable>
  );
}

const useStyles = defineThemedStyles(({ colors }) => ({
  background: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 6,
    paddingRight: 20,
    backgroundColor: colors.danger,
  },
}));
