import type { ReactElement } from "react";
import { View } from "react-native";

import { useLineStyles } from "@/components/ui/line-styles";
import { Text, type Tone } from "@/components/ui/text";
import { useAppearance } from "@/hooks/use-appearance";
import type { WorkItem } from "@/rules/records";

const OUTCOMES: Partial<Record<WorkItem["status"], { name: string; tone: Tone }>> = {
  done: { name: "Done", tone: "done" },
  parked: { name: "Parked", tone: "accent" },
  dropped: { name: "Dropped", tone: "quiet" },
};

interface Props {
  readonly item: WorkItem;
  readonly detail: string;
}

/** One item of a closed day: where it sat, how it matched and how it ended. */
export function OutcomeLine({ item, detail }: Props): ReactElement {
  const lines = useLineStyles();
  const { cramped } = useAppearance();
  const outcome = OUTCOMES[item.status];
  const ending = (
    <Text size="small" tone={outcome?.tone}>
      {outcome?.name}
    </Text>
  );
  return (
    <View accessible style={[lines.row, lines.padded, lines.ruled]}>
      <Text size="caption" tone="quiet">
        {item.bandIndex === null ? "–" : item.bandIndex + 1}
      </Text>
      <View style={lines.fill}>
        <Text size="line" italic>
          {item.title}
        </Text>
        <Text size="caption" tone="quiet">
          {detail}
        </Text>
        {cramped && ending}
      </View>
      {!cramped && ending}
    </View>
  );
}
