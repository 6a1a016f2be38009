import { File } from "expo-file-system";

/** Access to the files that the image libraries identify by URI. */
export interface UriFiles {
  getMimeType(uri: string): Promise<string>;
  /** Resolves when the file does not exist. */
  deleteFile(uri: string): Promise<void>;
}

export function createUriFiles(): UriFiles {
  return {
    getMimeType: async (uri) => new File(uri).type,
    async deleteFile(uri) {
      const file = new File(uri);
      if (file.exists) file.delete();
    },
  };
}
