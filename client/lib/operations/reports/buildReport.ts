import { compact, sumBy } from "es-toolkit";
import { v4 as createUuid } from "uuid";

import { loadEntitlement } from "@/lib/operations/paywall/entitlement";
import { loadSpotDetail } from "@/lib/operations/spotDetail/loadSpotDetail";
import { assertNotCancelled } from "@/lib/operations/storage/writeQueue";
import { type RenderedReport, renderReport } from "@/lib/report/renderReport";
import { sortByUrgency } from "@/lib/rules/attention/urgency";
import { isReportSummaryOnly } from "@/lib/rules/paywall/tiers";
import { getIncludedPhotoIds, isReportTooLarge } from "@/lib/rules/reports/reportPhotos";
import { AppError } from "@/types/errors";
import type { ReportOptions } from "@/types/navigation/reports";
import type { PaperSize, Report } from "@/types/report";
import type { CoreServices } from "@/types/services";
import type { SpotDetail } from "@/types/spotViews";

import { type BuildControl, embedReportImages, type SpotSelection } from "./embedReportImages";

export interface ReportRequest extends ReportOptions {
  paperSize: PaperSize;
}

/** A report that exists only in memory. */
export interface ReportDraft extends RenderedReport {
  paperSize: PaperSize;
  record: Omit<Report, "filePath">;
}

/**
 * Reads only the chosen spots, and stores and shares nothing. Rejects with `reportTooLarge` before
 * it opens any image, and with `cancelled` once `control.signal` is aborted.
 */
export async function buildReport(
  services: CoreServices,
  request: ReportRequest,
  control: BuildControl = {},
): Promise<ReportDraft> {
  const { isPro } = await loadEntitlement(services);
  const isSummaryOnly = isReportSummaryOnly(isPro);
  if (!isSummaryOnly) assertPhotoCount(request.photoIds.length);

  const details: SpotDetail[] = [];
  for (const spotId of request.spotIds) {
    assertNotCancelled(control.signal);
    details.push(await loadSpotDetail(services, spotId));
  }
  const selections = sortByUrgency(details).map((detail) =>
    selectPhotos(detail, request.photoIds, isSummaryOnly),
  );
  assertPhotoCount(sumBy(selections, ({ photos }) => photos.length));

  const record = {
    id: createUuid(),
    createdAt: services.clock.getNow(),
    spotIds: selections.map(({ detail }) => detail.spot.id),
    photoIds: selections.flatMap(({ photos }) => photos.map(({ id }) => id)),
    zonePhotoIds: compact(selections.map(({ detail }) => detail.location?.zonePhotoId)),
    includeMeasurements: request.includeMeasurements && !isSummaryOnly,
    includeTrends: request.includeTrends && !isSummaryOnly,
    isSummaryOnly,
  };
  const { paperSize, personName } = request;
  const spots = await embedReportImages(services, selections, control);
  const renderedReport = renderReport({
    ...record,
    paperSize,
    personName: personName.trim(),
    spots,
  });
  return { ...renderedReport, paperSize, record };
}

function selectPhotos(
  detail: SpotDetail,
  chosenIds: string[],
  isSummaryOnly: boolean,
): SpotSelection {
  const keyPhotoIds = {
    earliestId: detail.earliestPhotoId,
    baselineId: detail.spot.baselinePhotoId,
    latestId: detail.latestPhoto?.id ?? null,
  };
  const includedIds = getIncludedPhotoIds(keyPhotoIds, chosenIds, isSummaryOnly);
  return { detail, photos: detail.photos.filter(({ id }) => includedIds.includes(id)) };
}

function assertPhotoCount(photoCount: number): void {
  if (isReportTooLarge(photoCount)) {
    throw new AppError("reportTooLarge", `photoCount=${photoCount} exceeds MAX_REPORT_PHOTO_COUNT`);
  }
}
