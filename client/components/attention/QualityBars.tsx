import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ExplainedValue } from "@/components/ui/ExplainedValue";
import { IconLabel } from "@/components/ui/IconLabel";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { ATTENTION_TEXT } from "@/constants/text/attention";
import { COMMON_TEXT } from "@/constants/text/common";
import { formatFraction } from "@/constants/text/formats";
import { SIZES, SPACING } from "@/constants/theme";
import { MIN_COMPARABILITY, MIN_CONTOUR_CONFIDENCE } from "@/constants/thresholds";

interface QualityBarsProps {
  /** Both are 0–1. */
  confidence: number;
  /** Null hides the bar. */
  comparability: number | null;
  /** The user drew the contour, so it has no confidence to show. */
  isTraced: boolean;
}

export function QualityBars({
  confidence,
  comparability,
  isTraced,
}: QualityBarsProps): ReactElement {
  return (
    <View style={styles.bars}>
      {isTraced ? (
        <View style={styles.bar}>
          <IconLabel
            icon="edit-3"
            text={ATTENTION_TEXT.traced}
            variant="captionStrong"
            color="textPrimary"
          />
        </View>
      ) : (
        <QualityBar
          label={COMMON_TEXT.confidence}
          explanation={COMMON_TEXT.confidenceExplanation}
          fraction={confidence}
          minimum={MIN_CONTOUR_CONFIDENCE}
        />
      )}
      {comparability !== null && (
        <QualityBar
          label={COMMON_TEXT.comparability}
          explanation={COMMON_TEXT.comparabilityExplanation}
          fraction={comparability}
          minimum={MIN_COMPARABILITY}
        />
      )}
    </View>
  );
}

interface QualityBarProps {
  label: string;
  explanation: string;
  fraction: number;
  minimum: number;
}

function QualityBar({ label, explanation, fraction, minimum }: QualityBarProps): ReactElement {
  const value = formatFraction(fraction);

  return (
    <ExplainedValue metric={{ label, value, explanation }} style={styles.bar}>
      <View style={styles.labels}>
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
        <AppText variant="captionStrong">{value}</AppText>
      </View>
      <ProgressBar
        label={null}
        fraction={fraction}
        color={fraction < minimum ? "moderate" : "accent"}
      />
    </ExplainedValue>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.xl },
  bar: {
    flexGrow: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  labels: { flexDirection: "row", justifyContent: "space-between", gap: SPACING.xs },
});
