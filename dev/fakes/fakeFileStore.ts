import { sumBy } from "es-toolkit";

import { AppError } from "@/types/errors";
import type { FileStore, FileWriter } from "@/types/services";

import { assertFreeSpace, type FakeDisk } from "./fakeDisk";

/** Where a fake file store keeps its bytes: a Map under Node, IndexedDB in a browser. */
export interface FileBackend {
  getUri(path: string): string;
  listPaths(): string[];
  hasPath(path: string): boolean;
  readBytes(path: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  deletePath(path: string): Promise<void>;
}

export interface FakeFileStore extends FileStore {
  /** Picker copies and the temporary files of open writers, by URI. */
  cacheFiles: Map<string, Uint8Array[]>;
}

function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createFakeFileStore(backend: FileBackend, disk: FakeDisk): FakeFileStore {
  const cacheFiles = new Map<string, Uint8Array[]>();
  let writerCount = 0;

  async function openWriter(path: string): Promise<FileWriter> {
    assertFreeSpace(disk, `open ${path}`);
    const temporaryUri = `file:///cache/writer-${++writerCount}`;
    cacheFiles.set(temporaryUri, []);

    function getChunks(): Uint8Array[] {
      const chunks = cacheFiles.get(temporaryUri);
      if (chunks === undefined) throw new Error(`writer is closed, path=${path}`);
      return chunks;
    }

    return {
      async writeBytes(bytes) {
        assertFreeSpace(disk, `write ${path}`);
        getChunks().push(Uint8Array.from(bytes));
      },
      async commitFile() {
        await backend.writeBytes(path, concatenateBytes(getChunks()));
        cacheFiles.delete(temporaryUri);
      },
      async discardFile() {
        cacheFiles.delete(temporaryUri);
      },
    };
  }

  return {
    cacheFiles,
    openWriter,
    getUri: backend.getUri,
    hasFile: async (path) => backend.hasPath(path),
    listFiles: async () => backend.listPaths(),
    deleteFile: backend.deletePath,
    clearCache: async () => cacheFiles.clear(),
    reserveSpace: async () => void (disk.hasReleasedSpace = false),
    releaseReservedSpace: async () => void (disk.hasReleasedSpace = true),
    readFileEnd: async (path, byteCount) =>
      backend.hasPath(path) ? (await backend.readBytes(path)).slice(-byteCount) : null,

    getTotalByteCount: async () =>
      sumBy(await Promise.all(backend.listPaths().map(backend.readBytes)), ({ length }) => length),

    async moveFile(sourcePath, targetPath) {
      await backend.writeBytes(targetPath, await backend.readBytes(sourcePath));
      await backend.deletePath(sourcePath);
    },

    async readFile(path) {
      if (!backend.hasPath(path)) throw new AppError("fileMissing", `no file at path=${path}`);
      return backend.readBytes(path);
    },
    async writeFile(path, bytes) {
      assertFreeSpace(disk, `write ${path}`);
      await backend.writeBytes(path, bytes);
    },
  };
}
