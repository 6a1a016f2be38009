import type { CalendarDay } from "@/types/calendarDay";
import type { Point } from "@/types/geometry";
import type { PaperSize, ReportPerson } from "@/types/report";
import type { SpotDetail, TimelinePhoto } from "@/types/spotViews";

/** A `data:` URI, or null when the file is missing or unreadable. */
export type EmbeddedImage = string | null;

export interface ReportPhoto {
  photo: TimelinePhoto;
  image: EmbeddedImage;
}

export interface ReportSpot {
  detail: SpotDetail;
  /** The included photos, oldest first. */
  photos: ReportPhoto[];
  /** Only a flagged spot has one. */
  thumbnail: EmbeddedImage;
  /** A flagged spot's position on a zone photo that the report includes. */
  location: { image: string; marker: Point } | null;
}

export interface ReportZonePhoto {
  zoneName: string;
  takenOn: CalendarDay;
  aspectRatio: number;
  image: EmbeddedImage;
  /** The spots of the report that the photo shows. */
  markers: { detail: SpotDetail; marker: Point }[];
}

export interface ReportContent extends ReportPerson {
  createdAt: Date;
  paperSize: PaperSize;
  isSummaryOnly: boolean;
  includeMeasurements: boolean;
  includeTrends: boolean;
  /** Most urgent first. */
  spots: ReportSpot[];
  zonePhotos: ReportZonePhoto[];
}
