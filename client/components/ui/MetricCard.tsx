import { Fragment, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_COMPACT_FONT_SCALE, SIZES, SPACING, type TextVariant } from "@/constants/theme";
import { useIsNarrow } from "@/hooks/ui/useIsNarrow";
import { useTheme } from "@/hooks/ui/useTheme";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { ExplainedValue, type Metric } from "./ExplainedValue";

export type { Metric };

/** A longer value is a phrase rather than a number, and takes a smaller size. */
const MAX_LARGE_VALUE_LENGTH = 7;
const MAX_LARGE_COLUMN_COUNT = 3;

interface MetricCardProps {
  metrics: Metric[];
  /** Shown below the columns, such as `QualityBars` or a footnote. */
  children?: ReactNode;
}

export function MetricCard({ metrics, children }: MetricCardProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsNarrow() || metrics.length > MAX_LARGE_COLUMN_COUNT;

  return (
    <Card style={styles.card}>
      <View style={styles.columns}>
        {metrics.map((metric, index) => (
          <Fragment key={metric.label}>
            {index > 0 && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
            <ExplainedValue metric={metric} style={styles.column}>
              <View style={styles.value}>
                <AppText
                  variant={getValueVariant(metric.value, isCompact)}
                  align="center"
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                >
                  {metric.value}
                </AppText>
              </View>
              <AppText
                variant="caption"
                color="textMuted"
                align="center"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {metric.label}
              </AppText>
            </ExplainedValue>
          </Fragment>
        ))}
      </View>
      {children}
    </Card>
  );
}

function getValueVariant(value: string, isCompact: boolean): TextVariant {
  if (value.length > MAX_LARGE_VALUE_LENGTH) return "smallStrong";
  return isCompact ? "bodyStrong" : "heading";
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.lg },
  columns: { flexDirection: "row", marginHorizontal: -SPACING.md },
  column: { flex: 1, minHeight: SIZES.input, gap: SPACING.xxs, paddingHorizontal: SPACING.xxs },
  value: { flexGrow: 1, justifyContent: "center" },
  divider: { width: 1 },
});
