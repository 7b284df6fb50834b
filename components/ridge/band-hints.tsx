import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/text";
import { SPACE } from "@/constants/sizes";
import { useAppearance } from "@/hooks/use-appearance";
import type { BandShape } from "@/rules/contour";
import type { WorkItem } from "@/rules/records";
import { openMinutes } from "@/rules/seating";
import { bandName, describeRoom } from "@/rules/wording";

interface HintProps {
  readonly band: BandShape;
  readonly openMin: number | null;
  readonly isNow: boolean;
}

const BandHint = memo(function BandHint({ band, openMin, isNow }: HintProps): ReactElement {
  const { cramped } = useAppearance();
  const { index, elevation, startHint, endHint } = band;
  const tone = isNow ? "now" : "quiet";
  const over = openMin !== null && openMin < 0;
  const spoken = [
    `${bandName(index)}, elevation ${elevation}, ${startHint} to ${endHint}`,
    ...(openMin === null ? [] : [describeRoom(openMin)]),
    ...(isNow ? ["now"] : []),
  ].join(", ");
  return (
    <View accessible role="img" aria-label={spoken} style={cramped ? styles.line : styles.column}>
      <Text size="hint" tone={tone} bold centred>
        {`${index + 1} · ▲${elevation}`}
      </Text>
      <Text size="hint" tone={tone} bold={isNow} centred>
        {startHint}
      </Text>
      {openMin !== null && (
        <Text size="hint" tone={over ? "error" : tone} bold={isNow || over} centred>
          {over ? describeRoom(openMin) : `${openMin} min`}
        </Text>
      )}
    </View>
  );
});

interface Props {
  readonly bands: readonly BandShape[];
  readonly work: readonly WorkItem[];
  readonly current?: number;
}

/** Each band's number, elevation, hour and open minutes: under its column, or listed if large. */
export function BandHints({ bands, work, current }: Props): ReactElement {
  const { cramped } = useAppearance();
  return (
    <View style={!cramped && styles.row}>
      {bands.map((band) => (
        <BandHint
          key={band.index}
          band={band}
          openMin={current === undefined ? null : openMinutes(band, work)}
          isNow={band.index === current}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  column: { flex: 1, gap: 1 },
  line: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.lg },
});
