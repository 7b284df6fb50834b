import type { ReactElement } from "react";
import { View } from "react-native";

import { Heading } from "@/components/ui/heading";
import { useLineStyles } from "@/components/ui/line-styles";
import { Text } from "@/components/ui/text";
import { spellDate, type Month } from "@/utils/dates";

interface Props {
  readonly month: Month;
  readonly damaged: boolean;
}

export function MonthRow({ month, damaged }: Props): ReactElement {
  const { padded } = useLineStyles();
  const name = spellDate(month, "monthYear");
  return (
    <View>
      <Heading text={name} />
      {damaged && (
        <Text size="small" tone="error" style={padded}>
          {`Some days of ${name} can't be read. Their saved data has been left as it is.`}
        </Text>
      )}
    </View>
  );
}
