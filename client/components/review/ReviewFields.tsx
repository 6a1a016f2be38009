import { xor } from "es-toolkit";
import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { ScrollView, StyleSheet, View } from "react-native";

import { SYMPTOM_ICONS } from "@/components/symptoms/symptomIcons";
import { AppText } from "@/components/ui/AppText";
import { ChipButton } from "@/components/ui/ChipButton";
import { DateField } from "@/components/ui/DateField";
import { TextField } from "@/components/ui/TextField";
import { ATTENTION_TEXT } from "@/constants/text/attention";
import { REVIEW_TEXT } from "@/constants/text/review";
import { SYMPTOM_LABELS } from "@/constants/text/spot";
import { SYMPTOM_TEXT } from "@/constants/text/symptoms";
import { MAX_COMPACT_FONT_SCALE, SPACING } from "@/constants/theme";
import type { ReviewFormValues } from "@/hooks/review/useReviewForm";
import { useTheme } from "@/hooks/ui/useTheme";
import { SYMPTOM_KINDS } from "@/types/symptom";

interface ReviewFieldProps {
  control: Control<ReviewFormValues>;
}

export function ReviewNoteField({ control }: ReviewFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: "note" });

  return (
    <TextField
      multiline
      isLabelHidden
      ref={ref}
      label={REVIEW_TEXT.note}
      placeholder={REVIEW_TEXT.notePlaceholder}
      error={fieldState.error?.message}
      value={value}
      onChangeText={onChange}
    />
  );
}

/** One scrolling row, so that it fits in the footer above Save. */
export function ReviewSymptomsField({ control }: ReviewFieldProps): ReactElement {
  const { field } = useController({ control, name: "symptomKinds" });
  const { colors } = useTheme();
  const hasSymptoms = field.value.length > 0;

  return (
    <View
      role="group"
      aria-label={SYMPTOM_TEXT.pickerLabel}
      style={[styles.symptoms, { borderColor: colors.divider }]}
    >
      <AppText
        role={hasSymptoms ? "alert" : undefined}
        variant="captionStrong"
        color={hasSymptoms ? "elevated" : "textMuted"}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {hasSymptoms ? ATTENTION_TEXT.symptomAdvice : REVIEW_TEXT.symptomsTitle}
      </AppText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.chipRow}
        contentContainerStyle={styles.chips}
      >
        {SYMPTOM_KINDS.map((kind) => (
          <ChipButton
            key={kind}
            label={SYMPTOM_LABELS[kind]}
            icon={SYMPTOM_ICONS[kind]}
            isSelected={field.value.includes(kind)}
            onPress={() => field.onChange(xor(field.value, [kind]))}
          />
        ))}
      </ScrollView>
    </View>
  );
}

interface ReviewDateFieldProps {
  control: Control<ReviewFormValues>;
  isFromFileName: boolean;
  isPickerOpen: boolean;
  setIsPickerOpen: (isOpen: boolean) => void;
}

/** The parent owns `isPickerOpen`, so that Save can ask for a missing date. */
export function ReviewDateField({
  control,
  isFromFileName,
  isPickerOpen,
  setIsPickerOpen,
}: ReviewDateFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: "takenAt" });
  const sourceHint = isFromFileName ? REVIEW_TEXT.dateFromFileNameHint : undefined;

  return (
    <DateField
      label={REVIEW_TEXT.date}
      placeholder={REVIEW_TEXT.datePlaceholder}
      pickerTitle={REVIEW_TEXT.dateQuestion}
      hint={field.value === null ? REVIEW_TEXT.dateMissingHint : sourceHint}
      error={fieldState.error?.message}
      value={field.value}
      onChange={field.onChange}
      isPickerOpen={isPickerOpen}
      setIsPickerOpen={setIsPickerOpen}
    />
  );
}

const styles = StyleSheet.create({
  symptoms: {
    gap: SPACING.xs,
    marginHorizontal: -SPACING.gutter,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  chipRow: { marginHorizontal: -SPACING.gutter },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
});
