import type { ReadHandle } from "@/lib/database/connection";
import { selectEntitlement } from "@/lib/database/entitlement";
import { selectSettings } from "@/lib/database/settings";
import { getSeries } from "@/lib/rules/attention/assessment";
import { getSpotAttention } from "@/lib/rules/attention/spotAttention";
import { getPhotoRestriction, isProActive } from "@/lib/rules/paywall/tiers";
import { getDateAnomaly, getLatestIndex, sortPhotos } from "@/lib/rules/photos/photoOrder";
import {
  getDueAt,
  getReminderStartDay,
  isReminderOverdue,
  type ReminderTime,
} from "@/lib/rules/reminders/reminders";
import type { PhotoSummary } from "@/types/photo";
import type { Spot } from "@/types/spot";
import type { SpotOverview } from "@/types/spotViews";
import type { Symptom } from "@/types/symptom";
import type { Visit } from "@/types/visit";
import type { LocationPhoto } from "@/types/zone";

/** The app-wide values that derived spot fields depend on. */
export interface OverviewContext {
  isPro: boolean;
  reminderTime: ReminderTime;
  now: Date;
}

export interface SpotRecords {
  spot: Spot;
  photos: PhotoSummary[];
  symptoms: Symptom[];
  /** Oldest first. */
  visits: Visit[];
  location: LocationPhoto | null;
  olderActiveSpotCount: number;
}

export async function selectOverviewContext(
  reader: ReadHandle,
  now: Date,
): Promise<OverviewContext> {
  const isPro = isProActive(await selectEntitlement(reader), now);
  return { isPro, reminderTime: await selectSettings(reader), now };
}

export function buildSpotOverview(
  { spot, photos: unsortedPhotos, symptoms, visits, location, olderActiveSpotCount }: SpotRecords,
  { isPro, reminderTime, now }: OverviewContext,
): SpotOverview {
  const photos = sortPhotos(unsortedPhotos);
  const series = getSeries(photos, spot.baselinePhotoId);
  const nextReminderAt = getDueAt(spot, getReminderStartDay(photos, now), reminderTime, now);
  return {
    spot,
    location,
    photoCount: photos.length,
    latestPhoto: series.at(getLatestIndex(series, now)) ?? null,
    earliestPhotoId: photos.at(0)?.id ?? null,
    hasDateAnomaly: photos.some((photo) => getDateAnomaly(photo, photos, now) !== null),
    ...getSpotAttention({ spot, series, symptoms, visits }, { isPro, now }),
    nextReminderAt,
    isOverdue: isReminderOverdue(nextReminderAt, now),
    photoRestriction: getPhotoRestriction(spot.status, olderActiveSpotCount, isPro),
  };
}
