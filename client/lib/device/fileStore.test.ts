import { fileSystem, Paths, resetFileSystem, seedFile } from "@tests/device/fakeFileSystem";
import { Image } from "expo-image";

import { excludeFromBackup } from "./backupExclusion";
import { createFileStore } from "./fileStore";

jest.mock("expo-file-system", () => jest.requireActual("@tests/device/fakeFileSystem"));
jest.mock("expo-file-system/legacy", () => jest.requireActual("@tests/device/fakeFileSystem"));
jest.mock("expo-image", () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock("./backupExclusion", () => ({ excludeFromBackup: jest.fn() }));

const PATH = "photos/a.jpg";
const BYTES = Uint8Array.of(1, 2, 3);
const fileStore = createFileStore();

beforeEach(() => {
  jest.resetAllMocks();
  resetFileSystem();
});

describe("writeFile", () => {
  it("stores the bytes at getUri and leaves no other file", async () => {
    await fileStore.writeFile(PATH, BYTES);

    expect([...fileSystem.files]).toEqual([[fileStore.getUri(PATH), BYTES]]);
  });

  it("stores the file below the directory that is excluded from backup", async () => {
    await fileStore.writeFile(PATH, BYTES);

    expect(excludeFromBackup).toHaveBeenCalledWith("file:///documents/private");
    expect(fileStore.getUri(PATH)).toBe("file:///documents/private/files/photos/a.jpg");
  });

  it("writes nothing when the backup exclusion fails", async () => {
    jest.mocked(excludeFromBackup).mockImplementation(() => {
      throw new Error("exclusion failed");
    });

    await expect(fileStore.writeFile(PATH, BYTES)).rejects.toThrow("exclusion failed");
    expect(fileSystem.files.size).toBe(0);
  });

  it("replaces an existing file", async () => {
    await fileStore.writeFile(PATH, BYTES);

    await fileStore.writeFile(PATH, Uint8Array.of(9));

    expect(await fileStore.readFile(PATH)).toEqual(Uint8Array.of(9));
  });

  it("keeps only the previous file after a failed write", async () => {
    await fileStore.writeFile(PATH, BYTES);
    fileSystem.writeError = new Error("EIO");

    await expect(fileStore.writeFile(PATH, Uint8Array.of(9))).rejects.toThrow("EIO");
    expect([...fileSystem.files]).toEqual([[fileStore.getUri(PATH), BYTES]]);
  });

  it("maps ENOSPC to storageFull", async () => {
    fileSystem.writeError = new Error("write failed: ENOSPC");

    await expect(fileStore.writeFile(PATH, BYTES)).rejects.toMatchObject({ code: "storageFull" });
  });

  it("maps an error without a cause to storageFull when the disk has no free space", async () => {
    fileSystem.writeError = new Error("unknown error");
    Paths.availableDiskSpace = 4096;

    await expect(fileStore.writeFile(PATH, BYTES)).rejects.toMatchObject({ code: "storageFull" });
  });
});

describe("openWriter", () => {
  it("hides the file until commitFile", async () => {
    const writer = await fileStore.openWriter(PATH);

    await writer.writeBytes(BYTES);

    expect(await fileStore.hasFile(PATH)).toBe(false);
  });

  it("concatenates the written chunks", async () => {
    const writer = await fileStore.openWriter(PATH);

    await writer.writeBytes(Uint8Array.of(1));
    await writer.writeBytes(Uint8Array.of(2, 3));
    await writer.commitFile();

    expect(await fileStore.readFile(PATH)).toEqual(BYTES);
  });

  it.each(["commitFile", "discardFile"] as const)("closes the handle on %s", async (method) => {
    const writer = await fileStore.openWriter(PATH);

    await writer[method]();

    expect(fileSystem.openHandleCount).toBe(0);
  });

  it("keeps a committed file on discardFile", async () => {
    const writer = await fileStore.openWriter(PATH);
    await writer.commitFile();

    await writer.discardFile();

    expect(await fileStore.hasFile(PATH)).toBe(true);
  });
});

it("rejects readFile with fileMissing for a missing file", async () => {
  await expect(fileStore.readFile(PATH)).rejects.toMatchObject({ code: "fileMissing" });
});

it("deletes a file", async () => {
  await fileStore.writeFile(PATH, BYTES);

  await fileStore.deleteFile(PATH);

  expect(fileSystem.files.size).toBe(0);
});

it("deletes a nested directory with its last file, and keeps the top-level one", async () => {
  await fileStore.writeFile("reports/1/a.pdf", BYTES);

  await fileStore.deleteFile("reports/1/a.pdf");

  expect(fileSystem.directories).not.toContain(fileStore.getUri("reports/1"));
  expect(fileSystem.directories).toContain(fileStore.getUri("reports"));
});

it("keeps a nested directory that holds another file", async () => {
  await fileStore.writeFile("reports/1/a.pdf", BYTES);
  await fileStore.writeFile("reports/1/b.pdf", BYTES);

  await fileStore.deleteFile("reports/1/a.pdf");

  expect(await fileStore.listFiles()).toEqual(["reports/1/b.pdf"]);
});

it("resolves deleteFile for a missing file", async () => {
  await expect(fileStore.deleteFile(PATH)).resolves.toBeUndefined();
});

it("lists no files before the first write", async () => {
  expect(await fileStore.listFiles()).toEqual([]);
});

it("lists relative paths in every subdirectory", async () => {
  const paths = ["a.txt", "photos/b.jpg", "reports/2027/c.pdf"];
  for (const path of paths) await fileStore.writeFile(path, BYTES);

  expect((await fileStore.listFiles()).sort()).toEqual(paths);
});

describe("clearCache", () => {
  it("deletes the libraries' files and uncommitted writes, and keeps stored files", async () => {
    await fileStore.writeFile(PATH, BYTES);
    await fileStore.openWriter("backup.dapple");
    for (const name of ["Camera", "DocumentPicker", "ImageManipulator", "ImagePicker", "Print"]) {
      seedFile(`file:///cache/${name}/file`, BYTES);
    }

    await fileStore.clearCache();

    expect([...fileSystem.files.keys()]).toEqual([fileStore.getUri(PATH)]);
  });

  it("clears the disk cache of expo-image", async () => {
    await fileStore.clearCache();

    expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
  });
});

it("reads the end of a file and closes its handle", async () => {
  await fileStore.writeFile(PATH, BYTES);

  expect(await fileStore.readFileEnd(PATH, 2)).toEqual(Uint8Array.of(2, 3));
  expect(fileSystem.openHandleCount).toBe(0);
});

it("moves a file into a new directory", async () => {
  await fileStore.writeFile(PATH, BYTES);

  await fileStore.moveFile(PATH, "setAside/1/a.jpg");

  expect(await fileStore.listFiles()).toEqual(["setAside/1/a.jpg"]);
});

it("reserves space outside the listed files until it is released", async () => {
  await fileStore.reserveSpace();
  expect([fileSystem.files.size, await fileStore.listFiles()]).toEqual([1, []]);

  await fileStore.releaseReservedSpace();

  expect(fileSystem.files.size).toBe(0);
});
