import { useIsFocused } from "@react-navigation/native";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { SPACE } from "@/constants/sizes";
import { useStores } from "@/hooks/use-stores";

import { UndoToast } from "./undo-toast";

/** Floats the offer to undo a delete over the bottom of `children`. */
export function UndoArea({ children }: PropsWithChildren): ReactElement {
  const deleted = useStore(useStores().undo, (undo) => undo.deleted);
  const focused = useIsFocused();
  return (
    <View style={styles.area}>
      {children}
      {deleted && focused && (
        <View style={styles.float}>
          <UndoToast key={deleted.id} item={deleted} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  float: { position: "absolute", right: SPACE.md, bottom: SPACE.sm, left: SPACE.md },
});
