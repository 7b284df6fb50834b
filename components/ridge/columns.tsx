import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { RADIUS } from "@/constants/sizes";
import { usePalette } from "@/hooks/use-appearance";
import type { BandShape } from "@/rules/contour";

import { CHART_HEIGHT, columnHeight } from "./chart-geometry";

interface Props {
  readonly bands: readonly Pick<BandShape, "index" | "elevation">[];
  /** The chart in words. */
  readonly label: string;
  readonly height?: number;
}

/** The space between columns, in per cent of the chart's width. */
const GUTTER = 0.8;

/** The bare contour: a column for each band, under the sky. */
export function Columns({ bands, label, height = CHART_HEIGHT }: Props): ReactElement {
  const { sky, elevations } = usePalette();
  const width = 100 / bands.length;
  const radius = (RADIUS.control * height) / CHART_HEIGHT;
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <LinearGradient colors={sky} style={StyleSheet.absoluteFill} />
      <View>
        <Svg width="100%" height={height}>
          {bands.map((band, column) => (
            <Rect
              key={band.index}
              x={`${column * width + GUTTER / 2}%`}
              y={height * (1 - columnHeight(band) / CHART_HEIGHT)}
              width={`${width - GUTTER}%`}
              // It runs past the bottom edge, which leaves only its top corners round.
              height={height + radius}
              rx={radius}
              fill={elevations[band.elevation - 1]}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: "hidden",
    borderTopLeftRadius: RADIUS.control,
    borderTopRightRadius: RADIUS.control,
  },
});
