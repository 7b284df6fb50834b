import type { ReactElement } from "react";

import { Choices, choicesOf } from "@/components/ui/choices";
import { Field } from "@/components/ui/field";
import { useDraft, useStores } from "@/hooks/use-stores";
import type { Charge } from "@/rules/records";
import { CHARGE_NAMES } from "@/rules/wording";

export function EveningCharge({ morning }: { readonly morning: Charge }): ReactElement {
  const { edit } = useStores().draft;
  const charge = useDraft(({ draft }) => draft.eveningCharge);
  return (
    <Field label="Evening charge" aside={`Morning was ${CHARGE_NAMES[morning]}`}>
      <Choices
        label="Evening charge"
        choices={choicesOf(CHARGE_NAMES)}
        value={charge}
        onChange={(eveningCharge) => edit({ eveningCharge })}
      />
    </Field>
  );
}
