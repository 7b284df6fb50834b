import { useEffect, type PropsWithChildren, type ReactElement } from "react";
import { BackHandler, KeyboardAvoidingView, StyleSheet } from "react-native";

export interface ModalLayerProps extends PropsWithChildren {
  readonly label: string;
  /** False while another sheet lies over this one. */
  readonly onTop: boolean;
  readonly onDismiss: () => void;
}

/** Keeps a sheet above the keyboard, and sends Android's back and VoiceOver's escape to it. */
export function ModalLayer({ onTop, onDismiss, children }: ModalLayerProps): ReactElement {
  useEffect(() => {
    if (!onTop) return;
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      onDismiss();
      return true;
    });
    return () => back.remove();
  }, [onTop, onDismiss]);

  return (
    // Android draws edge to edge and no longer resizes for the keyboard, so it pads as iOS does.
    <KeyboardAvoidingView
      behavior="padding"
      aria-modal={onTop}
      onAccessibilityEscape={onDismiss}
      style={styles.layer}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
