import { type ReactElement, type ReactNode, useLayoutEffect } from "react";
import { Keyboard, Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

import { hideToast } from "./toast";
import { ToastHost } from "./ToastHost";

interface ModalLayerProps {
  children: ReactNode;
  /** Android's back button. */
  onRequestClose: () => void;
}

/** Draws above every sheet. On iOS a `Modal` cannot open while its screen already presents a sheet. */
export function ModalLayer({ children, onRequestClose }: ModalLayerProps): ReactElement {
  // A keyboard or toast that is already open would cover the layer's buttons.
  useLayoutEffect(() => {
    Keyboard.dismiss();
    hideToast();
  }, []);

  if (Platform.OS === "ios") return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onRequestClose}>
      {children}
      {/* The modal is a window of its own, above the app's toast. */}
      <ToastHost />
    </Modal>
  );
}
