import type { FileReader } from "@/types/services";

export function createFakeFileReader(bytes: Uint8Array, onClose?: () => void): FileReader {
  let offset = 0;
  let isClosed = false;
  return {
    byteLength: bytes.length,
    async readBytes(byteCount) {
      if (isClosed) throw new Error(`reader is closed, offset=${offset}`);
      const chunk = Uint8Array.from(bytes.subarray(offset, offset + byteCount));
      offset += chunk.length;
      return chunk;
    },
    seekTo(newOffset) {
      offset = newOffset;
    },
    async closeFile() {
      isClosed = true;
      onClose?.();
    },
  };
}
