import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ExplainedValue } from "@/components/ui/ExplainedValue";
import { IconLabel } from "@/components/ui/IconLabel";
import { ATTENTION_TEXT } from "@/constants/text/attention";
import { COMMON_TEXT } from "@/constants/text/common";
import { formatFraction } from "@/constants/text/formats";
import { SIZES, SPACING } from "@/constants/theme";
import type { PhotoMetrics } from "@/types/photo";

/** The values of `QualityBars` as one line of text. */
export function QualityLine({
  photo: { measurement, comparison },
}: {
  photo: PhotoMetrics;
}): ReactElement {
  const metrics = compact([
    !measurement.isTraced && {
      label: COMMON_TEXT.confidence,
      value: formatFraction(measurement.contourConfidence),
      explanation: COMMON_TEXT.confidenceExplanation,
    },
    comparison && {
      label: COMMON_TEXT.comparability,
      value: formatFraction(comparison.comparability),
      explanation: COMMON_TEXT.comparabilityExplanation,
    },
  ]);

  return (
    <View style={styles.line}>
      {measurement.isTraced && (
        <View style={styles.value}>
          <IconLabel icon="edit-3" text={ATTENTION_TEXT.traced} />
        </View>
      )}
      {metrics.map((metric) => (
        <ExplainedValue key={metric.label} metric={metric} style={styles.value}>
          <IconLabel icon="info" text={`${metric.label} ${metric.value}`} />
        </ExplainedValue>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets are taller than their text, and overlap the margins around the line.
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.md,
    marginVertical: -SPACING.sm,
  },
  value: { minHeight: SIZES.touchTarget, maxWidth: "100%", justifyContent: "center" },
});
