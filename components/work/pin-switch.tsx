import type { ReactElement } from "react";
import { View } from "react-native";

import { useLineStyles } from "@/components/ui/line-styles";
import { Text } from "@/components/ui/text";
import { Touch } from "@/components/ui/touch";
import { paletteStyles } from "@/hooks/use-appearance";

interface Props {
  readonly pinned: boolean;
  readonly onChange: (pinned: boolean) => void;
}

/** The whole row is the switch, since the stock one is smaller than a thumb. */
export function PinSwitch({ pinned, onChange }: Props): ReactElement {
  const lines = useLineStyles();
  const styles = useStyles();
  return (
    <Touch
      role="switch"
      label="Pinned"
      aria-checked={pinned}
      onPress={() => onChange(!pinned)}
      style={lines.row}
    >
      <View style={lines.fill}>
        <Text bold>Pinned</Text>
        <Text size="caption" tone="quiet">
          Stays in its band when the morning charge changes
        </Text>
      </View>
      <View style={[styles.track, pinned && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touch>
  );
}

const useStyles = paletteStyles((palette) => ({
  track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: palette.quiet },
  on: { alignItems: "flex-end", backgroundColor: palette.accent },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: palette.page },
}));
