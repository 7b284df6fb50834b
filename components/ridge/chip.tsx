import { memo, useState, type ReactElement } from "react";
import { View } from "react-native";

import { TapArea } from "@/components/ui/tap-area";
import { Text } from "@/components/ui/text";
import { paletteStyles } from "@/hooks/use-appearance";

import { CHIP, spotStyle, type Spot } from "./chart-geometry";
import { GlidingSpot } from "./gliding-spot";

interface Props extends Spot {
  readonly id: string;
  readonly text: string;
  readonly done?: boolean;
  readonly onOpen?: (id: string) => void;
}

/** Its text is small and fixed in size, since the same title has a full line below the chart. */
export const Chip = memo(function Chip({
  id,
  text,
  done,
  onOpen,
  left,
  width,
  bottom,
}: Props): ReactElement {
  const styles = useStyles();
  const spot = { left, width, bottom };
  const [first] = useState(spot);
  const [moved, setMoved] = useState(false);
  if (!moved && (first.left !== left || first.bottom !== bottom || first.width !== width))
    setMoved(true);

  const face = (
    <TapArea onPress={onOpen && (() => onOpen(id))} style={styles.chip}>
      <Text
        numberOfLines={2}
        allowFontScaling={false}
        centred
        tone={done ? "quiet" : "text"}
        style={[styles.text, done && styles.done]}
      >
        {text}
      </Text>
    </TapArea>
  );

  // A chip that has never moved is a plain view, so the motion library stays out of start-up.
  return moved ? (
    <GlidingSpot from={first} to={spot} style={styles.spot}>
      {face}
    </GlidingSpot>
  ) : (
    <View style={[styles.spot, spotStyle(spot)]}>{face}</View>
  );
});

const useStyles = paletteStyles((palette) => ({
  spot: { position: "absolute", paddingHorizontal: CHIP.inset },
  chip: {
    height: CHIP.height,
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: 4,
    backgroundColor: palette.page,
  },
  text: { fontSize: 10, lineHeight: 12 },
  done: { textDecorationLine: "line-through" },
}));
