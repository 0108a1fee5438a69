import type { ReactElement, ReactNode } from "react";
import { Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

interface ModalLayerProps {
  children: ReactNode;
  /** Android's back button. */
  onRequestClose: () => void;
}

/** Draws above every sheet. On iOS a `Modal` cannot open while its screen already presents a sheet. */
export function ModalLayer({ children, onRequestClose }: ModalLayerProps): ReactElement {
  if (Platform.OS === "ios") return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}
