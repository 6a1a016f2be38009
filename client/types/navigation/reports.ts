export interface ReportOptions {
  spotIds: string[];
  photoIds: string[];
  personName: string;
  includeMeasurements: boolean;
  includeTrends: boolean;
}

export type ReportsParamList = {
  ReportBuilder: { spotIds?: string[] } | undefined;
  ReportPreview: ReportOptions;
};
