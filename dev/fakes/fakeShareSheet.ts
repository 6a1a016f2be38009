import { AppError } from "@/types/errors";
import type { FileStore, SharedFileKind, ShareSheet } from "@/types/services";

export interface SharedFile {
  path: string;
  kind: SharedFileKind;
  title: string;
  /** The file's content at the time of sharing. */
  bytes: Uint8Array;
}

export interface FakeShareSheet extends ShareSheet {
  isFailing: boolean;
  /** The user closes the directory picker without a choice. */
  isSaveCancelled: boolean;
  sharedFiles: SharedFile[];
  savedFiles: SharedFile[];
}

/** Has `saveToDirectory`, as on Android. `onExport` receives shared and saved files. */
export function createFakeShareSheet(
  fileStore: FileStore,
  onExport?: (file: SharedFile) => void,
): FakeShareSheet {
  async function readUri(uri: string): Promise<Pick<SharedFile, "path" | "bytes">> {
    if (shareSheet.isFailing) throw new AppError("shareFailed", "share sheet has isFailing=true");
    const paths = await fileStore.listFiles();
    const path = paths.find((candidate) => fileStore.getUri(candidate) === uri);
    if (path === undefined) throw new AppError("shareFailed", `no file at uri=${uri}`);
    return { path, bytes: await fileStore.readFile(path) };
  }

  const shareSheet: FakeShareSheet = {
    isFailing: false,
    isSaveCancelled: false,
    sharedFiles: [],
    savedFiles: [],
    async shareFile({ uri, kind, title }) {
      const file = { ...(await readUri(uri)), kind, title };
      shareSheet.sharedFiles.push(file);
      onExport?.(file);
    },
    async saveToDirectory(uri) {
      if (shareSheet.isSaveCancelled) return false;
      const { path, bytes } = await readUri(uri);
      const kind = path.endsWith(".pdf") ? "pdf" : "backup";
      const file: SharedFile = { path, bytes, kind, title: "" };
      shareSheet.savedFiles.push(file);
      onExport?.(file);
      return true;
    },
  };
  return shareSheet;
}
