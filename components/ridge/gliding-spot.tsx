import { useEffect, type PropsWithChildren, type ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { spotStyle, type Spot } from "./chart-geometry";

interface Props extends PropsWithChildren {
  readonly from: Spot;
  readonly to: Spot;
  readonly style: StyleProp<ViewStyle>;
}

/** Glides from `from` to `to`, and on whenever that changes. With reduced motion it jumps. */
export function GlidingSpot({ from, to, style, children }: Props): ReactElement {
  const { left, width, bottom } = to;
  const spot = useSharedValue({ ...from });
  useEffect(() => {
    spot.set(withTiming({ left, width, bottom }, { duration: 320 }));
  }, [spot, left, width, bottom]);
  const motion = useAnimatedStyle(() => spotStyle(spot.get()));
  return <Animated.View style={[style, motion]}>{children}</Animated.View>;
}
