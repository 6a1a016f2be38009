import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { ATTENTION_TEXT } from "@/constants/text/attention";
import { formatSymptoms } from "@/constants/text/spot";
import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";
import type { SymptomKind } from "@/types/symptom";

/** The text of `SymptomAdvice` in one paragraph, for a screen whose photos must stay in view. */
export function SymptomBanner({ kinds }: { kinds: SymptomKind[] }): ReactElement | null {
  const { colors } = useTheme();
  if (kinds.length === 0) return null;

  return (
    <View style={[styles.banner, { backgroundColor: colors.elevatedFill }]}>
      <Icon name="alert-triangle" color="elevated" />
      <AppText role="alert" variant="smallStrong" color="elevated" style={styles.text}>
        {`${formatSymptoms(kinds)}. `}
        <AppText variant="small" color="elevated">
          {ATTENTION_TEXT.symptomAdvice}
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.row,
  },
  text: { flex: 1 },
});
