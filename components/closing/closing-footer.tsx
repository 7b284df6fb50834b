import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { FormFooter } from "@/components/ui/form-footer";
import { Text } from "@/components/ui/text";
import { useDraft } from "@/hooks/use-stores";
import { missingFrom, tallyOf } from "@/rules/draft";
import type { Plan } from "@/rules/planner";
import type { LocalDate } from "@/utils/dates";

interface Props {
  readonly plan: Plan;
  readonly carryTo: LocalDate;
  readonly error: string | null;
  readonly onCancel: () => void;
  readonly onConfirm: () => void;
}

/** The tally, what is still missing, and Confirm. */
export function ClosingFooter({ plan, carryTo, error, onCancel, onConfirm }: Props): ReactElement {
  const tally = useDraft(({ draft }) => tallyOf(plan, draft.decisions, carryTo));
  const missing = useDraft(({ draft }) => missingFrom(plan, draft, carryTo));
  const draftProblem = useDraft(({ problem }) => problem);
  // Pressing Confirm too early turns what is missing into an error, until that changes.
  const [refused, setRefused] = useState<string | null>(null);
  const refusal = refused === missing ? missing : null;
  return (
    <>
      <View>
        <Text size="small" tone="quiet" centred>
          {tally}
        </Text>
        <Text size="small" tone="quiet" centred>
          {"A closed day can't be changed."}
        </Text>
      </View>
      {missing && !refusal && (
        <Text size="small" bold centred>
          {missing}
        </Text>
      )}
      <FormFooter
        error={refusal ?? error ?? draftProblem}
        kind={missing ? "waiting" : "primary"}
        onCancel={onCancel}
        onConfirm={missing ? () => setRefused(missing) : onConfirm}
      />
    </>
  );
}
