import { SPOT_STATUS_RULES } from "@/constants/spotStatuses";
import { getCurrentSymptomKinds } from "@/lib/rules/symptoms/symptoms";
import { findLastVisit, findRemoval, isBeforeVisit } from "@/lib/rules/visits/visitOrder";
import type { PhotoSummary } from "@/types/photo";
import type { Spot } from "@/types/spot";
import type { SpotAttention } from "@/types/spotViews";
import type { Symptom } from "@/types/symptom";
import type { Visit } from "@/types/visit";

import { type AssessmentContext, assessSeries } from "./assessment";
import { getUrgency, isFlagged } from "./urgency";

interface AttentionRecords {
  spot: Pick<Spot, "status">;
  /** From `getSeries`. */
  series: PhotoSummary[];
  symptoms: Symptom[];
  /** Oldest first. */
  visits: Visit[];
}

/** Combines a spot's photos, symptoms and clinician visits. A visit changes no level. */
export function getSpotAttention(
  { spot, series, symptoms, visits }: AttentionRecords,
  { isPro, now }: AssessmentContext,
): SpotAttention {
  const { isRemoved, listFilter } = SPOT_STATUS_RULES[spot.status];
  const lastVisit = findLastVisit(visits, now);
  const assessment = assessSeries(series, { isPro, now, lastVisit });

  if (isRemoved) {
    return {
      assessment: assessment && { ...assessment, warning: null, earlierWarning: null },
      warningPhoto: null,
      currentSymptoms: [],
      urgency: "removed",
      needsAttention: false,
      lastVisit: findRemoval(visits),
    };
  }

  const currentSymptoms = getCurrentSymptomKinds(symptoms);
  const urgency = getUrgency(assessment, currentSymptoms);
  const hasClinicianSeenAll =
    lastVisit !== null &&
    series.every((photo) => isBeforeVisit(photo, series, lastVisit)) &&
    symptoms.every(
      ({ loggedAt, clearedAt }) => clearedAt !== null || loggedAt <= lastVisit.visitedAt,
    );
  const needsAttention = listFilter === "active" && isFlagged(urgency) && !hasClinicianSeenAll;
  const warningPhoto = series.find(({ id }) => id === assessment?.warning?.photoId) ?? null;

  return { assessment, warningPhoto, currentSymptoms, urgency, needsAttention, lastVisit };
}
