import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { useCallback, useEffect, useRef, useState, type ReactElement } from "react";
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
  // On Android, a new `value` or callback identity reopens the dialog and resets the selection.
  const [initialValue] = useState(value);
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
      value={Platform.OS === "android" ? initialValue : value}
      maximumDate={maximumDate}
      display={Platform.OS === "ios" ? "spinner" : "default"}
      accessibilityLabel={accessibilityLabel}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
      // A dialog that fails to open must count as closed, or it could never be opened again.
      onError={handleDismiss}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
