import { reportSchema, type Report } from "@/types/report";
import type { Database } from "@/types/services";

import {
  booleanColumn,
  createJsonColumn,
  selectRecords,
  timestampColumn,
  upsertRecord,
} from "./rows";

const reportRowSchema = reportSchema.extend({
  createdAt: timestampColumn,
  spotIds: createJsonColumn(reportSchema.shape.spotIds),
  photoIds: createJsonColumn(reportSchema.shape.photoIds),
  includeMeasurements: booleanColumn,
  includeTrends: booleanColumn,
  isSummaryOnly: booleanColumn,
});

/** Newest first. */
export function selectReports(database: Database): Promise<Report[]> {
  const sql = "SELECT * FROM reports ORDER BY createdAt DESC, rowid DESC";
  return selectRecords(database, reportRowSchema, sql);
}

export function upsertReport(database: Database, report: Report): Promise<void> {
  return upsertRecord(database, "reports", reportSchema, report);
}

export async function deleteReportRows(database: Database, reports: Report[]): Promise<void> {
  for (const { id } of reports) {
    await database.runStatement("DELETE FROM reports WHERE id = ?", [id]);
  }
}

/** Deletes the rows of the reports that show deleted data, and returns the paths of their PDFs. */
export async function deleteDependentReports(
  database: Database,
  isDependent: (report: Report) => boolean,
): Promise<string[]> {
  const reports = (await selectReports(database)).filter(isDependent);
  await deleteReportRows(database, reports);
  return reports.map(({ filePath }) => filePath);
}
