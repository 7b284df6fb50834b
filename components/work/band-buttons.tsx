import type { ReactElement } from "react";
import { View } from "react-native";

import { Field } from "@/components/ui/field";
import { Text } from "@/components/ui/text";
import { Touch } from "@/components/ui/touch";
import { RADIUS, SPACE } from "@/constants/sizes";
import { paletteStyles, useAppearance } from "@/hooks/use-appearance";
import type { Plan } from "@/rules/planner";
import { openMinutes } from "@/rules/seating";
import { bandName, describeRoom } from "@/rules/wording";

interface Props {
  readonly plan: Plan;
  readonly seat: number | null;
  readonly onMove: (bandIndex: number) => void;
}

/** Move to band: the six bands, each with its open minutes. */
export function BandButtons({ plan, seat, onMove }: Props): ReactElement {
  const styles = useStyles();
  const { cramped } = useAppearance();
  return (
    <Field label="Move to band" aside="Moving pins it">
      <View style={styles.grid}>
        {plan.bands.map((band) => {
          const openMin = openMinutes(band, plan.work);
          const here = band.index === seat;
          const name = bandName(band.index);
          return (
            <Touch
              key={band.index}
              label={`${name}, elevation ${band.elevation}, ${describeRoom(openMin)}${here ? ", current seat" : ""}`}
              onPress={() => onMove(band.index)}
              style={[styles.band, cramped && styles.wide, here && styles.here]}
            >
              <Text size="small" bold centred>{`${name} ▲${band.elevation}`}</Text>
              <Text size="caption" centred tone={openMin < 0 ? "error" : "quiet"}>
                {describeRoom(openMin)}
              </Text>
            </Touch>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = paletteStyles((palette) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  band: {
    flexGrow: 1,
    flexBasis: "30%",
    justifyContent: "center",
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.quiet,
  },
  wide: { flexBasis: "100%" },
  here: { borderWidth: 2, borderColor: palette.accent, backgroundColor: palette.wash },
}));
