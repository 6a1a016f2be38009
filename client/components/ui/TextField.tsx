import { type ReactElement, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { MAX_FONT_SCALE, RADII, SIZES, SPACING, TYPOGRAPHY } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";

import { FieldLayout, type FieldProps } from "./FieldLayout";

interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, controlFill } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.transparent;

  return (
    <FieldLayout label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {
            color: colors.textPrimary,
            backgroundColor: controlFill,
            borderColor: error === undefined ? validBorderColor : colors.destructive,
          },
          style,
        ]}
      />
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: SIZES.input,
    paddingHorizontal: SPACING.lg - SIZES.border,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
    borderWidth: SIZES.border,
    // The border is the focus indicator.
    outlineStyle: "solid",
    outlineWidth: 0,
    // No lineHeight: iOS shifts single-line input text off center with one.
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multiline: {
    minHeight: 2 * SIZES.input,
    maxHeight: 4 * SIZES.input,
    paddingTop: SPACING.md,
    textAlignVertical: "top",
  },
});
