import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ChipButton } from "@/components/ui/ChipButton";
import { Icon } from "@/components/ui/Icon";
import { formatDate } from "@/constants/text/formats";
import { SYMPTOM_LABELS } from "@/constants/text/spot";
import { SYMPTOM_TEXT } from "@/constants/text/symptoms";
import { SPACING } from "@/constants/theme";
import { useClearSymptom } from "@/hooks/symptoms/queries";
import { useConfirmation } from "@/hooks/ui/useConfirmation";
import { useToast } from "@/hooks/ui/useToast";
import type { TimelineSymptom } from "@/types/spotViews";

import { SYMPTOM_ICONS } from "./symptomIcons";

export function CurrentSymptomRow({ symptom }: { symptom: TimelineSymptom }): ReactElement {
  const clearSymptom = useClearSymptom(symptom.spotId);
  const requestConfirmation = useConfirmation();
  const { showError } = useToast();
  const label = SYMPTOM_LABELS[symptom.kind];

  async function confirmClearing(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: SYMPTOM_TEXT.formatClearTitle(label),
      message: SYMPTOM_TEXT.clearMessage,
      confirmLabel: SYMPTOM_TEXT.clearConfirm,
    });
    if (isConfirmed) clearSymptom.mutate(symptom.kind, { onError: showError });
  }

  return (
    <View style={styles.row}>
      <Icon name={SYMPTOM_ICONS[symptom.kind]} color="elevated" />
      <View style={styles.text}>
        <AppText>{label}</AppText>
        <AppText variant="caption" color="textMuted">
          {SYMPTOM_TEXT.formatSince(formatDate(symptom.loggedOn))}
        </AppText>
      </View>
      <ChipButton
        label={SYMPTOM_TEXT.clear}
        aria-label={SYMPTOM_TEXT.formatClearLabel(label)}
        isDisabled={clearSymptom.isPending}
        onPress={confirmClearing}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
});
