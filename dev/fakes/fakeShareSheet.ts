import { AppError } from "@/types/errors";
import type { FileStore, ShareSheet } from "@/types/services";

export interface SharedFile {
  path: string;
  kind: "pdf" | "backup";
  title: string;
  /** The file's content at the time of sharing. */
  bytes: Uint8Array;
}

export interface FakeShareSheet extends ShareSheet {
  isFailing: boolean;
  sharedFiles: SharedFile[];
}

export function createFakeShareSheet(
  fileStore: FileStore,
  onShare?: (file: SharedFile) => void,
): FakeShareSheet {
  const shareSheet: FakeShareSheet = {
    isFailing: false,
    sharedFiles: [],
    async shareFile({ uri, kind, title }) {
      if (shareSheet.isFailing) throw new AppError("shareFailed", "share sheet has isFailing=true");
      const paths = await fileStore.listFiles();
      const path = paths.find((candidate) => fileStore.getUri(candidate) === uri);
      if (path === undefined) throw new AppError("shareFailed", `no file at uri=${uri}`);

      const file = { path, kind, title, bytes: await fileStore.readFile(path) };
      shareSheet.sharedFiles.push(file);
      onShare?.(file);
    },
  };
  return shareSheet;
}
