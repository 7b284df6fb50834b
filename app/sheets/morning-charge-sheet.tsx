import { useState, type ReactElement } from "react";

import { ChargePreview } from "@/components/ridge/charge-preview";
import { FormFooter } from "@/components/ui/form-footer";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useLeave } from "@/hooks/use-leave";
import { useSave } from "@/hooks/use-save";
import { useActions, usePlanner } from "@/hooks/use-stores";
import type { Charge } from "@/rules/records";

export function MorningChargeSheet(): ReactElement {
  const actions = useActions();
  const leave = useLeave();
  const { error, submit } = useSave();
  const day = usePlanner(({ planner }) => planner.open?.day);
  const [charge, setCharge] = useState<Charge>(day?.morningCharge ?? "steady");
  const footer = (
    <FormFooter
      error={error}
      confirm="Save"
      onCancel={leave}
      onConfirm={() => submit(() => actions.changeMorningCharge(charge), leave)}
    />
  );
  return (
    <Sheet title="Change morning charge" onDismiss={leave} footer={footer}>
      <ChargePreview charge={charge} preference={day?.preference} onChange={setCharge} />
      <Text size="small" tone="quiet">
        Pinned and done work stays where it is. The rest is seated again.
      </Text>
    </Sheet>
  );
}
