import { del, entries, set } from "idb-keyval";

import type { FileBackend } from "../fakes/fakeFileStore";

/** `getUri` is synchronous, so every stored Blob gets its object URL in advance. */
export async function createIndexedDbFileBackend(): Promise<FileBackend> {
  const uris = new Map<string, string>();
  for (const [path, blob] of await entries<string, Blob>()) {
    uris.set(path, URL.createObjectURL(blob));
  }

  function getUri(path: string): string {
    return uris.get(path) ?? `blob:${location.origin}/missing/${path}`;
  }

  return {
    getUri,
    listPaths: () => [...uris.keys()],
    hasPath: (path) => uris.has(path),
    readBytes: async (path) => new Uint8Array(await (await fetch(getUri(path))).arrayBuffer()),
    async writeBytes(path, bytes) {
      const blob = new Blob([bytes.slice()], { type: path.endsWith(".jpg") ? "image/jpeg" : "" });
      await set(path, blob);
      uris.set(path, URL.createObjectURL(blob));
    },
    async deletePath(path) {
      await del(path);
      URL.revokeObjectURL(getUri(path));
      uris.delete(path);
    },
  };
}
