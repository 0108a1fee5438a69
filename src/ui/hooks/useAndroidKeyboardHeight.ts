import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/**
 * The height that Android's keyboard covers, since an edge-to-edge window does not shrink for it.
 * Always 0 on iOS, where scroll views and toasts avoid the keyboard themselves.
 */
export function useAndroidKeyboardHeight(): number {
  const navigationBarHeight = useSafeAreaInsets().bottom;
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscriptions = [
      Keyboard.addListener("keyboardDidShow", ({ endCoordinates }) => setHeight(endCoordinates.height)),
      Keyboard.addListener("keyboardDidHide", () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // The event's height leaves out the navigation bar.
  return height > 0 ? height + navigationBarHeight : 0;
}
