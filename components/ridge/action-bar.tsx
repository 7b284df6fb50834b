import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button, ButtonRow } from "@/components/ui/button";
import { ErrorLine } from "@/components/ui/error-line";
import { Icon } from "@/components/ui/icon";
import { useLineStyles } from "@/components/ui/line-styles";
import { Touch } from "@/components/ui/touch";
import { MAX_WIDTH, SPACE } from "@/constants/sizes";
import { paletteStyles, usePalette } from "@/hooks/use-appearance";

interface Props {
  /** Null when the day on the Ridge is closed, which leaves only sharing. */
  readonly openDayId: string | null;
  readonly error: string | null;
  readonly onShare: () => void;
}

export function ActionBar({ openDayId, error, onShare }: Props): ReactElement {
  const styles = useStyles();
  const lines = useLineStyles();
  const { onAccent } = usePalette();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <ErrorLine message={error} centred />
      <View style={[lines.row, styles.actions]}>
        <View style={lines.fill}>
          <ButtonRow>
            <Button label="Share snapshot" onPress={onShare} />
            {openDayId && (
              <Button
                label="Close day"
                kind="primary"
                onPress={() => navigation.navigate("CloseDay", { dayId: openDayId })}
              />
            )}
          </ButtonRow>
        </View>
        {openDayId && (
          <Touch
            label="Add work"
            onPress={() => navigation.navigate("EditWork")}
            style={styles.add}
          >
            <Icon name="add" size={28} color={onAccent} />
          </Touch>
        )}
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  bar: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.page,
  },
  actions: { alignSelf: "center", width: "100%", maxWidth: MAX_WIDTH },
  add: {
    width: 52,
    height: 52,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 26,
    backgroundColor: palette.now,
    boxShadow: palette.shadow,
  },
}));
