import { sumBy } from "es-toolkit";
import { v4 as createUuid } from "uuid";

import { type ReadHandle, runRead } from "@/lib/database/connection";
import { selectSpotLocations } from "@/lib/database/spotLocations";
import { loadEntitlement } from "@/lib/operations/paywall/entitlement";
import { loadSpotDetail } from "@/lib/operations/spotDetail/loadSpotDetail";
import { assertNotCancelled } from "@/lib/operations/storage/writeQueue";
import { type RenderedReport, renderReport } from "@/lib/report/renderReport";
import { sortByUrgency } from "@/lib/rules/attention/urgency";
import { isReportSummaryOnly } from "@/lib/rules/paywall/tiers";
import {
  getIncludedPhotoIds,
  getKeyPhotoIds,
  isReportTooLarge,
} from "@/lib/rules/reports/reportPhotos";
import { AppError } from "@/types/errors";
import type { ReportOptions } from "@/types/navigation/reports";
import type { PaperSize, Report } from "@/types/report";
import type { CoreServices } from "@/types/services";
import type { SpotDetail } from "@/types/spotViews";

import { type BuildControl, MAX_REPORT_BYTE_COUNT } from "./embedImages";
import { embedReportImages, type SpotSelection, type ZoneSelection } from "./embedReportImages";
import { selectNamedZonePhotos } from "./reportChoices";

export interface ReportRequest extends ReportOptions {
  paperSize: PaperSize;
}

/** A report that exists only in memory. */
export interface ReportDraft extends RenderedReport {
  paperSize: PaperSize;
  record: Omit<Report, "filePath">;
}

/**
 * Reads only the chosen spots, and stores and shares nothing. Rejects with `reportTooLarge` for too
 * many photos or bytes, and with `cancelled` once `control.signal` is aborted.
 */
export async function buildReport(
  services: CoreServices,
  request: ReportRequest,
  control: BuildControl = {},
): Promise<ReportDraft> {
  const { paperSize, personName = "", birthDay = null, history = "", zonePhotoIds = [] } = request;
  const { isPro } = await loadEntitlement(services);
  const isSummaryOnly = isReportSummaryOnly(isPro);
  if (!isSummaryOnly) assertPhotoCount(request.photoIds.length);

  const unsortedDetails: SpotDetail[] = [];
  for (const spotId of request.spotIds) {
    assertNotCancelled(control.signal);
    unsortedDetails.push(await loadSpotDetail(services, spotId));
  }
  const details = sortByUrgency(unsortedDetails);
  const spots = details.map((detail) => selectPhotos(detail, request.photoIds, isSummaryOnly));
  const zones = await runRead(services.database, (reader) =>
    selectZoneSelections(reader, zonePhotoIds, details),
  );
  assertPhotoCount(sumBy(spots, ({ photos }) => photos.length) + zones.length);

  const record = {
    id: createUuid(),
    createdAt: services.clock.getNow(),
    spotIds: details.map(({ spot }) => spot.id),
    photoIds: details.flatMap(({ photos }) => photos.map(({ id }) => id)),
    zonePhotoIds: zones.map(({ zonePhoto }) => zonePhoto.id),
    includeMeasurements: request.includeMeasurements && !isSummaryOnly,
    includeTrends: request.includeTrends && !isSummaryOnly,
    isSummaryOnly,
  };
  const renderedReport = renderReport({
    ...record,
    ...(await embedReportImages(services, { spots, zones }, control)),
    paperSize,
    personName: personName.trim(),
    birthDay,
    history,
  });
  assertByteCount(renderedReport.html);
  return { ...renderedReport, paperSize, record };
}

function selectPhotos(
  detail: SpotDetail,
  chosenIds: string[],
  isSummaryOnly: boolean,
): SpotSelection {
  const keyPhotoIds = getKeyPhotoIds(detail, detail.photos);
  const includedIds = getIncludedPhotoIds(keyPhotoIds, chosenIds, isSummaryOnly);
  return { detail, photos: detail.photos.filter(({ id }) => includedIds.includes(id)) };
}

/** Marks only the spots of `details`, so that a spot that was left out leaves no trace. */
async function selectZoneSelections(
  reader: ReadHandle,
  zonePhotoIds: string[],
  details: SpotDetail[],
): Promise<ZoneSelection[]> {
  if (zonePhotoIds.length === 0) return [];
  const markers: (ZoneSelection["markers"][number] & { zonePhotoId: string })[] = [];
  for (const detail of details) {
    const locations = await selectSpotLocations(reader, detail.spot.id);
    markers.push(...locations.map(({ zonePhotoId, marker }) => ({ zonePhotoId, marker, detail })));
  }
  return (await selectNamedZonePhotos(reader))
    .filter(({ id }) => zonePhotoIds.includes(id))
    .map((zonePhoto) => ({
      zonePhoto,
      markers: markers.filter(({ zonePhotoId }) => zonePhotoId === zonePhoto.id),
    }));
}

function assertPhotoCount(photoCount: number): void {
  if (isReportTooLarge(photoCount)) {
    throw new AppError("reportTooLarge", `photoCount=${photoCount} exceeds MAX_REPORT_PHOTO_COUNT`);
  }
}

function assertByteCount(html: string): void {
  const byteCount = new TextEncoder().encode(html).length;
  if (byteCount > MAX_REPORT_BYTE_COUNT) {
    throw new AppError("reportTooLarge", `byteCount=${byteCount} exceeds MAX_REPORT_BYTE_COUNT`);
  }
}
