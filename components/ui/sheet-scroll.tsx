import { createContext, useRef, type PropsWithChildren, type ReactElement } from "react";
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from "react-native";

import { SPACE } from "@/constants/sizes";

/** Names the field being typed in, or null for none. */
export const KeepInViewContext = createContext<(field: View | null) => void>(() => {});

/** A sheet's scrolling body. When the keyboard shrinks it, the field in use stays in view. */
export function SheetScroll({ children }: PropsWithChildren): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const field = useRef<View | null>(null);

  function reveal({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!content.current) return;
    field.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + SPACE.sm - layout.height);
      scroll.current?.scrollTo({ y: Math.max(0, y), animated: false });
    });
  }

  function keepInView(view: View | null): void {
    field.current = view;
  }

  return (
    <ScrollView
      ref={scroll}
      onLayout={reveal}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      <View ref={content} collapsable={false}>
        <KeepInViewContext value={keepInView}>{children}</KeepInViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scroll: { flexGrow: 0 } });
