import { compact } from "es-toolkit";

import { SPOT_STATUS_RULES } from "@/constants/spotStatuses";
import { getAttentionLabel, URGENCY_LABELS } from "@/constants/text/attention";
import { BODY_TEXT } from "@/constants/text/body";
import { formatShortDate } from "@/constants/text/formats";
import { formatSymptoms, SPOT_STATUS_LABELS } from "@/constants/text/spot";
import { SPOT_LIST_TEXT } from "@/constants/text/spotList";
import { SYMPTOM_TEXT } from "@/constants/text/symptoms";
import { VISIT_TEXT } from "@/constants/text/visits";
import { isFlagged } from "@/lib/rules/attention/urgency";
import type { SpotOverview } from "@/types/spotViews";

export interface SpotRowText {
  /** "Dec 21 · next Mar 21". It leaves out an overdue reminder, which the row emphasizes. */
  subtitle: string;
  earlierWarning: string | null;
  symptomAdvice: string | null;
  /** Says why a spot with a warning or a symptom is not under "Needs attention". */
  visit: string | null;
  remeasurement: string | null;
  dateQuestion: string | null;
  restriction: string | null;
  /** Everything that the row shows, because a screen reader reads only the row's label. */
  accessibilityLabel: string;
}

export function getSpotRowText(overview: SpotOverview, now: Date): SpotRowText {
  const { spot, latestPhoto, assessment, nextReminderAt, isOverdue, lastVisit } = overview;
  const { isRemoved } = SPOT_STATUS_RULES[spot.status];
  const photoDate = latestPhoto && formatShortDate(latestPhoto.takenOn, now);
  const reminderDate = nextReminderAt && !isOverdue && formatShortDate(nextReminderAt, now);
  const notes = getNotes(overview, now);

  const status =
    isRemoved && lastVisit
      ? VISIT_TEXT.formatRemovedOn(formatShortDate(lastVisit.visitedOn, now))
      : SPOT_STATUS_LABELS[spot.status];
  const subtitleParts = isRemoved
    ? [status]
    : [
        photoDate ?? SPOT_LIST_TEXT.noPhotos,
        reminderDate && SPOT_LIST_TEXT.formatNextDate(reminderDate),
        status,
      ];

  const labelParts = [
    spot.label,
    BODY_TEXT.formatSpotNumber(spot.spotNumber),
    status,
    photoDate === null ? SPOT_LIST_TEXT.noPhotos : SPOT_LIST_TEXT.formatLastPhoto(photoDate),
    !isRemoved && assessment && getAttentionLabel(assessment.attention),
    notes.earlierWarning,
    isOverdue && SPOT_LIST_TEXT.overdue,
    reminderDate && SPOT_LIST_TEXT.formatNextReminder(reminderDate),
    notes.symptomAdvice,
    notes.visit,
    notes.remeasurement,
    notes.dateQuestion,
    notes.restriction,
  ];
  return {
    ...notes,
    subtitle: compact(subtitleParts).join(" · "),
    accessibilityLabel: compact(labelParts).join(", "),
  };
}

function getNotes(
  overview: SpotOverview,
  now: Date,
): Omit<SpotRowText, "subtitle" | "accessibilityLabel"> {
  const { assessment, currentSymptoms, lastVisit, needsAttention, urgency } = overview;
  const warning = assessment?.earlierWarning ?? null;
  const remeasuredWarning = urgency === "removed" ? null : overview.spot.remeasuredWarning;
  const isVisitRelevant = lastVisit !== null && !needsAttention && isFlagged(urgency);

  return {
    earlierWarning:
      warning &&
      SPOT_LIST_TEXT.formatEarlierWarning(
        getAttentionLabel(warning.attention),
        formatShortDate(warning.takenOn, now),
      ),
    symptomAdvice:
      currentSymptoms.length > 0
        ? `${formatSymptoms(currentSymptoms)}. ${SYMPTOM_TEXT.rowAdvice}.`
        : null,
    visit: isVisitRelevant
      ? VISIT_TEXT.formatSeen(formatShortDate(lastVisit.visitedOn, now))
      : null,
    remeasurement:
      remeasuredWarning && SPOT_LIST_TEXT.formatRemeasured(URGENCY_LABELS[remeasuredWarning.level]),
    dateQuestion: overview.hasDateAnomaly ? SPOT_LIST_TEXT.dateQuestion : null,
    restriction: overview.photoRestriction === "overFreeLimit" ? SPOT_LIST_TEXT.overLimit : null,
  };
}
