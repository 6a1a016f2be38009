import { sha256 } from "@noble/hashes/sha2.js";
import { concatBytes } from "@noble/hashes/utils.js";

export const CHECKSUM_BYTE_COUNT = 4;

export function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
  return first.length === second.length && first.every((byte, index) => byte === second[index]);
}

/** The checksum detects accidental changes without a key. It provides no authentication. */
export function appendChecksum(bytes: Uint8Array): Uint8Array {
  return concatBytes(bytes, sha256(bytes).subarray(0, CHECKSUM_BYTE_COUNT));
}

export function hasValidChecksum(bytes: Uint8Array): boolean {
  return areBytesEqual(bytes, appendChecksum(bytes.subarray(0, -CHECKSUM_BYTE_COUNT)));
}
