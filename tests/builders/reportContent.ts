import { addMonths, max, parseISO } from "date-fns";

import { buildSpotDetail } from "@/lib/operations/spotDetail/buildSpotDetail";
import type { ReportContent, ReportSpot } from "@/lib/report/reportContent";
import type { Comparison, Measurement } from "@/types/analysis";
import type { Point } from "@/types/geometry";
import type { AnalyzedPhoto, Photo } from "@/types/photo";
import type { Spot } from "@/types/spot";
import type { SymptomKind } from "@/types/symptom";
import type { VisitFormValues } from "@/types/visit";

import { buildComparison, buildMeasurement } from "./analysisRecords";
import { buildPhotoRecord, buildSpotRecord } from "./records";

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
  visits?: VisitFormValues[];
  /** Its position on the report's one zone photo. */
  marker?: Point;
}

/** A Pro report on A4 that pictures every photo. Derived values come from the app's own rules. */
export function buildReportContent(
  spots: SpotValues[],
  overrides: Partial<ReportContent> = {},
): ReportContent {
  const reportSpots = spots.map(buildReportSpot);
  const markers = reportSpots.flatMap(({ detail, location }) =>
    location ? [{ detail, marker: location.marker }] : [],
  );
  const zonePhoto = {
    zoneName: "Back",
    takenOn: "2026-01-08",
    aspectRatio: 0.75,
    image: IMAGE_URI,
  };
  return {
    createdAt: REPORT_DATE,
    personName: "",
    birthDay: null,
    history: "",
    paperSize: "a4",
    isSummaryOnly: false,
    includeMeasurements: true,
    includeTrends: true,
    spots: reportSpots,
    zonePhotos: markers.length > 0 ? [{ ...zonePhoto, markers }] : [],
    ...overrides,
  };
}

function buildReportSpot(values: SpotValues, spotIndex: number): ReportSpot {
  const {
    photos: photoValues = [{}, {}],
    baselineIndex = 0,
    symptomKinds = [],
    isImageMissing = false,
    visits = [],
    marker,
    ...fields
  } = values;
  const spot = buildSpotRecord({
    id: `spot-${spotIndex}`,
    spotNumber: spotIndex + 1,
    reminderMonths: 0,
    baselinePhotoId: photoValues.length > 0 ? `photo-${baselineIndex}` : null,
    createdAt: FIRST_PHOTO_DATE,
    ...fields,
  });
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
      visits: visits.map((visit, index) => ({
        ...visit,
        id: `visit-${index}`,
        spotId: spot.id,
        visitedAt: parseISO(visit.visitedOn),
      })),
      location: null,
      olderActiveSpotCount: spotIndex,
    },
    {
      isPro: true,
      reminderTime: { reminderHour: 19, reminderMinute: 0 },
      now: max([REPORT_DATE, ...storedPhotos.map(({ takenAt }) => takenAt)]),
    },
  );
  const image = isImageMissing ? null : IMAGE_URI;

  return {
    detail,
    photos: detail.photos.map((photo) => ({ photo, image })),
    thumbnail: image,
    location: marker ? { image: IMAGE_URI, marker } : null,
  };
}

function buildPhoto(
  { measurement, comparison, ...fields }: PhotoValues,
  index: number,
  isBaseline: boolean,
): AnalyzedPhoto {
  // The longest diameter is 0.3 of the frame.
  const contour: Point[] = [
    [0.35, 0.5],
    [0.5, 0.4],
    [0.65, 0.5],
    [0.5, 0.6],
  ];
  return {
    ...buildPhotoRecord({
      id: `photo-${index}`,
      spotId: "spot",
      takenAt: addMonths(FIRST_PHOTO_DATE, index),
      ...fields,
    }),
    measurement: buildMeasurement({ contour, areaRatio: 0.03, ...measurement }),
    comparison: isBaseline ? null : buildComparison(comparison),
  };
}
