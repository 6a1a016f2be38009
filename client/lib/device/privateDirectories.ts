import { Directory, File, Paths } from "expo-file-system";
import { v4 as generateUuid } from "uuid";

import { excludeFromBackup } from "./backupExclusion";

/** The parent of everything that the app stores. Its backup exclusion covers its descendants. */
const ROOT_DIRECTORY_NAME = "private";

type PrivateDirectoryName = "database" | "files" | "temporary";

/** The directory may not exist. */
export function getPrivateDirectory(name: PrivateDirectoryName): Directory {
  return new Directory(Paths.document, ROOT_DIRECTORY_NAME, name);
}

/** Must precede every write. Throws when the backup exclusion cannot be applied. */
export function preparePrivateDirectory(name: PrivateDirectoryName): Directory {
  const directory = getPrivateDirectory(name);
  directory.create({ intermediates: true, idempotent: true });
  excludeFromBackup(directory.parentDirectory.uri);
  return directory;
}

/** The file does not exist yet. It is outside the cache, which the system may purge at any time. */
export function prepareTemporaryFile(): File {
  return new File(preparePrivateDirectory("temporary"), generateUuid());
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
