import { concatBytes } from "@noble/hashes/utils.js";

/** An in-memory expo-file-system that fails where its Swift and Kotlin implementations fail. */

const INITIAL_DIRECTORIES = ["file:///documents", "file:///cache"];
const INITIAL_FREE_BYTE_COUNT = 1e9;

export const fileSystem = {
  files: new Map<string, Uint8Array>(),
  directories: new Set<string>(),
  openHandleCount: 0,
  /** When set, a write stores no bytes and throws it. */
  writeError: null as Error | null,
};

export function resetFileSystem(): void {
  fileSystem.files.clear();
  fileSystem.directories = new Set(INITIAL_DIRECTORIES);
  fileSystem.openHandleCount = 0;
  fileSystem.writeError = null;
  Paths.availableDiskSpace = INITIAL_FREE_BYTE_COUNT;
}

export const FileMode = { ReadOnly: "r", WriteOnly: "w" };

function joinUris(...parts: (string | Entry)[]): string {
  return parts.map((part) => (typeof part === "string" ? part : part.uri)).join("/");
}

function getParentUri(uri: string): string {
  return uri.slice(0, uri.lastIndexOf("/"));
}

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = joinUris(...parts);
  }

  get name(): string {
    return this.uri.slice(this.uri.lastIndexOf("/") + 1);
  }

  get parentDirectory(): Directory {
    return new Directory(getParentUri(this.uri));
  }

  get exists(): boolean {
    return fileSystem.files.has(this.uri) || fileSystem.directories.has(this.uri);
  }

  delete(): void {
    if (!this.exists) throw new Error(`cannot delete missing uri=${this.uri}`);
    for (const entries of [fileSystem.files, fileSystem.directories]) {
      for (const uri of entries.keys()) {
        if (uri === this.uri || uri.startsWith(`${this.uri}/`)) entries.delete(uri);
      }
    }
  }
}

export class Directory extends Entry {
  create(options: { intermediates?: boolean; idempotent?: boolean }): void {
    if (this.exists && options.idempotent) return;
    if (this.exists) throw new Error(`directory exists at uri=${this.uri}`);
    if (!this.parentDirectory.exists) {
      if (!options.intermediates) throw new Error(`no parent directory for uri=${this.uri}`);
      this.parentDirectory.create(options);
    }
    fileSystem.directories.add(this.uri);
  }

  list(): Entry[] {
    if (!this.exists) throw new Error(`cannot list missing uri=${this.uri}`);
    return [
      ...[...fileSystem.directories].map((uri) => new Directory(uri)),
      ...[...fileSystem.files.keys()].map((uri) => new File(uri)),
    ].filter((entry) => getParentUri(entry.uri) === this.uri);
  }
}

export class File extends Entry {
  get size(): number {
    return this.getContent().length;
  }

  async bytes(): Promise<Uint8Array> {
    return this.getContent();
  }

  create(): void {
    if (!this.parentDirectory.exists) throw new Error(`no parent directory for uri=${this.uri}`);
    fileSystem.files.set(this.uri, new Uint8Array());
  }

  async copy(destination: File): Promise<void> {
    destination.create();
    destination.appendBytes(this.getContent());
  }

  async move(destination: File, options: { overwrite?: boolean } = {}): Promise<void> {
    if (destination.exists && !options.overwrite) throw new Error("destination exists");
    destination.create();
    fileSystem.files.set(destination.uri, this.getContent());
    this.delete();
    this.uri = destination.uri;
  }

  open() {
    fileSystem.openHandleCount++;
    const handle = {
      offset: 0,
      readBytes: (byteCount: number) =>
        this.getContent().slice(handle.offset, (handle.offset += byteCount)),
      writeBytes: (bytes: Uint8Array) => this.appendBytes(bytes),
      close: () => fileSystem.openHandleCount--,
    };
    return handle;
  }

  private appendBytes(bytes: Uint8Array): void {
    if (fileSystem.writeError) throw fileSystem.writeError;
    fileSystem.files.set(this.uri, concatBytes(this.getContent(), bytes));
  }

  private getContent(): Uint8Array {
    const content = fileSystem.files.get(this.uri);
    if (!content) throw new Error(`no file at uri=${this.uri}`);
    return content;
  }
}

/** From `expo-file-system/legacy`. */
export async function readDirectoryAsync(uri: string): Promise<string[]> {
  return new Directory(uri).list().map(({ name }) => name);
}

export const Paths = {
  document: new Directory("file:///documents"),
  cache: new Directory("file:///cache"),
  availableDiskSpace: INITIAL_FREE_BYTE_COUNT,
  join: joinUris,
};

/** Creates the file and its parent directories. */
export function seedFile(uri: string, bytes: Uint8Array): void {
  new File(uri).parentDirectory.create({ intermediates: true, idempotent: true });
  fileSystem.files.set(uri, bytes);
}
