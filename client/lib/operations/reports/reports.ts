import { lightFormat } from "date-fns";

import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";
import { type ReadHandle, runRead, runTransaction } from "@/lib/database/connection";
import { selectPhoto } from "@/lib/database/photos";
import { deleteReportRows, selectReports, upsertReport } from "@/lib/database/reports";
import { selectSpot } from "@/lib/database/spots";
import { selectZonePhoto } from "@/lib/database/zones";
import { commitWithNewFiles, deleteUnreferencedFiles } from "@/lib/operations/storage/files";
import { runDeletion } from "@/lib/operations/storage/runDeletion";
import { enqueueWrite } from "@/lib/operations/storage/writeQueue";
import { AppError } from "@/types/errors";
import type { Report } from "@/types/report";
import type { CoreServices } from "@/types/services";

import type { ReportDraft } from "./buildReport";

export interface StoredReport extends Report {
  isFileMissing: boolean;
}

/** The recipient sees the file name, so it is readable and the directory makes it unique. */
export function createReportPath({ id, createdAt }: Pick<Report, "id" | "createdAt">): string {
  return `reports/${id}/${DOCUMENT_TEXT.formatFileName(lightFormat(createdAt, "yyyy-MM-dd"))}`;
}

/** Prints the draft, and stores the PDF with its row. A draft that is already stored is kept. */
export async function storeReport(services: CoreServices, draft: ReportDraft): Promise<Report> {
  const { database, fileStore, pdfPrinter } = services;
  const report = { ...draft.record, filePath: createReportPath(draft.record) };
  const storedReports = await runRead(database, (reader) => selectReports(reader));
  const isStored = storedReports.some(({ id }) => id === report.id);
  if (isStored && (await fileStore.hasFile(report.filePath))) return report;

  // Printing is slow and writes no record, so it stays outside the write queue.
  const pdf = await pdfPrinter.printPdf({ html: draft.html, paperSize: draft.paperSize });
  await enqueueWrite(async () => {
    await runRead(database, (reader) => assertContentsExist(reader, report));
    await commitWithNewFiles(fileStore, { [report.filePath]: pdf }, () =>
      runTransaction(database, (transaction) => upsertReport(transaction, report)),
    );
  });
  return report;
}

/** A spot or photo that was deleted after the draft was built must not survive in a stored PDF. */
async function assertContentsExist(reader: ReadHandle, report: Report): Promise<void> {
  for (const spotId of report.spotIds) await selectSpot(reader, spotId);
  for (const photoId of report.photoIds) await selectPhoto(reader, photoId);
  for (const zonePhotoId of report.zonePhotoIds) await selectZonePhoto(reader, zonePhotoId);
}

/** Opens the system share sheet. Rejects with `fileMissing`. */
export async function shareReport(services: CoreServices, report: Report): Promise<void> {
  const uri = await getReportUri(services, report);
  await services.shareSheet.shareFile({ uri, kind: "pdf", title: DOCUMENT_TEXT.title });
}

/** Copies the PDF to a directory that the user picks. Resolves to false if none was picked. */
export async function saveReport(services: CoreServices, report: Report): Promise<boolean> {
  const uri = await getReportUri(services, report);
  return (await services.shareSheet.saveToDirectory?.(uri)) ?? false;
}

async function getReportUri({ fileStore }: CoreServices, { filePath }: Report): Promise<string> {
  if (!(await fileStore.hasFile(filePath))) {
    throw new AppError("fileMissing", `no PDF at filePath=${filePath}`);
  }
  return fileStore.getUri(filePath);
}

/** Newest first. */
export async function listReports({ database, fileStore }: CoreServices): Promise<StoredReport[]> {
  const reports = await runRead(database, (reader) => selectReports(reader));
  return Promise.all(
    reports.map(async (report) => ({
      ...report,
      isFileMissing: !(await fileStore.hasFile(report.filePath)),
    })),
  );
}

export function deleteReport(services: CoreServices, report: Report): Promise<void> {
  return enqueueWrite(async () => {
    await runDeletion(services, (transaction) => deleteReportRows(transaction, [report]));
    await deleteUnreferencedFiles(services.fileStore, [report.filePath]);
  });
}
