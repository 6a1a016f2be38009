import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { AppError } from "@/types/errors";
import type { ShareSheet } from "@/types/services";

import { saveToDirectory } from "./directoryExport";

const FILE_TYPES = {
  pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
  backup: { mimeType: "application/octet-stream", UTI: "public.data" },
  jpeg: { mimeType: "image/jpeg", UTI: "public.jpeg" },
};

export function createShareSheet(): ShareSheet {
  return {
    async shareFile({ uri, kind, title }) {
      try {
        await shareAsync(uri, { ...FILE_TYPES[kind], dialogTitle: title });
      } catch (error) {
        throw new AppError("shareFailed", `cannot share uri=${uri}`, { cause: error });
      }
    },
    saveToDirectory: Platform.OS === "android" ? saveToDirectory : undefined,
  };
}
