import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";

import { TOUCH } from "@/constants/sizes";
import { usePalette } from "@/hooks/use-appearance";
import { spellDate } from "@/utils/dates";

import { useInputStyles } from "./input-styles";
import type { PickerProps } from "./picker-props";
import { Text } from "./text";
import { Touch } from "./touch";

/** The phone's own date or time picker. */
export function Picker({ label, mode, value, onChange }: PickerProps): ReactElement {
  const { box } = useInputStyles();
  const { accent } = usePalette();
  const isDate = mode === "date";
  // The picker deals in instants. Pinning it to UTC makes an instant's digits the value itself,
  // whatever the phone's zone and its clock changes.
  const shared = {
    mode,
    timeZoneName: "UTC",
    value: new Date(isDate ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(isDate ? picked.toISOString().slice(0, 10) : picked.toISOString().slice(11, 16)),
  };

  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        {...shared}
        display="compact"
        accentColor={accent}
        accessibilityLabel={label}
        style={styles.compact}
      />
    );
  }
  const shown = isDate ? spellDate(value, "full") : value;
  return (
    <Touch
      label={label}
      accessibilityValue={{ text: shown }}
      onPress={() => DateTimePickerAndroid.open({ ...shared, is24Hour: true })}
      style={box}
    >
      <Text>{shown}</Text>
    </Touch>
  );
}

const styles = StyleSheet.create({ compact: { alignSelf: "flex-start", minHeight: TOUCH } });
