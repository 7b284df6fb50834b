import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Figures } from "@/components/ui/figures";
import { Heading } from "@/components/ui/heading";
import { Text } from "@/components/ui/text";
import { SPACE } from "@/constants/sizes";
import type { LogEntry } from "@/rules/records";
import { fitByEveningCharge } from "@/rules/trend";
import { CHARGE_NAMES, counted, shownFit } from "@/rules/wording";

import { TrendChart } from "./trend-chart";

/** The Log's title, its trend, and the average fit by evening charge. */
export function LogHeader({ trend }: { readonly trend: readonly LogEntry[] }): ReactElement {
  if (trend.length === 0) return <Heading main text="Log" />;
  const span = trend.length === 1 ? "1 day closed" : `Last ${trend.length} days closed`;
  const figures = fitByEveningCharge(trend).map(({ charge, fitPct, days }) => ({
    value: shownFit(fitPct),
    label: `${CHARGE_NAMES[charge]} · ${counted(days, "day")}`,
  }));
  return (
    <View style={styles.header}>
      <Heading
        main
        text="Log"
        aside={
          <Text size="small" tone="quiet">
            {span}
          </Text>
        }
      />
      <TrendChart trend={trend} />
      <Text size="caption" tone="quiet">
        The line is fit. The bars are morning and evening charge, short for Low and tall for High.
      </Text>
      <Text size="small" bold>
        Average fit, by evening charge
      </Text>
      <Figures figures={figures} />
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.sm } });
