import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { DateHeader } from "@/components/ridge/date-header";
import { RidgeChart } from "@/components/ridge/ridge-chart";
import { Figures } from "@/components/ui/figures";
import { useLineStyles } from "@/components/ui/line-styles";
import { Text } from "@/components/ui/text";
import { useFirstScreenful } from "@/hooks/use-first-screenful";
import { describeMatch, fitOf } from "@/rules/fit";
import type { ClosedDay } from "@/rules/planner";
import { trayWork } from "@/rules/seating";
import { CHARGE_NAMES, describeLoad, shownFit } from "@/rules/wording";

import { OutcomeLine } from "./outcome-line";

interface Props {
  readonly closed: ClosedDay;
  readonly corner?: ReactNode;
}

/** A closed day, read-only: in the Log, and on the Ridge for the rest of its date. */
export function ClosedDayView({ closed, corner }: Props): ReactElement {
  const { panel } = useLineStyles();
  const { day, bands, work, entry } = closed;
  const outcomes = useFirstScreenful([
    ...fitOf(closed).seats.map((seat) => ({ item: seat.item, detail: describeMatch(seat) })),
    ...trayWork(work).map((item) => ({
      item,
      detail: `${describeLoad(item)} · unseated, not in the fit`,
    })),
  ]);
  const figures = [
    { value: CHARGE_NAMES[day.morningCharge], label: "Morning" },
    { value: day.eveningCharge ? CHARGE_NAMES[day.eveningCharge] : "—", label: "Evening" },
    { value: shownFit(day.fitPct), label: "Fit" },
  ];
  return (
    <>
      <DateHeader date={day.date} corner={corner}>
        <Text
          size="small"
          tone="quiet"
        >{`${entry ? "Closed" : "Skipped"} · ${day.preference} contour`}</Text>
      </DateHeader>
      <Figures figures={figures} />
      <RidgeChart bands={bands} work={work} />
      {day.note && (
        <View style={panel}>
          <Text italic selectable>
            {day.note}
          </Text>
        </View>
      )}
      <View>
        {outcomes.map((outcome) => (
          <OutcomeLine key={outcome.item.id} {...outcome} />
        ))}
      </View>
      {work.length === 0 && (
        <Text size="small" tone="quiet" centred>
          This day had no work, so it has no fit.
        </Text>
      )}
    </>
  );
}
