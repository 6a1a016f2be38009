import type { ReportPerson } from "../report";

export interface ReportOptions extends Partial<ReportPerson> {
  spotIds: string[];
  /** The photos to picture. */
  photoIds: string[];
  zonePhotoIds?: string[];
  includeMeasurements: boolean;
  includeTrends: boolean;
}

export type ReportsParamList = {
  ReportBuilder: { spotIds?: string[] } | undefined;
  ReportPerson: undefined;
  ReportPreview: ReportOptions;
};
