import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_WIDTH, SPACE } from "@/constants/sizes";
import { usePalette } from "@/hooks/use-appearance";
import { useLeave } from "@/hooks/use-leave";

import { Icon } from "./icon";
import { Text } from "./text";
import { Touch } from "./touch";

export function BackLink({ to }: { readonly to: string }): ReactElement {
  const leave = useLeave();
  return (
    <View style={styles.bar}>
      <Touch label={`Back to ${to}`} onPress={leave} style={styles.link}>
        <Icon name="chevron-left" color={usePalette().accent} />
        <Text bold tone="accent">
          {to}
        </Text>
      </Touch>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: "center", alignItems: "flex-start", width: "100%", maxWidth: MAX_WIDTH },
  link: { flexDirection: "row", alignItems: "center", paddingRight: SPACE.lg },
});
