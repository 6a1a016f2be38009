import { HEADER_BYTE_COUNT } from "@/lib/backup/header";
import { PREFIX_BYTE_COUNT } from "@/lib/backup/recordStream";

/** Returns the header followed by each record with its prefix. `Buffer.concat` reverses it. */
export function splitBackup(bytes: Uint8Array): Buffer[] {
  const buffer = Buffer.from(bytes);
  const parts = [buffer.subarray(0, HEADER_BYTE_COUNT)];
  for (let offset = HEADER_BYTE_COUNT; offset < buffer.length;) {
    const end = offset + PREFIX_BYTE_COUNT + buffer.readUInt32BE(offset);
    parts.push(buffer.subarray(offset, end));
    offset = end;
  }
  return parts;
}

/** A negative `offset` counts from the end. */
export function flipBits(bytes: Uint8Array, offset: number, mask = 1): Uint8Array {
  const copy = Uint8Array.from(bytes);
  copy[offset < 0 ? copy.length + offset : offset] ^= mask;
  return copy;
}
