import type { ReactElement } from "react";
import { View } from "react-native";

import type { TapAreaProps } from "./tap-area";

/** A browser's Pressable always takes focus, which something hidden from readers must not. */
export function TapArea({ onPress, ...view }: TapAreaProps): ReactElement {
  return <View {...view} {...{ onClick: onPress }} aria-hidden />;
}
