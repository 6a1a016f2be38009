import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import pTimeout from "p-timeout";

import { AppError } from "@/types/errors";
import type { PaperSize } from "@/types/report";
import type { PdfPrinter } from "@/types/services";

import { isCausedByFullDisk } from "./diskSpace";
import { deleteIfExists } from "./privateDirectories";

/** expo-print never settles when the system kills its web view. */
export const PRINT_TIMEOUT_MS = 120_000;

const PAGE_SIZES_PT: Record<PaperSize, { width: number; height: number }> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

export function createPdfPrinter(): PdfPrinter {
  return {
    async printPdf({ html, paperSize }) {
      try {
        return await pTimeout(printToBytes(html, paperSize), { milliseconds: PRINT_TIMEOUT_MS });
      } catch (error) {
        // The embedded images make the PDF about as large as the HTML.
        const code = isCausedByFullDisk(error, html.length) ? "storageFull" : "printFailed";
        throw new AppError(code, `cannot print html of length ${html.length}`, { cause: error });
      }
    },
  };
}

async function printToBytes(html: string, paperSize: PaperSize): Promise<Uint8Array> {
  const { uri } = await printToFileAsync({
    html,
    ...PAGE_SIZES_PT[paperSize],
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    // Android otherwise applies the system font scale, which overflows the fixed-size pages.
    textZoom: 100,
  });
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    deleteIfExists(file);
  }
}
