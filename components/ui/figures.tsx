import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/sizes";
import { useAppearance } from "@/hooks/use-appearance";

import { Text } from "./text";

interface Props {
  readonly figures: readonly { readonly value: string; readonly label: string }[];
}

/** Bold figures over small labels, side by side. */
export function Figures({ figures }: Props): ReactElement {
  const flexBasis = 80 * useAppearance().textScale;
  return (
    <View style={styles.row}>
      {figures.map(({ value, label }) => (
        <View key={label} accessible style={[styles.figure, { flexBasis }]}>
          <Text size="title" tone="accent" bold centred>
            {value}
          </Text>
          <Text size="caption" tone="quiet" centred>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  figure: { flexGrow: 1 },
});
