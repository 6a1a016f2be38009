import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ChipButton } from "@/components/ChipButton";
import { SYMPTOM_LABELS } from "@/constants/text/spot";
import { SYMPTOM_TEXT } from "@/constants/text/symptoms";
import { SPACING } from "@/constants/theme";
import { SYMPTOM_KINDS, type SymptomKind } from "@/types/symptom";

import { SYMPTOM_ICONS } from "./symptomIcons";

interface SymptomPickerProps {
  value: SymptomKind[];
  /** Receives the kinds in the order of `SYMPTOM_KINDS`. */
  onChange: (value: SymptomKind[]) => void;
}

export function SymptomPicker({ value, onChange }: SymptomPickerProps): ReactElement {
  function toggleKind(toggledKind: SymptomKind): void {
    onChange(
      SYMPTOM_KINDS.filter((kind) =>
        kind === toggledKind ? !value.includes(kind) : value.includes(kind),
      ),
    );
  }

  return (
    <View role="group" aria-label={SYMPTOM_TEXT.pickerLabel} style={styles.chips}>
      {SYMPTOM_KINDS.map((kind) => (
        <ChipButton
          key={kind}
          label={SYMPTOM_LABELS[kind]}
          icon={SYMPTOM_ICONS[kind]}
          isSelected={value.includes(kind)}
          onPress={() => toggleKind(kind)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  chip: { flexGrow: 1, minWidth: "30%", paddingHorizontal: SPACING.md },
});
