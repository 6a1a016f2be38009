import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ChipButton } from "@/components/ui/ChipButton";
import { SYMPTOM_LABELS } from "@/constants/text/spot";
import { SYMPTOM_TEXT } from "@/constants/text/symptoms";
import { SPACING } from "@/constants/theme";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import { SYMPTOM_KINDS, type SymptomKind } from "@/types/symptom";

import { SYMPTOM_ICONS } from "./symptomIcons";

const MIN_THREE_COLUMN_WIDTH = 340;

interface SymptomPickerProps {
  value: SymptomKind[];
  /** Receives the kinds in the order of `SYMPTOM_KINDS`. */
  onChange: (value: SymptomKind[]) => void;
}

export function SymptomPicker({ value, onChange }: SymptomPickerProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { width, onLayout } = useLayoutSize();
  const flexBasis = width / fontScale >= MIN_THREE_COLUMN_WIDTH ? "31%" : "48%";

  function toggleKind(toggledKind: SymptomKind): void {
    onChange(
      SYMPTOM_KINDS.filter((kind) =>
        kind === toggledKind ? !value.includes(kind) : value.includes(kind),
      ),
    );
  }

  return (
    <View
      role="group"
      aria-label={SYMPTOM_TEXT.pickerLabel}
      onLayout={onLayout}
      style={styles.chips}
    >
      {SYMPTOM_KINDS.map((kind) => (
        <ChipButton
          key={kind}
          label={SYMPTOM_LABELS[kind]}
          icon={SYMPTOM_ICONS[kind]}
          isSelected={value.includes(kind)}
          onPress={() => toggleKind(kind)}
          style={[styles.chip, { flexBasis }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  chip: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
