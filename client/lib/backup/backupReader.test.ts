import { createFakeFileReader } from "@dev/fakes/fakeFileReader";
import { flipBits, splitBackup } from "@tests/builders/backupBytes";
import { nodeCipher } from "@tests/setup/nodeCipher";
import { range } from "es-toolkit";

import { manifestSchema } from "@/lib/backup/records/manifest";
import { DEFAULT_SETTINGS } from "@/types/settings";

import { openBackupReader } from "./backupReader";
import {
  createHeader,
  deriveRecordSecrets,
  FORMAT_VERSION,
  HEADER_BYTE_COUNT,
  readHeader,
  VERSION_OFFSET,
} from "./header";
import { createRecordReader, createRecordWriter, MAX_RECORD_BYTE_COUNT } from "./recordStream";
import { generateRecoveryKey } from "./recoveryKey";

const KEY = generateRecoveryKey(nodeCipher);
const TEXTS = ["first", "other", "third"];
const MANIFEST = JSON.stringify(
  manifestSchema.encode({
    createdAt: new Date(0),
    photoCount: 0,
    zoneCount: 0,
    zonePhotoCount: 0,
    maxSpotNumber: 0,
    settings: DEFAULT_SETTINGS,
  }),
);

async function writeFile(texts = TEXTS) {
  const secrets = createHeader(nodeCipher, KEY);
  const chunks = [secrets.header];
  const file = { writeBytes: async (bytes: Uint8Array) => void chunks.push(bytes) };
  const writer = createRecordWriter(nodeCipher, file, secrets);
  for (const text of texts) await writer.writeRecord(Buffer.from(text));
  await writer.writeFinalRecord();
  return Buffer.concat(chunks);
}

async function openFile(bytes: Uint8Array, recoveryKey = KEY) {
  const file = createFakeFileReader(bytes);
  return { file, secrets: deriveRecordSecrets(await readHeader(file), recoveryKey) };
}

async function readTexts(bytes: Uint8Array, recoveryKey = KEY) {
  const { file, secrets } = await openFile(bytes, recoveryKey);
  const reader = createRecordReader(nodeCipher, file, secrets);
  const texts = [];
  for (let record = await reader.readRecord(); record; record = await reader.readRecord()) {
    texts.push(Buffer.from(record).toString());
  }
  return texts;
}

function readErrorCode(bytes: Uint8Array, recoveryKey = KEY) {
  return readTexts(bytes, recoveryKey).catch((error) => error.code);
}

describe("header", () => {
  it.each([
    ["an empty file", Buffer.alloc(0)],
    ["a PDF", Buffer.from("%PDF-1.7".padEnd(200))],
  ])("reports %s as not recognized", async (_, bytes) => {
    expect(await readErrorCode(bytes)).toBe("backupNotRecognized");
  });

  it("reports a later version as too new, whatever follows it", async () => {
    expect(await readErrorCode(Buffer.from("DAPPLEBK\x03"))).toBe("backupTooNew");
  });

  it("reports another valid key as wrong", async () => {
    const otherKey = generateRecoveryKey(nodeCipher);

    expect(await readErrorCode(await writeFile(), otherKey)).toBe("backupWrongKey");
  });

  it("reports a changed byte as altered, not as a wrong key", async () => {
    const bytes = await writeFile();

    const codes = await Promise.all(
      range(VERSION_OFFSET, HEADER_BYTE_COUNT).map((offset) =>
        readErrorCode(flipBits(bytes, offset, FORMAT_VERSION)),
      ),
    );

    expect(new Set(codes)).toEqual(new Set(["backupAltered"]));
  });
});

describe("records", () => {
  it("reads what was written", async () => {
    expect(await readTexts(await writeFile())).toEqual(TEXTS);
  });

  it("reports every cut after the magic as truncated", async () => {
    const bytes = await writeFile();

    const codes = await Promise.all(
      range(VERSION_OFFSET, bytes.length).map((length) => readErrorCode(bytes.subarray(0, length))),
    );

    expect(new Set(codes)).toEqual(new Set(["backupTruncated"]));
  });

  it.each([
    ["swapped records", [0, 2, 1, 3, 4]],
    ["a removed record", [0, 1, 2, 4]],
    ["a repeated record", [0, 1, 1, 2, 3, 4]],
    ["data after the final record", [0, 1, 2, 3, 4, 4]],
  ])("rejects %s", async (_, partIndexes) => {
    const parts = splitBackup(await writeFile());

    const bytes = Buffer.concat(partIndexes.map((index) => parts[index]));

    expect(await readErrorCode(bytes)).toBe("backupAltered");
  });

  it("rejects a data record that is marked as final", async () => {
    const [header, record] = splitBackup(await writeFile());

    expect(await readErrorCode(Buffer.concat([header, flipBits(record, 4)]))).toBe("backupAltered");
  });

  it("rejects the same record from another backup with the same key", async () => {
    const parts = splitBackup(await writeFile());
    const otherParts = splitBackup(await writeFile());

    expect(await readErrorCode(Buffer.concat(parts.with(2, otherParts[2])))).toBe("backupAltered");
  });

  it("rejects an oversized length before reading the record", async () => {
    const bytes = await writeFile();
    bytes.writeUInt32BE(MAX_RECORD_BYTE_COUNT + 1, HEADER_BYTE_COUNT);

    expect(await readErrorCode(bytes)).toBe("backupRecordTooLarge");
  });

  it("writes no record that the reader would reject as oversized", async () => {
    await expect(writeFile(["x".repeat(MAX_RECORD_BYTE_COUNT)])).rejects.toMatchObject({
      code: "backupRecordTooLarge",
    });
  });
});

describe("authenticated content", () => {
  async function openReader(texts: string[]) {
    const { file, secrets } = await openFile(await writeFile(texts));
    return openBackupReader(nodeCipher, file, secrets);
  }

  it.each([
    ["no manifest", []],
    ["a manifest that is not JSON", ["{"]],
    ["a manifest without its fields", ["{}"]],
  ])("rejects %s", async (_, texts) => {
    await expect(openReader(texts)).rejects.toMatchObject({ code: "backupAltered" });
  });

  it("rejects a file that ends before a declared photo", async () => {
    const reader = await openReader([MANIFEST]);

    await expect(reader.readPhoto()).rejects.toMatchObject({ code: "backupAltered" });
  });
});
