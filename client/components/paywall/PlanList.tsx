import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { CheckIndicator } from "@/components/ui/CheckIndicator";
import { Skeleton } from "@/components/ui/Skeleton";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { COMMON_TEXT } from "@/constants/text/common";
import { PAYWALL_TEXT, PLAN_TEXT } from "@/constants/text/paywall";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useHaptics } from "@/hooks/ui/useHaptics";
import { useTheme } from "@/hooks/ui/useTheme";
import type { Plan } from "@/types/entitlement";

const PLAN_HEIGHT = 76;
/** At the default text size. With less room, the price wraps below the title. */
const MIN_TITLE_WIDTH = 112;

interface PlanListProps {
  plans: Plan[];
  selectedPlan: Plan | undefined;
  isDisabled: boolean;
  onSelect: (plan: Plan) => void;
}

export function PlanList({
  plans,
  selectedPlan,
  isDisabled,
  onSelect,
}: PlanListProps): ReactElement {
  const { colors } = useTheme();
  const { playSelection } = useHaptics();
  const { fontScale } = useWindowDimensions();

  return (
    <View role="radiogroup" aria-label={PAYWALL_TEXT.plansLabel} style={styles.list}>
      {plans.map((plan) => {
        const { title, subtitle } = PLAN_TEXT[plan.kind];
        const isSelected = plan.productId === selectedPlan?.productId;
        const borderColor = isSelected ? colors.accent : colors.transparent;
        return (
          <SpringPressable
            key={plan.productId}
            role="radio"
            aria-label={`${title}, ${plan.priceText}, ${subtitle}`}
            aria-checked={isSelected}
            isDisabled={isDisabled}
            onPress={() => {
              playSelection();
              onSelect(plan);
            }}
            style={[styles.plan, { backgroundColor: colors.surface, borderColor }]}
          >
            <CheckIndicator isRound isChecked={isSelected} />
            <View style={styles.details}>
              <View style={[styles.planText, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
                <AppText variant="bodyStrong">{title}</AppText>
                <AppText variant="caption" color="textMuted">
                  {subtitle}
                </AppText>
              </View>
              <AppText variant="bodyStrong">{plan.priceText}</AppText>
            </View>
          </SpringPressable>
        );
      })}
    </View>
  );
}

export function PlanListSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={COMMON_TEXT.loading} style={styles.list}>
      <Skeleton style={styles.skeleton} />
      <Skeleton style={styles.skeleton} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  plan: {
    minHeight: PLAN_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.row,
    borderWidth: SIZES.border,
  },
  details: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.sm,
  },
  planText: { flexGrow: 1, flexShrink: 1, gap: SPACING.xxs },
  skeleton: { height: PLAN_HEIGHT, borderRadius: RADII.row },
});
