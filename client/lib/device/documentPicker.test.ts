import { fileSystem, resetFileSystem } from "@tests/device/fakeFileSystem";
import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";

import { createDocumentPicker } from "./documentPicker";

jest.mock("expo-file-system", () => jest.requireActual("@tests/device/fakeFileSystem"));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("./backupExclusion", () => ({ excludeFromBackup: jest.fn() }));

const PICKED_URI = Platform.OS === "ios" ? "file:///tmp/Inbox/a.dapple" : "content://documents/1";
const documentPicker = createDocumentPicker();

beforeEach(() => {
  resetFileSystem();
  fileSystem.files.set(PICKED_URI, Uint8Array.of(1, 2, 3));
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: PICKED_URI, name: "a", lastModified: 0 }],
  });
});

it("resolves to null on cancel", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickFile()).toBeNull();
});

it("reports the length of the file", async () => {
  expect((await documentPicker.pickFile())?.byteLength).toBe(3);
});

it("reads consecutive chunks, the last of which is short", async () => {
  const reader = await documentPicker.pickFile();

  const chunks = [await reader?.readBytes(2), await reader?.readBytes(2)];

  expect(chunks).toEqual([Uint8Array.of(1, 2), Uint8Array.of(3)]);
});

it("deletes the app's copy on closeFile, and never the user's document", async () => {
  const reader = await documentPicker.pickFile();

  await reader?.closeFile();

  expect([...fileSystem.files.keys()]).toEqual(Platform.select({ ios: [], android: [PICKED_URI] }));
});

describe("when the copy does not fit on Android", () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "android");
    fileSystem.writeError = new Error("write failed: ENOSPC");
  });
  afterEach(() => jest.restoreAllMocks());

  it("rejects with storageFull", async () => {
    await expect(documentPicker.pickFile()).rejects.toMatchObject({ code: "storageFull" });
  });

  it("deletes the partial copy", async () => {
    await expect(documentPicker.pickFile()).rejects.toThrow();

    expect([...fileSystem.files.keys()]).toEqual([PICKED_URI]);
  });
});
