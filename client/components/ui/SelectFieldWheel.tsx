import { Picker } from "@react-native-picker/picker";
import { type ReactElement, useState } from "react";

import { COMMON_TEXT } from "@/constants/text/common";
import { FONTS, TYPOGRAPHY } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";

import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";
import { FieldButton } from "./FieldButton";
import type { SelectFieldProps } from "./selectFieldProps";

export function SelectFieldWheel<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const [draftIndex, setDraftIndex] = useState(0);
  const selectedIndex = options.findIndex((option) => option.value === value);

  function openSheet(): void {
    setDraftIndex(Math.max(selectedIndex, 0));
    setIsOpen(true);
  }

  function commitDraft(): void {
    setIsOpen(false);
    if (draftIndex !== selectedIndex) onChange(options[draftIndex].value);
  }

  return (
    <>
      <FieldButton
        {...fieldProps}
        icon="chevron-down"
        valueText={options[selectedIndex]?.label ?? null}
        onPress={openSheet}
      />
      <BottomSheet
        isVisible={isOpen}
        title={fieldProps.label}
        onClose={() => setIsOpen(false)}
        footer={<Button label={COMMON_TEXT.done} onPress={commitDraft} />}
      >
        <Picker
          accessibilityLabel={fieldProps.label}
          selectedValue={options[draftIndex].value}
          onValueChange={(_value, index) => setDraftIndex(index)}
          itemStyle={{
            color: colors.textPrimary,
            fontFamily: FONTS.regular,
            fontSize: TYPOGRAPHY.heading.fontSize,
          }}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} value={option.value} label={option.label} />
          ))}
        </Picker>
      </BottomSheet>
    </>
  );
}
