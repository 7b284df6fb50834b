import type { ReactElement } from "react";
import { Pressable, type ViewProps } from "react-native";

export interface TapAreaProps extends ViewProps {
  readonly onPress?: () => void;
}

/** For fingers alone. Keyboards and screen readers have a full control for the same thing. */
export function TapArea(props: TapAreaProps): ReactElement {
  return <Pressable {...props} aria-hidden accessible={false} focusable={false} />;
}
