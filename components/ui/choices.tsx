import type { ReactElement } from "react";
import { View } from "react-native";

import { RADIUS, SPACE } from "@/constants/sizes";
import { paletteStyles, useAppearance } from "@/hooks/use-appearance";

import { Text } from "./text";
import { Touch } from "./touch";

export interface Choice<T> {
  readonly value: T;
  readonly label: string;
}

interface Props<T> {
  readonly label: string;
  readonly choices: readonly Choice<T>[];
  readonly value: T | null | undefined;
  readonly onChange: (value: T) => void;
}

/** The narrowest that a pill gets, at normal text size, before its row wraps. */
const BASIS = 66;

export function choicesOf<T extends string>(names: Record<T, string>): Choice<T>[] {
  return (Object.keys(names) as T[]).map((value) => ({ value, label: names[value] }));
}

/** A radio group drawn as pills. */
export function Choices<T>({ label, choices, value, onChange }: Props<T>): ReactElement {
  const styles = useStyles();
  const { textScale } = useAppearance();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Touch
            key={choice.label}
            role="radio"
            label={choice.label}
            // VoiceOver does not read a group's name, so each pill repeats it.
            accessibilityHint={label}
            aria-checked={chosen}
            onPress={() => onChange(choice.value)}
            style={[styles.pill, chosen && styles.chosen, { flexBasis: BASIS * textScale }]}
          >
            <Text size="small" centred bold={chosen} tone={chosen ? "onAccent" : "text"}>
              {choice.label}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  pill: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "center",
    padding: SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.quiet,
  },
  chosen: { backgroundColor: palette.accent, borderColor: palette.accent },
}));
