import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Handles Android's back button while `onPress` is not null. The latest registered handler wins. */
export function useBackButton(onPress: (() => void) | null): void {
  useEffect(() => {
    if (Platform.OS !== "android" || !onPress) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}
