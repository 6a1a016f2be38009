import { differenceInCalendarDays } from "date-fns";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { formatMonth, formatShortDate } from "@/constants/text/formats";
import { MAX_COMPACT_FONT_SCALE } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";

const MIN_DAYS_FOR_MONTH_LABELS = 120;
const MIN_WIDTH_FOR_MIDDLE_LABEL = 240;

interface DateAxisProps {
  start: Date;
  end: Date;
  width: number;
}

export function DateAxis({ start, end, width }: DateAxisProps): ReactElement {
  const { clock } = useServices();
  const dayCount = differenceInCalendarDays(end, start);
  const hasMonthLabels = dayCount >= MIN_DAYS_FOR_MONTH_LABELS;
  const middle = new Date((start.getTime() + end.getTime()) / 2);
  const hasMiddleLabel = hasMonthLabels && width >= MIN_WIDTH_FOR_MIDDLE_LABEL;
  const ticks = [
    { date: start, align: "left" as const },
    ...(hasMiddleLabel ? [{ date: middle, align: "center" as const }] : []),
    { date: end, align: "right" as const },
  ];

  return (
    <View style={[styles.axis, { width }]}>
      {ticks.map(({ date, align }) => (
        <AppText
          key={align}
          variant="caption"
          color="textMuted"
          align={align}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {hasMonthLabels ? formatMonth(date) : formatShortDate(date, clock.getNow())}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: "row", alignSelf: "flex-end" },
  label: { flex: 1 },
});
