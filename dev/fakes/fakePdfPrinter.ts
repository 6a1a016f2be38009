import { AppError } from "@/types/errors";
import type { PaperSize } from "@/types/report";
import type { PdfPrinter } from "@/types/services";

import { assertFreeSpace, type FakeDisk } from "./fakeDisk";

export const FAKE_PDF_HEADER = "%PDF-1.4\n";

export interface FakePdfPrinter extends PdfPrinter {
  isFailing: boolean;
  printJobs: { html: string; paperSize: PaperSize }[];
}

/** Lays out nothing: the returned bytes are a PDF header followed by the HTML. */
export function createFakePdfPrinter(disk: FakeDisk): FakePdfPrinter {
  const printer: FakePdfPrinter = {
    isFailing: false,
    printJobs: [],
    async printPdf(printJob) {
      assertFreeSpace(disk, "printPdf");
      if (printer.isFailing) throw new AppError("printFailed", "printer has isFailing=true");
      printer.printJobs.push(printJob);
      return new TextEncoder().encode(FAKE_PDF_HEADER + printJob.html);
    },
  };
  return printer;
}
