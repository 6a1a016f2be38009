import { hkdf } from "@noble/hashes/hkdf.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { concatBytes } from "@noble/hashes/utils.js";
import { utf8 } from "@scure/base";

import { AppError } from "@/types/errors";
import type { Cipher, FileReader } from "@/types/services";

import { appendChecksum, areBytesEqual, CHECKSUM_BYTE_COUNT, hasValidChecksum } from "./checksum";
import { parseRecoveryKey } from "./recoveryKey";

export const FORMAT_VERSION = 2;

const MAGIC = utf8.decode("DAPPLEBK");
const SALT_BYTE_COUNT = 16;
const KEY_CHECK_BYTE_COUNT = 16;
const FILE_KEY_BYTE_COUNT = 32;
const DERIVATION_INFO = utf8.decode("dapple backup v1");

/** Every format version starts with the magic and the version. The rest may differ. */
export const VERSION_OFFSET = MAGIC.length;
const SALT_OFFSET = VERSION_OFFSET + 1;
const KEY_CHECK_OFFSET = SALT_OFFSET + SALT_BYTE_COUNT;
const CHECKSUM_OFFSET = KEY_CHECK_OFFSET + KEY_CHECK_BYTE_COUNT;
export const HEADER_BYTE_COUNT = CHECKSUM_OFFSET + CHECKSUM_BYTE_COUNT;

/** What seals and opens the records of one file. */
export interface RecordSecrets {
  header: Uint8Array;
  fileKey: Uint8Array;
}

/** The random salt gives each file its own key, so no record is valid in another file. */
export function createHeader(cipher: Cipher, recoveryKey: string): RecordSecrets {
  const salt = cipher.getRandomBytes(SALT_BYTE_COUNT);
  const { fileKey, keyCheck } = deriveKeys(recoveryKey, salt);
  const header = appendChecksum(concatBytes(MAGIC, Uint8Array.of(FORMAT_VERSION), salt, keyCheck));
  return { header, fileKey };
}

/** Needs no key. Rejects with the `backup*` error code that names what is wrong with the header. */
export async function readHeader(reader: FileReader): Promise<Uint8Array> {
  const header = await reader.readBytes(HEADER_BYTE_COUNT);
  if (!areBytesEqual(header.subarray(0, MAGIC.length), MAGIC)) {
    throw new AppError("backupNotRecognized", "file does not start with the backup magic");
  }
  const version = header[VERSION_OFFSET];
  if (version > FORMAT_VERSION) {
    throw new AppError("backupTooNew", `version=${version} exceeds ${FORMAT_VERSION}`);
  }
  if (header.length < HEADER_BYTE_COUNT) {
    throw new AppError("backupTruncated", `header ends at byteCount=${header.length}`);
  }
  // Without this check, a damaged salt or key check would be reported as a wrong key.
  if (!hasValidChecksum(header)) throw new AppError("backupAltered", "header checksum mismatch");
  return header;
}

/** Throws `recoveryKeyMalformed`. */
export function isMatchingKey(header: Uint8Array, recoveryKey: string): boolean {
  const { keyCheck } = deriveKeys(recoveryKey, getSalt(header));
  return areBytesEqual(keyCheck, header.subarray(KEY_CHECK_OFFSET, CHECKSUM_OFFSET));
}

/** Throws `recoveryKeyMalformed` or `backupWrongKey`. */
export function deriveRecordSecrets(header: Uint8Array, recoveryKey: string): RecordSecrets {
  if (!isMatchingKey(header, recoveryKey)) {
    throw new AppError("backupWrongKey", "recovery key does not match the header's key check");
  }
  return { header, fileKey: deriveKeys(recoveryKey, getSalt(header)).fileKey };
}

function getSalt(header: Uint8Array): Uint8Array {
  return header.slice(SALT_OFFSET, KEY_CHECK_OFFSET);
}

/** The secret is random, so it needs no slow password hash. */
function deriveKeys(
  recoveryKey: string,
  salt: Uint8Array,
): { fileKey: Uint8Array; keyCheck: Uint8Array } {
  const byteCount = FILE_KEY_BYTE_COUNT + KEY_CHECK_BYTE_COUNT;
  const output = hkdf(sha256, parseRecoveryKey(recoveryKey), salt, DERIVATION_INFO, byteCount);
  return {
    fileKey: output.slice(0, FILE_KEY_BYTE_COUNT),
    keyCheck: output.slice(FILE_KEY_BYTE_COUNT),
  };
}
