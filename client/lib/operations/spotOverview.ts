import { selectEntitlement } from "@/lib/database/entitlement";
import { selectSettings } from "@/lib/database/settings";
import type { OlderSpotCounts } from "@/lib/database/spots";
import { assessSeries } from "@/lib/rules/assessment";
import { getNextReminderAt, isReminderOverdue } from "@/lib/rules/reminders";
import { getCurrentSymptomKinds } from "@/lib/rules/symptoms";
import { getPhotoRestriction, isProActive } from "@/lib/rules/tiers";
import type { PhotoSummary } from "@/types/photo";
import type { CoreServices } from "@/types/services";
import type { Spot } from "@/types/spot";
import type { SpotOverview } from "@/types/spotViews";
import type { Symptom } from "@/types/symptom";

/** The app-wide values that derived spot fields depend on. */
export interface OverviewContext {
  isPro: boolean;
  reminderHour: number;
  now: Date;
}

export interface SpotRecords extends OlderSpotCounts {
  spot: Spot;
  /** Oldest first. */
  photos: PhotoSummary[];
  symptoms: Symptom[];
}

export async function selectOverviewContext(services: CoreServices): Promise<OverviewContext> {
  const now = services.clock.getNow();
  const isPro = isProActive(await selectEntitlement(services.database), now);
  const { reminderHour } = await selectSettings(services.database);
  return { isPro, reminderHour, now };
}

export function buildSpotOverview(
  { spot, photos, symptoms, olderSpotCount, olderActiveSpotCount }: SpotRecords,
  { isPro, reminderHour, now }: OverviewContext,
): SpotOverview {
  const latestPhoto = photos.at(-1) ?? null;
  const baselineIndex = photos.findIndex(({ id }) => id === spot.baselinePhotoId);
  const nextReminderAt = getNextReminderAt(spot, latestPhoto?.takenAt ?? null, reminderHour);
  return {
    spot,
    spotNumber: olderSpotCount + 1,
    photoCount: photos.length,
    latestPhoto,
    assessment: baselineIndex === -1 ? null : assessSeries(photos.slice(baselineIndex), isPro),
    currentSymptoms: getCurrentSymptomKinds(symptoms),
    nextReminderAt,
    isOverdue: isReminderOverdue(nextReminderAt, now),
    photoRestriction: getPhotoRestriction(spot.status, olderActiveSpotCount, isPro),
  };
}
