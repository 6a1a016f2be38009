import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { CheckIndicator } from "@/components/ui/CheckIndicator";
import { FieldLayout } from "@/components/ui/FieldLayout";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { VISIT_OUTCOME_EFFECTS, VISIT_OUTCOME_LABELS, VISIT_TEXT } from "@/constants/text/visits";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useHaptics } from "@/hooks/ui/useHaptics";
import { useTheme } from "@/hooks/ui/useTheme";
import { type VisitOutcome, visitSchema } from "@/types/visit";

interface VisitOutcomePickerProps {
  value: VisitOutcome;
  onChange: (outcome: VisitOutcome) => void;
}

export function VisitOutcomePicker({ value, onChange }: VisitOutcomePickerProps): ReactElement {
  const { colors, controlFill } = useTheme();
  const { playSelection } = useHaptics();

  return (
    <FieldLayout label={VISIT_TEXT.outcome}>
      <View role="radiogroup" aria-label={VISIT_TEXT.outcome} style={styles.options}>
        {visitSchema.shape.outcome.options.map((outcome) => (
          <SpringPressable
            key={outcome}
            role="radio"
            aria-label={`${VISIT_OUTCOME_LABELS[outcome]}. ${VISIT_OUTCOME_EFFECTS[outcome]}`}
            aria-checked={outcome === value}
            onPress={() => {
              playSelection();
              onChange(outcome);
            }}
            style={[
              styles.option,
              {
                backgroundColor: controlFill,
                borderColor: outcome === value ? colors.accent : colors.transparent,
              },
            ]}
          >
            <View style={styles.text}>
              <AppText variant="bodyStrong">{VISIT_OUTCOME_LABELS[outcome]}</AppText>
              <AppText variant="caption" color="textMuted">
                {VISIT_OUTCOME_EFFECTS[outcome]}
              </AppText>
            </View>
            <CheckIndicator isRound isChecked={outcome === value} />
          </SpringPressable>
        ))}
      </View>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.row,
    borderWidth: SIZES.border,
  },
  text: { flex: 1, gap: SPACING.xs },
});
