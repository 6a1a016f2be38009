import { fileSystem, Paths, resetFileSystem, seedFile } from "@tests/device/fakeFileSystem";
import { printToFileAsync } from "expo-print";

import { createPdfPrinter, PRINT_TIMEOUT_MS } from "./pdfPrinter";

jest.mock("expo-file-system", () => jest.requireActual("@tests/device/fakeFileSystem"));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

const PDF_BYTES = Uint8Array.of(37, 80, 68, 70);
const PRINT_JOB = { html: "<p>report</p>", paperSize: "a4" } as const;
const { printPdf } = createPdfPrinter();

beforeEach(() => {
  resetFileSystem();
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    seedFile("file:///cache/Print/a.pdf", PDF_BYTES);
    return { uri: "file:///cache/Print/a.pdf", numberOfPages: 1 };
  });
});
afterEach(() => jest.useRealTimers());

it.each([
  ["a4", 595, 842],
  ["letter", 612, 792],
] as const)(
  "prints %s at %i by %i points with no margins or text zoom",
  async (paperSize, width, height) => {
    await printPdf({ ...PRINT_JOB, paperSize });

    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: PRINT_JOB.html,
      width,
      height,
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      textZoom: 100,
    });
  },
);

it("returns the bytes of the PDF", async () => {
  expect(await printPdf(PRINT_JOB)).toEqual(PDF_BYTES);
});

it("deletes the cache file", async () => {
  await printPdf(PRINT_JOB);

  expect(fileSystem.files.size).toBe(0);
});

it("maps a native error to printFailed", async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error("Error occurred while printing"));

  await expect(printPdf(PRINT_JOB)).rejects.toMatchObject({ code: "printFailed" });
});

it("maps a native error to storageFull when the disk has no free space", async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error("Error occurred while saving the PDF"));
  Paths.availableDiskSpace = 0;

  await expect(printPdf(PRINT_JOB)).rejects.toMatchObject({ code: "storageFull" });
});

it("rejects with printFailed after the timeout", async () => {
  jest.useFakeTimers();
  jest.mocked(printToFileAsync).mockReturnValue(new Promise(() => {}));

  const result = printPdf(PRINT_JOB);
  jest.advanceTimersByTime(PRINT_TIMEOUT_MS);

  await expect(result).rejects.toMatchObject({ code: "printFailed" });
});
