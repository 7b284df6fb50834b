import { useState, type ReactElement } from "react";

import { ChargePreview } from "@/components/ridge/charge-preview";
import { FormFooter } from "@/components/ui/form-footer";
import { Sheet } from "@/components/ui/sheet";
import { useLeave } from "@/hooks/use-leave";
import { useSave } from "@/hooks/use-save";
import { useActions, useToday } from "@/hooks/use-stores";
import type { Charge } from "@/rules/records";
import { spellDate } from "@/utils/dates";

import type { RouteProps } from "../routes";

export function OpenDaySheet({ navigation }: RouteProps<"OpenDay">): ReactElement {
  const actions = useActions();
  const leave = useLeave();
  const today = useToday();
  const { error, submit } = useSave();
  const [charge, setCharge] = useState<Charge>("steady");
  const toRidge = () => navigation.popTo("Tabs", { screen: "Ridge" });
  const footer = (
    <FormFooter
      error={error}
      cancel="Not now"
      confirm="Open day"
      onCancel={leave}
      onConfirm={() => submit(() => actions.openDay(charge), toRidge)}
    />
  );
  return (
    <Sheet title={`Open ${spellDate(today, "long")}`} onDismiss={leave} footer={footer}>
      <ChargePreview charge={charge} onChange={setCharge} />
    </Sheet>
  );
}
