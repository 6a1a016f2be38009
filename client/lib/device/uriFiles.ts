import { File } from "expo-file-system";

import { deleteIfExists } from "./privateDirectories";

/** Access to the files that the image libraries identify by URI. */
export interface UriFiles {
  getMimeType(uri: string): Promise<string>;
  /** Resolves when the file does not exist. */
  deleteFile(uri: string): Promise<void>;
}

export function createUriFiles(): UriFiles {
  return {
    getMimeType: async (uri) => new File(uri).type,
    deleteFile: async (uri) => deleteIfExists(new File(uri)),
  };
}
