import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SYMPTOM_ICONS } from "@/components/symptoms/symptomIcons";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { formatDate } from "@/constants/text/formats";
import { formatSymptoms } from "@/constants/text/spot";
import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useThumbnailSize } from "@/hooks/ui/useIsNarrow";
import { useTheme } from "@/hooks/ui/useTheme";
import type { SymptomEntry } from "@/lib/rules/spotDetail/timelineEntries";

export function TimelineSymptomRow({ entry }: { entry: SymptomEntry }): ReactElement {
  const { colors } = useTheme();
  const thumbnailSize = useThumbnailSize();
  const isCleared = entry.type === "symptomsCleared";
  const formatTitle = isCleared ? SPOT_DETAIL_TEXT.formatCleared : SPOT_DETAIL_TEXT.formatLogged;

  return (
    <View accessible style={styles.row}>
      <View style={[styles.iconColumn, { width: thumbnailSize }]}>
        <View
          style={[
            styles.icon,
            { backgroundColor: isCleared ? colors.surface : colors.elevatedFill },
          ]}
        >
          <Icon
            name={SYMPTOM_ICONS[entry.symptomKinds[0]]}
            color={isCleared ? "textMuted" : "elevated"}
          />
        </View>
      </View>
      <View style={styles.text}>
        <AppText variant="smallStrong">{formatDate(entry.date)}</AppText>
        <AppText variant="small" color="textMuted">
          {formatTitle(formatSymptoms(entry.symptomKinds))}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  iconColumn: { alignItems: "center" },
  icon: {
    width: SIZES.thumbnailSmall,
    height: SIZES.thumbnailSmall,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  text: { flex: 1 },
});
