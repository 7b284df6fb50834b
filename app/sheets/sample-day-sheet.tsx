import type { ReactElement } from "react";

import { Confirmation } from "@/components/ui/confirmation";
import { useActions } from "@/hooks/use-stores";
import { SAMPLE_WORK } from "@/rules/sample-day";

export function SampleDaySheet(): ReactElement {
  const { fillSampleDay } = useActions();
  return (
    <Confirmation
      title={`Add ${SAMPLE_WORK.length} sample items to today?`}
      change={fillSampleDay}
    />
  );
}
