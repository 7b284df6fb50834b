import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLineStyles } from "@/components/ui/line-styles";
import { LinkButton } from "@/components/ui/link-button";
import { Text } from "@/components/ui/text";
import { SPACE } from "@/constants/sizes";
import { useAppearance } from "@/hooks/use-appearance";
import { describeMatch, explainFit, fitOf } from "@/rules/fit";
import type { Plan } from "@/rules/planner";
import { shownFit, spokenFit } from "@/rules/wording";

/** The day's fit, the sentence that explains it, and each seat's part in it when unfolded. */
export function FitPanel({ plan }: { readonly plan: Plan }): ReactElement {
  const lines = useLineStyles();
  const { textScale } = useAppearance();
  const [unfolded, setUnfolded] = useState(false);
  const fit = fitOf(plan);
  const hasSeats = fit.seats.length > 0;
  return (
    <View style={[lines.panel, styles.panel]}>
      <View style={lines.spread}>
        <View accessible role="img" aria-label={spokenFit(fit.pct)}>
          <Text size="hero" tone="accent" bold>
            {shownFit(fit.pct)}
          </Text>
        </View>
        <View style={[styles.words, hasSeats && styles.overLink, { flexBasis: 160 * textScale }]}>
          <Text bold>Fit</Text>
          <Text size="small" tone="quiet">
            {explainFit(fit)}
          </Text>
          {hasSeats && (
            <LinkButton
              text="How each seat matched"
              icon={unfolded ? "expand-less" : "expand-more"}
              expanded={unfolded}
              onPress={() => setUnfolded(!unfolded)}
            />
          )}
        </View>
      </View>
      {unfolded && (
        <>
          {fit.seats.map((seat) => (
            <View key={seat.item.id} accessible>
              <Text italic>{seat.item.title}</Text>
              <Text size="caption" tone="quiet">
                {describeMatch(seat)}
              </Text>
            </View>
          ))}
          <Text size="small">
            Fit measures seating, not how much got done. Each step between weight and elevation
            takes a quarter off a match, and longer work counts for more.
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.sm },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
  overLink: { marginBottom: -SPACE.md },
});
