import type { PaperSize } from "@/types/report";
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
  thumbnail: EmbeddedImage;
  locationImage: EmbeddedImage;
}

export interface ReportContent {
  createdAt: Date;
  /** Empty for no name. */
  personName: string;
  paperSize: PaperSize;
  isSummaryOnly: boolean;
  includeMeasurements: boolean;
  includeTrends: boolean;
  spots: ReportSpot[];
}
