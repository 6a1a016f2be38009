import type { FileBackend } from "@dev/fakes/fakeFileStore";

export const DATA_DIRECTORY_URI = "file:///data/";

export function createMemoryFileBackend(): FileBackend {
  const files = new Map<string, Uint8Array>();
  return {
    getUri: (path) => DATA_DIRECTORY_URI + path,
    listPaths: () => [...files.keys()],
    hasPath: (path) => files.has(path),
    readBytes: async (path) => new Uint8Array(files.get(path) ?? []),
    async writeBytes(path, bytes) {
      files.set(path, new Uint8Array(bytes));
    },
    async deletePath(path) {
      files.delete(path);
    },
  };
}
