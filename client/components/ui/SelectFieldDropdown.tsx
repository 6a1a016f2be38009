import { Picker } from "@react-native-picker/picker";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SIZES, SPACING, TYPOGRAPHY } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";

import { FieldLayout } from "./FieldLayout";
import type { SelectFieldProps } from "./selectFieldProps";

const PLACEHOLDER_VALUE = "";

export function SelectFieldDropdown<Value extends string | number>({
  options,
  value,
  placeholder,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const { colors, controlFill } = useTheme();
  const borderColor = fieldProps.error === undefined ? colors.transparent : colors.destructive;
  const color = value === null ? colors.textMuted : colors.textPrimary;

  function handleValueChange(pickedValue: string): void {
    const option = options.find((candidate) => String(candidate.value) === pickedValue);
    if (option && option.value !== value) onChange(option.value);
  }

  return (
    <FieldLayout {...fieldProps}>
      <View style={[styles.frame, { backgroundColor: controlFill, borderColor }]}>
        <Picker
          accessibilityLabel={fieldProps.label}
          prompt={fieldProps.label}
          dropdownIconColor={colors.textMuted}
          selectedValue={String(value ?? PLACEHOLDER_VALUE)}
          onValueChange={handleValueChange}
          style={[styles.picker, styles.font, { color, backgroundColor: controlFill }]}
        >
          {/* Android selects by index, so removing this item would shift the selection. */}
          {placeholder !== undefined && (
            <Picker.Item
              value={PLACEHOLDER_VALUE}
              label={placeholder}
              enabled={value === null}
              style={styles.font}
            />
          )}
          {options.map((option) => (
            <Picker.Item
              key={option.value}
              value={String(option.value)}
              label={option.label}
              style={styles.font}
            />
          ))}
        </Picker>
      </View>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: SPACING.sm + SPACING.xxs,
    borderRadius: RADII.input,
    borderWidth: SIZES.border,
  },
  picker: { minHeight: SIZES.touchTarget, borderWidth: 0 },
  // The Android picker reads its font from assets/fonts, where the expo-font plugin copies it.
  font: { fontFamily: TYPOGRAPHY.body.fontFamily, fontSize: TYPOGRAPHY.body.fontSize },
});
