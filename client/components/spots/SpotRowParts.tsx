import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AttentionChip } from "@/components/attention/AttentionChip";
import type { IconName } from "@/components/ui/Icon";
import { IconLabel } from "@/components/ui/IconLabel";
import { SPACING } from "@/constants/theme";
import type { UrgencyAppearance } from "@/constants/urgencyAppearances";
import { useTheme } from "@/hooks/ui/useTheme";
import type { Attention } from "@/types/attention";

interface SpotStatusLineProps {
  attention: Attention;
  isOverdue: boolean;
  reminderText: string | null;
}

export function SpotStatusLine({
  attention,
  isOverdue,
  reminderText,
}: SpotStatusLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <AttentionChip attention={attention} />
      {reminderText && (
        <IconLabel
          icon="bell"
          text={reminderText}
          variant={isOverdue ? "captionStrong" : "caption"}
          color={isOverdue ? "moderate" : "textMuted"}
          style={styles.reminder}
        />
      )}
    </View>
  );
}

/** A notice across the bottom of a `SpotRow`. */
export function SpotRowBanner({
  text,
  icon,
  color,
  fill,
}: Omit<UrgencyAppearance, "icon"> & { icon: IconName; text: string }): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <IconLabel icon={icon} text={text} variant="captionStrong" color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.xs,
    marginTop: SPACING.xs,
  },
  reminder: { marginLeft: "auto" },
  banner: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
