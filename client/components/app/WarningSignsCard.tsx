import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SYMPTOM_ICONS } from "@/components/symptoms/symptomIcons";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { SectionCard } from "@/components/ui/SectionCard";
import { DISCLAIMER_TEXT } from "@/constants/text/disclaimer";
import { SYMPTOM_LABELS } from "@/constants/text/spot";
import { MAX_COMPACT_FONT_SCALE, SPACING } from "@/constants/theme";
import { SYMPTOM_KINDS } from "@/types/symptom";

export function WarningSignsCard(): ReactElement {
  const { fontScale } = useWindowDimensions();
  const minWidth = fontScale > MAX_COMPACT_FONT_SCALE ? "100%" : "50%";

  return (
    <SectionCard title={DISCLAIMER_TEXT.warningSignsTitle}>
      <View style={styles.grid}>
        {SYMPTOM_KINDS.map((kind) => (
          <View key={kind} style={[styles.sign, { minWidth }]}>
            <Icon name={SYMPTOM_ICONS[kind]} color="accent" />
            <AppText>{SYMPTOM_LABELS[kind]}</AppText>
          </View>
        ))}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.lg, paddingVertical: SPACING.xs },
  sign: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
});
