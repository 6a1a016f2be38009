import { getAttentionLabel } from "@/constants/text/attention";
import { formatShortDate } from "@/constants/text/formats";
import { formatSymptoms } from "@/constants/text/spot";
import { SPOT_LIST_TEXT } from "@/constants/text/spotList";
import { SYMPTOM_TEXT } from "@/constants/text/symptoms";
import type { SpotOverview } from "@/types/spotViews";

export interface SpotRowText {
  subtitle: string;
  reminder: string | null;
  earlierWarning: string | null;
  symptomAdvice: string | null;
  dateQuestion: string | null;
  restriction: string | null;
  /** Everything that the row shows, because a screen reader reads only the row's label. */
  accessibilityLabel: string;
}

export function getSpotRowText(overview: SpotOverview, now: Date): SpotRowText {
  const { spot, latestPhoto, assessment, currentSymptoms, nextReminderAt, isOverdue } = overview;
  const warning = assessment?.earlierWarning ?? null;

  const subtitle = latestPhoto
    ? SPOT_LIST_TEXT.formatLastPhoto(formatShortDate(latestPhoto.takenOn, now))
    : SPOT_LIST_TEXT.noPhotos;
  const reminderDate = nextReminderAt && formatShortDate(nextReminderAt, now);
  const earlierWarning =
    warning &&
    SPOT_LIST_TEXT.formatEarlierWarning(
      getAttentionLabel(warning.attention),
      formatShortDate(warning.takenOn, now),
    );
  const symptomAdvice =
    currentSymptoms.length > 0
      ? `${formatSymptoms(currentSymptoms)}. ${SYMPTOM_TEXT.rowAdvice}.`
      : null;
  const dateQuestion = overview.hasDateAnomaly ? SPOT_LIST_TEXT.dateQuestion : null;
  const restriction =
    overview.photoRestriction === "overFreeLimit" ? SPOT_LIST_TEXT.overLimit : null;

  const labelParts = [
    spot.label,
    subtitle,
    assessment && getAttentionLabel(assessment.attention),
    earlierWarning,
    isOverdue
      ? SPOT_LIST_TEXT.overdue
      : reminderDate && SPOT_LIST_TEXT.formatNextReminder(reminderDate),
    symptomAdvice,
    dateQuestion,
    restriction,
  ];
  return {
    subtitle,
    reminder: isOverdue ? SPOT_LIST_TEXT.overdue : reminderDate,
    earlierWarning,
    symptomAdvice,
    dateQuestion,
    restriction,
    accessibilityLabel: labelParts.filter(Boolean).join(", "),
  };
}
