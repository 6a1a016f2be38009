import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AttentionChip } from "@/components/attention/AttentionChip";
import { AttentionReasons } from "@/components/attention/AttentionPanel";
import { QualityLine } from "@/components/attention/QualityLine";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { IconLabel } from "@/components/ui/IconLabel";
import { ATTENTION_TEXT, getReasonText } from "@/constants/text/attention";
import { formatDate } from "@/constants/text/formats";
import { formatHeadline } from "@/constants/text/headlines";
import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import { VISIT_TEXT } from "@/constants/text/visits";
import { SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";
import type { Attention, SpotAssessment } from "@/types/attention";
import type { TimelinePhoto } from "@/types/spotViews";
import type { Visit } from "@/types/visit";

import { formatLevelContext } from "./levelContext";
import { PhotoFixButton } from "./PhotoFixButton";

/** The longest word of a headline still fits a small phone's card. */
const MAX_HEADLINE_FONT_SCALE = 1.6;

interface LevelCardProps {
  assessment: SpotAssessment;
  baseline: TimelinePhoto;
  latestPhoto: TimelinePhoto;
  lastVisit: Visit | null;
  /** Null without a reminder, and once it is overdue. */
  nextPhotoAt: Date | null;
}

/** Leads with one fact. A carried-over warning leads, and the latest photo's result follows it. */
export function LevelCard({
  assessment,
  baseline,
  latestPhoto,
  lastVisit,
  nextPhotoAt,
}: LevelCardProps): ReactElement {
  const { colors } = useTheme();
  const { earlierWarning } = assessment;
  const { attention } = earlierWarning ?? assessment;
  const headline = formatHeadline(attention);
  const isAreaHeadline = attention.reasons[0].kind === "areaChange";
  const context = earlierWarning
    ? ATTENTION_TEXT.formatEarlierWarning(earlierWarning.takenOn)
    : formatLevelContext(baseline, latestPhoto);

  return (
    <Card style={styles.card}>
      <LevelRow title={SPOT_DETAIL_TEXT.attentionTitle} attention={attention} />
      <View>
        <AppText
          role="heading"
          variant={isAreaHeadline ? "display" : "heading"}
          maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
        >
          {headline}
        </AppText>
        {context !== "" && (
          <AppText variant="small" color="textMuted">
            {context}
          </AppText>
        )}
      </View>
      <AttentionReasons
        attention={{
          ...attention,
          reasons: attention.reasons.filter((reason) => getReasonText(reason) !== headline),
        }}
        warningAdvice={earlierWarning ? ATTENTION_TEXT.earlierWarningAdvice : undefined}
      />
      {nextPhotoAt && attention.status === "baselineOnly" && (
        <IconLabel icon="bell" text={SPOT_DETAIL_TEXT.formatNextPhoto(formatDate(nextPhotoAt))} />
      )}
      {lastVisit && (
        <IconLabel icon="user" text={VISIT_TEXT.formatSeen(formatDate(lastVisit.visitedOn))} />
      )}
      {earlierWarning && (
        <View style={[styles.latest, { borderColor: colors.divider }]}>
          <LevelRow title={SPOT_DETAIL_TEXT.latestPhoto} attention={assessment.attention} />
          <AttentionReasons attention={assessment.attention} />
        </View>
      )}
      <PhotoFixButton photo={latestPhoto} baseline={baseline} />
      <View>
        <QualityLine photo={latestPhoto} />
        <AppText variant="caption" color="textMuted">
          {ATTENTION_TEXT.disclaimer}
        </AppText>
      </View>
    </Card>
  );
}

function LevelRow({ title, attention }: { title: string; attention: Attention }): ReactElement {
  return (
    <View style={styles.levelRow}>
      <AppText variant="caption" color="textMuted">
        {title}
      </AppText>
      <AttentionChip attention={attention} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.lg },
  levelRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.xs,
  },
  latest: { gap: SPACING.xs, marginTop: SPACING.xs, paddingTop: SPACING.md, borderTopWidth: 1 },
});
