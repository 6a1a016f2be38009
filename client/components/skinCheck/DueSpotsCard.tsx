import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { SKIN_CHECK_TEXT } from "@/constants/text/skinCheck";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";
import { selectDueSpots } from "@/lib/rules/skinCheck/skinCheck";
import type { SpotOverview } from "@/types/spotViews";

export function DueSpotsCard({ spots }: { spots: SpotOverview[] }): ReactElement | null {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const dueCount = selectDueSpots(spots).length;
  if (dueCount === 0) return null;
  const title = SKIN_CHECK_TEXT.formatDueCount(dueCount);

  return (
    <SpringPressable
      aria-label={`${title}, ${SKIN_CHECK_TEXT.start}`}
      onPress={() => navigation.navigate("SkinCheck")}
      style={[styles.card, { backgroundColor: colors.accent }]}
    >
      <View style={styles.text}>
        <AppText variant="subheading" color="onAccent">
          {title}
        </AppText>
        <AppText variant="small" color="onAccent">
          {SKIN_CHECK_TEXT.start}
        </AppText>
      </View>
      <View style={[styles.icon, { backgroundColor: colors.onAccent }]}>
        <Icon name="camera" color="accent" />
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADII.card,
  },
  text: { flex: 1, gap: SPACING.xxs },
  icon: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
