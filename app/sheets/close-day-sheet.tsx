import type { ReactElement } from "react";

import { ClosingFooter } from "@/components/closing/closing-footer";
import { EveningCharge } from "@/components/closing/evening-charge";
import { FitPanel } from "@/components/closing/fit-panel";
import { NoteField } from "@/components/closing/note-field";
import { UnfinishedWork } from "@/components/closing/unfinished-work";
import { Sheet } from "@/components/ui/sheet";
import { useLeave } from "@/hooks/use-leave";
import { useSave } from "@/hooks/use-save";
import { useActions, useToday } from "@/hooks/use-stores";
import { usePlan } from "@/hooks/use-subject";
import { carryDate } from "@/rules/draft";
import { spellDate } from "@/utils/dates";

import type { RouteProps } from "../routes";

export function CloseDaySheet({ navigation, route }: RouteProps<"CloseDay">): ReactElement | null {
  const { dayId } = route.params;
  const actions = useActions();
  const leave = useLeave();
  const today = useToday();
  const { error, submit } = useSave();
  const plan = usePlan(dayId);
  if (!plan) return null;

  const carryTo = carryDate(plan.day, today);
  const toLog = () => navigation.popTo("Tabs", { screen: "Log" });
  const footer = (
    <ClosingFooter
      plan={plan}
      carryTo={carryTo}
      error={error}
      onCancel={leave}
      onConfirm={() => submit(() => actions.closeDay(dayId), toLog)}
    />
  );
  return (
    <Sheet title={`Close ${spellDate(plan.day.date, "long")}`} onDismiss={leave} footer={footer}>
      <FitPanel plan={plan} />
      <EveningCharge morning={plan.day.morningCharge} />
      <UnfinishedWork plan={plan} carryTo={carryTo} />
      <NoteField />
    </Sheet>
  );
}
