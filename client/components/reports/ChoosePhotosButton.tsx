import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { REPORT_BUILDER_TEXT } from "@/constants/text/reports";
import { SIZES, SPACING } from "@/constants/theme";
import type { SpotChoice } from "@/hooks/reports/useReportSelection";
import { useTheme } from "@/hooks/ui/useTheme";

interface ChoosePhotosButtonProps {
  choice: SpotChoice;
  onPress: () => void;
}

export function ChoosePhotosButton({ choice, onPress }: ChoosePhotosButtonProps): ReactElement {
  const { colors } = useTheme();
  const { spot, photoCount } = choice.overview;
  const countText = REPORT_BUILDER_TEXT.formatPhotoCount(choice.photoIds.length, photoCount);

  return (
    <SpringPressable
      aria-label={REPORT_BUILDER_TEXT.formatChoosePhotosLabel(spot.label, countText)}
      onPress={() => onPress()}
      style={[styles.button, { borderColor: colors.divider }]}
    >
      <Icon name="image" size={SIZES.iconMedium} color="accent" />
      <AppText variant="small" style={styles.label}>
        {countText}
      </AppText>
      <Icon name="chevron-right" size={SIZES.iconMedium} color="textMuted" />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    paddingRight: SPACING.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  label: { flex: 1 },
});
