import { Directory } from "expo-file-system";

import { saveToDirectory } from "./directoryExport";

const mockFiles = { temporary: new Set<string>(), picked: new Set<string>() };

function mockCreateError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

jest.mock("./privateDirectories", () => ({
  preparePrivateDirectory: () => "file:///temporary",
  deleteIfExists: ({ name }: { name: string }) => mockFiles.temporary.delete(name),
}));

jest.mock("expo-file-system", () => {
  class File {
    name: string;
    extension = ".pdf";

    constructor(...segments: string[]) {
      this.name = segments.join("/").split("/").at(-1)!;
    }

    async copy(destination: object): Promise<void> {
      if (destination instanceof File) {
        mockFiles.temporary.add(destination.name);
        return;
      }
      if (mockFiles.picked.has(this.name)) throw mockCreateError("ERR_DESTINATION_ALREADY_EXISTS");
      mockFiles.picked.add(this.name);
    }
  }
  return { File, Directory: { pickDirectoryAsync: jest.fn(async () => ({})) } };
});

const URI = "file:///reports/Report.pdf";

beforeEach(() => mockFiles.picked.clear());

it("copies the file into the picked directory", async () => {
  expect(await saveToDirectory(URI)).toBe(true);
  expect([...mockFiles.picked]).toEqual(["Report.pdf"]);
});

it("numbers the copy when the name is used", async () => {
  mockFiles.picked.add("Report.pdf").add("Report (2).pdf");

  await saveToDirectory(URI);

  expect([...mockFiles.picked]).toEqual(["Report.pdf", "Report (2).pdf", "Report (3).pdf"]);
});

it("leaves no temporary file after numbering a copy", async () => {
  mockFiles.picked.add("Report.pdf");

  await saveToDirectory(URI);

  expect(mockFiles.temporary.size).toBe(0);
});

it("resolves to false when the picker is cancelled", async () => {
  jest
    .mocked(Directory.pickDirectoryAsync)
    .mockRejectedValueOnce(mockCreateError("ERR_PICKER_CANCELLED"));

  expect(await saveToDirectory(URI)).toBe(false);
});

it("rejects when the picker fails", async () => {
  jest.mocked(Directory.pickDirectoryAsync).mockRejectedValueOnce(mockCreateError("ERR_OTHER"));

  await expect(saveToDirectory(URI)).rejects.toThrow("ERR_OTHER");
});
