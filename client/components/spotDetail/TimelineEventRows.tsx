import { useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SYMPTOM_ICONS } from "@/components/symptoms/symptomIcons";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { formatDate } from "@/constants/text/formats";
import { formatSymptoms } from "@/constants/text/spot";
import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import { VISIT_SUMMARIES } from "@/constants/text/visits";
import { SIZES, SPACING } from "@/constants/theme";
import type { SymptomEntry } from "@/lib/rules/spotDetail/timelineEntries";
import type { Visit } from "@/types/visit";

import { IconCircle, type IconCircleProps } from "./IconCircle";

export function TimelineSymptomRow({ entry }: { entry: SymptomEntry }): ReactElement {
  const isCleared = entry.type === "symptomsCleared";
  const formatTitle = isCleared ? SPOT_DETAIL_TEXT.formatCleared : SPOT_DETAIL_TEXT.formatLogged;

  return (
    <View accessible style={styles.row}>
      <EventIcon
        icon={SYMPTOM_ICONS[entry.symptomKinds[0]]}
        color={isCleared ? "textMuted" : "elevated"}
        fill={isCleared ? "surfaceRaised" : "elevatedFill"}
      />
      <View style={styles.text}>
        <AppText variant="smallStrong">{formatDate(entry.date)}</AppText>
        <AppText variant="small" color="textMuted">
          {formatTitle(formatSymptoms(entry.symptomKinds))}
        </AppText>
      </View>
    </View>
  );
}

/** Opens the visit, to correct or delete it. */
export function TimelineVisitRow({ visit }: { visit: Visit }): ReactElement {
  const navigation = useNavigation();
  const date = formatDate(visit.visitedOn);
  const summary = VISIT_SUMMARIES[visit.outcome];

  return (
    <SpringPressable
      aria-label={compact([summary, date, visit.note]).join(", ")}
      onPress={() => navigation.navigate("Visit", { spotId: visit.spotId, visitId: visit.id })}
      style={styles.row}
    >
      <EventIcon icon={visit.outcome === "removed" ? "scissors" : "user"} />
      <View style={styles.text}>
        <AppText variant="smallStrong">{date}</AppText>
        <AppText variant="small">{summary}</AppText>
        {visit.note !== "" && (
          <AppText variant="caption" color="textMuted" numberOfLines={3}>
            {visit.note}
          </AppText>
        )}
      </View>
      <Icon name="chevron-right" size={SIZES.iconMedium} color="textMuted" />
    </SpringPressable>
  );
}

/** As wide as a photo row's thumbnail, so that the text of all rows lines up. */
function EventIcon(props: IconCircleProps): ReactElement {
  return (
    <View style={styles.iconColumn}>
      <IconCircle {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
  iconColumn: { width: SIZES.thumbnailNarrow, alignItems: "center" },
  text: { flex: 1, gap: SPACING.xxs },
});
