import { concatBytes, createView } from "@noble/hashes/utils.js";

import { AppError } from "@/types/errors";
import type { Cipher, FileReader, FileWriter } from "@/types/services";

import type { RecordSecrets } from "./header";

/** Bounds what a damaged length prefix can allocate. A stored photo is under 2 MiB. */
export const MAX_RECORD_BYTE_COUNT = 16 * 1024 * 1024;

/** The sealed length as a big-endian uint32, then the final-record flag. */
export const PREFIX_BYTE_COUNT = 5;
const FLAG_OFFSET = 4;
const DATA_FLAG = 0;
const FINAL_FLAG = 1;

/** The final record carries no data. One byte keeps empty buffers away from the native cipher. */
const FINAL_PLAINTEXT = Uint8Array.of(0);

export interface RecordWriter {
  writeRecord(plaintext: Uint8Array): Promise<void>;
  writeFinalRecord(): Promise<void>;
}

export interface RecordReader {
  /** Resolves to null at the final record, once it is verified to end the file. */
  readRecord(): Promise<Uint8Array | null>;
}

/** `file` must already hold the header. */
export function createRecordWriter(
  cipher: Cipher,
  file: Pick<FileWriter, "writeBytes">,
  { header, fileKey }: RecordSecrets,
): RecordWriter {
  let recordIndex = 0;

  async function writeSealedRecord(plaintext: Uint8Array, flag: number): Promise<void> {
    const aad = concatBytes(header, encodeFlaggedInteger(recordIndex, flag));
    const sealed = await cipher.encryptMessage(fileKey, plaintext, aad);
    assertRecordSize(sealed.length, recordIndex);
    await file.writeBytes(encodeFlaggedInteger(sealed.length, flag));
    await file.writeBytes(sealed);
    recordIndex++;
  }

  return {
    writeRecord: (plaintext) => writeSealedRecord(plaintext, DATA_FLAG),
    writeFinalRecord: () => writeSealedRecord(FINAL_PLAINTEXT, FINAL_FLAG),
  };
}

/** `file` must be positioned after the header. */
export function createRecordReader(
  cipher: Cipher,
  file: FileReader,
  { header, fileKey }: RecordSecrets,
): RecordReader {
  let recordIndex = 0;
  let offset = header.length;

  async function readExactly(byteCount: number): Promise<Uint8Array> {
    if (offset + byteCount > file.byteLength) {
      throw new AppError("backupTruncated", `file ends before the end of record ${recordIndex}`);
    }
    offset += byteCount;
    return file.readBytes(byteCount);
  }

  async function readRecord(): Promise<Uint8Array | null> {
    const prefix = await readExactly(PREFIX_BYTE_COUNT);
    const sealedByteCount = createView(prefix).getUint32(0);
    const flag = prefix[FLAG_OFFSET];
    assertRecordSize(sealedByteCount, recordIndex);

    const aad = concatBytes(header, encodeFlaggedInteger(recordIndex, flag));
    const plaintext = await cipher.decryptMessage(fileKey, await readExactly(sealedByteCount), aad);
    if (plaintext === null) {
      throw new AppError("backupAltered", `authentication failed at recordIndex=${recordIndex}`);
    }
    recordIndex++;
    if (flag === DATA_FLAG) return plaintext;
    if (offset < file.byteLength) {
      throw new AppError("backupAltered", `data follows the final record at offset=${offset}`);
    }
    return null;
  }

  return { readRecord };
}

function encodeFlaggedInteger(value: number, flag: number): Uint8Array {
  const bytes = new Uint8Array(PREFIX_BYTE_COUNT);
  createView(bytes).setUint32(0, value);
  bytes[FLAG_OFFSET] = flag;
  return bytes;
}

function assertRecordSize(byteCount: number, recordIndex: number): void {
  if (byteCount <= MAX_RECORD_BYTE_COUNT) return;
  throw new AppError(
    "backupRecordTooLarge",
    `recordIndex=${recordIndex} has byteCount=${byteCount}, above ${MAX_RECORD_BYTE_COUNT}`,
  );
}
