import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { useCallback, useEffect, useRef, type ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";

import type { DateTimePickerProps } from "@/types/services";

export function DateTimePicker({
  mode,
  value,
  maximumDate,
  accessibilityLabel,
  onChange,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  // On Android, a new callback identity reopens the dialog and resets the user's selection.
  const callbacksRef = useRef({ onChange, onDismiss });
  useEffect(() => {
    callbacksRef.current = { onChange, onDismiss };
  });
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => callbacksRef.current.onChange(date),
    [],
  );
  const handleDismiss = useCallback(() => callbacksRef.current.onDismiss(), []);

  return (
    <NativeDateTimePicker
      mode={mode}
      value={value}
      maximumDate={maximumDate}
      display={Platform.OS === "ios" ? "spinner" : "default"}
      accessibilityLabel={accessibilityLabel}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
