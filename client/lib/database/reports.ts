import { deleteDamagedRecord, selectDamagedItems } from "@/lib/database/damage/damagedRecords";
import { type Report, reportSchema } from "@/types/report";

import type { ReadHandle, Transaction } from "./connection";
import {
  booleanColumn,
  createJsonColumn,
  selectRecords,
  timestampColumn,
  upsertRecord,
} from "./rows";

export const reportRowSchema = reportSchema.extend({
  createdAt: timestampColumn,
  spotIds: createJsonColumn(reportSchema.shape.spotIds),
  photoIds: createJsonColumn(reportSchema.shape.photoIds),
  zonePhotoIds: createJsonColumn(reportSchema.shape.zonePhotoIds),
  includeMeasurements: booleanColumn,
  includeTrends: booleanColumn,
  isSummaryOnly: booleanColumn,
});

/** Newest first. */
export function selectReports(reader: ReadHandle): Promise<Report[]> {
  const sql = "SELECT * FROM reports ORDER BY createdAt DESC, rowid DESC";
  return selectRecords(reader, reportRowSchema, sql);
}

export function upsertReport(transaction: Transaction, report: Report): Promise<void> {
  return upsertRecord(transaction, "reports", reportSchema, report);
}

export async function deleteReportRows(transaction: Transaction, reports: Report[]): Promise<void> {
  for (const { id } of reports) {
    await transaction.runStatement("DELETE FROM reports WHERE id = ?", [id]);
    await deleteDamagedRecord(transaction, { tableName: "reports", recordId: id });
  }
}

/** Deletes the rows of the reports that show deleted data, and returns the paths of their PDFs. */
export async function deleteDependentReports(
  transaction: Transaction,
  isDependent: (report: Report) => boolean,
): Promise<string[]> {
  // A report whose lists of ids were damaged may show anything.
  const damagedIds = (await selectDamagedItems(transaction)).map(({ recordId }) => recordId);
  const reports = (await selectReports(transaction)).filter(
    (report) => isDependent(report) || damagedIds.includes(report.id),
  );
  await deleteReportRows(transaction, reports);
  return reports.map(({ filePath }) => filePath);
}
