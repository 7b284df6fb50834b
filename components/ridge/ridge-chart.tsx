import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { RADIUS, SPACE } from "@/constants/sizes";
import { paletteStyles } from "@/hooks/use-appearance";
import type { BandShape } from "@/rules/contour";
import type { WorkItem } from "@/rules/records";
import { seatedWork } from "@/rules/seating";
import { describeContour } from "@/rules/wording";

import { BandHints } from "./band-hints";
import { columnHeight, slotBottom, slotsOf, spotOf, spotStyle } from "./chart-geometry";
import { Chip } from "./chip";
import { Columns } from "./columns";

interface Props {
  readonly bands: readonly BandShape[];
  readonly work: readonly WorkItem[];
  /** The current band's index. Only an open day has one, and only then is open time shown. */
  readonly current?: number;
  readonly onOpen?: (id: string) => void;
}

/** The columns, the chips seated in them, and the hints beneath. */
export function RidgeChart({ bands, work, current, onOpen }: Props): ReactElement {
  const styles = useStyles();
  const seated = seatedWork(work);

  // One flat list keyed by item, so that a chip keeps its identity when it changes band.
  const chips = bands.flatMap((band, column) => {
    const items = seated.filter((item) => item.bandIndex === band.index);
    const shown = items.length > slotsOf(band) ? items.slice(0, slotsOf(band) - 1) : items;
    const at = (slot: number) => spotOf(column, bands.length, slotBottom(slot));
    const own = shown.map(({ id, title, status }, slot) => (
      <Chip key={id} id={id} text={title} done={status === "done"} onOpen={onOpen} {...at(slot)} />
    ));
    const more = `more-${band.index}`;
    const hidden = items.length - shown.length;
    return hidden > 0
      ? [...own, <Chip key={more} id={more} text={`+${hidden}`} {...at(shown.length)} />]
      : own;
  });

  const nowColumn = bands.findIndex((band) => band.index === current);
  const nowBand = bands[nowColumn];

  return (
    <View style={styles.chart}>
      <View>
        <Columns bands={bands} label={describeContour(bands, work)} />
        <View aria-hidden style={styles.overlay}>
          {chips}
          {nowBand && (
            <View
              style={[
                styles.now,
                spotStyle(spotOf(nowColumn, bands.length, columnHeight(nowBand) + 2)),
              ]}
            >
              <Text bold tone="onAccent" allowFontScaling={false} style={styles.nowText}>
                now
              </Text>
            </View>
          )}
        </View>
      </View>
      <BandHints bands={bands} work={work} current={current} />
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  chart: { gap: SPACE.xs },
  overlay: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 },
  now: { position: "absolute", alignItems: "center" },
  nowText: {
    overflow: "hidden",
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: palette.now,
    fontSize: 11,
    lineHeight: 16,
  },
}));
