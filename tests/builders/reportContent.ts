import { addMonths, max } from "date-fns";

import { buildSpotDetail } from "@/lib/operations/buildSpotDetail";
import type { ReportContent, ReportSpot } from "@/lib/report/reportContent";
import { getCalendarDay } from "@/lib/rules/calendarDays";
import type { Comparison, Measurement } from "@/types/analysis";
import type { AnalyzedPhoto, Photo } from "@/types/photo";
import type { Spot } from "@/types/spot";
import type { SymptomKind } from "@/types/symptom";

const FIRST_PHOTO_DATE = new Date(2026, 0, 8, 12);
const REPORT_DATE = new Date(2027, 0, 10, 12);
/** A 1 × 1 pixel GIF. */
const IMAGE_URI = "data:image/gif;base64,R0lGODlhAQABAIAAAMyZhgAAACwAAAAAAQABAAACAkQBADs=";

export interface PhotoValues extends Partial<Photo> {
  measurement?: Partial<Measurement>;
  comparison?: Partial<Comparison>;
}

export interface SpotValues extends Partial<Spot> {
  /** Oldest first, and a month apart unless they have `takenAt`. */
  photos?: PhotoValues[];
  baselineIndex?: number;
  symptomKinds?: SymptomKind[];
  isImageMissing?: boolean;
}

/** A Pro report on A4 that includes every photo. Derived values come from the app's own rules. */
export function buildReportContent(
  spots: SpotValues[],
  overrides: Partial<ReportContent> = {},
): ReportContent {
  return {
    createdAt: REPORT_DATE,
    personName: "",
    paperSize: "a4",
    isSummaryOnly: false,
    includeMeasurements: true,
    includeTrends: true,
    spots: spots.map(buildReportSpot),
    ...overrides,
  };
}

function buildReportSpot(values: SpotValues, spotIndex: number): ReportSpot {
  const {
    photos: photoValues = [{}, {}],
    baselineIndex = 0,
    symptomKinds = [],
    isImageMissing = false,
    ...fields
  } = values;
  const spot: Spot = {
    id: `spot-${spotIndex}`,
    label: "Left shoulder mole",
    bodyArea: "upperBack",
    side: "left",
    notes: "",
    reminderMonths: 0,
    pin: null,
    status: "active",
    baselinePhotoId: photoValues.length > 0 ? `photo-${baselineIndex}` : null,
    isBaselineChosen: false,
    locationPhoto: null,
    createdAt: FIRST_PHOTO_DATE,
    updatedAt: FIRST_PHOTO_DATE,
    ...fields,
  };
  const storedPhotos = photoValues.map((photo, index) => ({
    ...buildPhoto(photo, index, index === baselineIndex),
    isFileMissing: isImageMissing,
  }));

  const symptoms = symptomKinds.map((kind) => ({
    id: kind,
    spotId: spot.id,
    photoId: null,
    kind,
    loggedAt: FIRST_PHOTO_DATE,
    clearedAt: null,
  }));
  const detail = buildSpotDetail(
    {
      spot,
      photos: storedPhotos,
      symptoms,
      olderSpotCount: spotIndex,
      olderActiveSpotCount: spotIndex,
    },
    {
      isPro: true,
      reminderHour: 19,
      now: max([REPORT_DATE, ...storedPhotos.map(({ takenAt }) => takenAt)]),
    },
  );
  const image = isImageMissing ? null : IMAGE_URI;

  return {
    detail,
    photos: detail.photos.map((photo) => ({ photo, image })),
    thumbnail: image,
    locationImage: image,
  };
}

function buildPhoto(values: PhotoValues, index: number, isBaseline: boolean): AnalyzedPhoto {
  const comparison: Comparison = {
    relativeAreaPct: 1,
    colorDeltaE: 1,
    framingRatio: 1,
    comparability: 0.9,
    isScaleVerified: true,
    alignment: { scale: 1, rotationRadians: 0, translation: [0, 0] },
    hasLocalDarkening: false,
    hasSpread: false,
    ...values.comparison,
  };
  const takenAt = values.takenAt ?? addMonths(FIRST_PHOTO_DATE, index);
  return {
    id: `photo-${index}`,
    spotId: "spot",
    takenAt,
    takenOn: getCalendarDay(takenAt),
    conflictingPhotoId: null,
    filePath: "photo.jpg",
    thumbnailPath: "thumbnail.jpg",
    widthPx: 1024,
    source: "camera",
    note: "",
    cameraZoom: 0,
    isTorchOn: false,
    cameraFacing: "back",
    cropFraction: 1,
    sizeReference: null,
    ...values,
    measurement: {
      // The longest diameter is 0.3 of the frame.
      contour: [
        [0.35, 0.5],
        [0.5, 0.4],
        [0.65, 0.5],
        [0.5, 0.6],
      ],
      seedPoint: null,
      isTraced: false,
      contourConfidence: 0.9,
      luminance: 140,
      sharpness: 0.8,
      centerOffset: 0,
      areaRatio: 0.03,
      meanLab: [40, 10, 15],
      irregularity: 1.1,
      algorithmVersion: 1,
      ...values.measurement,
    },
    comparison: isBaseline ? null : comparison,
  };
}
