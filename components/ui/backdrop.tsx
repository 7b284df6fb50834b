import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";

import { usePalette } from "@/hooks/use-appearance";

/** The dimmed screen behind a sheet. Keyboards and screen readers have their own ways out. */
export function Backdrop({ onPress }: { readonly onPress: () => void }): ReactElement {
  return (
    <Pressable
      testID="backdrop"
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={() => onPress()}
      style={[StyleSheet.absoluteFill, { backgroundColor: usePalette().scrim }]}
    />
  );
}
