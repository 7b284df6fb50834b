import type { ReactElement, Ref } from "react";
import { FlatList, View, type FlatListProps } from "react-native";

import { usePageStyles } from "./desk";

/** A page whose rows are drawn only as they near the screen. */
export function ListPage<T>(
  props: FlatListProps<T> & { readonly ref?: Ref<FlatList<T>> },
): ReactElement {
  const { margin, paper } = usePageStyles();
  return (
    <View style={[margin, { flex: 1 }]}>
      <FlatList windowSize={7} contentContainerStyle={paper} {...props} />
    </View>
  );
}
