import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import {
  formatDueItems,
  SKIN_CHECK_CARD_TEXT,
  SKIN_CHECK_TITLES,
} from "@/constants/text/skinCheck";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { type SkinCheckState, useSkinCheckState } from "@/hooks/skinCheck/useSkinCheckState";
import { useTheme } from "@/hooks/ui/useTheme";
import { filterByScope, isItemTracked } from "@/lib/rules/skinCheck/skinCheckItems";

/** Filled when something is due or a check is unfinished. Renders nothing with nothing to check. */
export function SkinCheckCard(): ReactElement | null {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { state } = useSkinCheckState();
  const content = state && getCardContent(state);
  if (!content) return null;

  const { subtitle, icon, isProminent } = content;
  const title = SKIN_CHECK_TITLES.SkinCheck;

  return (
    <SpringPressable
      aria-label={`${title}, ${subtitle}`}
      onPress={() => navigation.navigate("SkinCheck")}
      style={[styles.card, { backgroundColor: isProminent ? colors.accent : colors.surface }]}
    >
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isProminent ? "onAccent" : "textPrimary"}>
          {title}
        </AppText>
        <AppText variant="caption" color={isProminent ? "onAccent" : "textMuted"}>
          {subtitle}
        </AppText>
      </View>
      <View
        style={[
          styles.icon,
          { backgroundColor: isProminent ? colors.onAccent : colors.accentMuted },
        ]}
      >
        <Icon name={icon} color="accent" />
      </View>
    </SpringPressable>
  );
}

interface CardContent {
  subtitle: string;
  icon: IconName;
  isProminent: boolean;
}

function getCardContent({ items, progress }: SkinCheckState): CardContent | null {
  if (progress !== null) {
    const { steps, currentStep } = progress;
    const completeCount = steps.filter(({ isComplete }) => isComplete).length;
    const subtitle =
      currentStep === null
        ? SKIN_CHECK_CARD_TEXT.seeSummary
        : SKIN_CHECK_CARD_TEXT.formatContinue(completeCount, steps.length);
    return { subtitle, icon: "arrow-right", isProminent: true };
  }
  const dueItems = filterByScope(items, "due");
  if (dueItems.length > 0) {
    return { subtitle: formatDueItems(dueItems), icon: "camera", isProminent: true };
  }
  if (!items.some(isItemTracked)) return null;
  return { subtitle: SKIN_CHECK_CARD_TEXT.nothingDue, icon: "camera", isProminent: false };
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.md,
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
