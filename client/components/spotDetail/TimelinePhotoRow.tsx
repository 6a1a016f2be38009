import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AttentionChip } from "@/components/attention/AttentionChip";
import { StoredPhoto } from "@/components/photos/StoredPhoto";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { IconLabel } from "@/components/ui/IconLabel";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { formatSymptoms } from "@/constants/text/spot";
import { SIZES, SPACING } from "@/constants/theme";
import { useIsNarrow } from "@/hooks/ui/useIsNarrow";
import type { PhotoEntry } from "@/lib/rules/spotDetail/timelineEntries";

import { getTimelineRowText } from "./timelineRowText";

interface TimelinePhotoRowProps {
  entry: PhotoEntry;
  onPress: () => void;
}

export function TimelinePhotoRow({ entry, onPress }: TimelinePhotoRowProps): ReactElement {
  const isNarrow = useIsNarrow();
  const { fontScale } = useWindowDimensions();
  const metricGap = (isNarrow ? SPACING.sm : SPACING.lg) * fontScale;
  const { photo, symptomKinds } = entry;
  const text = getTimelineRowText(entry);
  const hasChip = photo.attention?.status !== "baselineOnly";

  return (
    <SpringPressable
      aria-label={text.accessibilityLabel}
      onPress={() => onPress()}
      style={styles.row}
    >
      <StoredPhoto photo={photo} size="thumbnail" style={styles.thumbnail} />
      <View style={styles.details}>
        <View style={styles.heading}>
          <AppText variant="smallStrong" style={styles.date}>
            {text.date}
          </AppText>
          {text.position && (
            <Badge label={text.position} icon={photo.isBaseline ? "flag" : "rewind"} />
          )}
          {hasChip && photo.attention && <AttentionChip attention={photo.attention} />}
        </View>
        {text.metrics.length > 0 && (
          <View style={[styles.metrics, { columnGap: metricGap }]}>
            {text.metrics.map(({ label, value }) => (
              <View key={label}>
                <AppText variant="smallStrong">{value}</AppText>
                <AppText variant="caption" color="textMuted">
                  {label}
                </AppText>
              </View>
            ))}
          </View>
        )}
        {text.caveats.length > 0 && <IconLabel icon="info" text={text.caveats.join(" · ")} />}
        {symptomKinds.length > 0 && (
          <IconLabel icon="alert-triangle" color="elevated" text={formatSymptoms(symptomKinds)} />
        )}
        {photo.note !== "" && (
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {photo.note}
          </AppText>
        )}
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.md, padding: SPACING.md },
  thumbnail: { width: SIZES.thumbnailNarrow, height: SIZES.thumbnailNarrow },
  details: { flex: 1, justifyContent: "center", gap: SPACING.xs },
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.xs },
  date: { flexGrow: 1 },
  metrics: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.xs },
});
