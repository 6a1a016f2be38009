import type { StyleProp, ViewStyle } from "react-native";

import type { PaperSize } from "../report";

export interface PdfPrinter {
  /** Prints with zero margins. Rejects with `printFailed` or `storageFull`. */
  printPdf(options: { html: string; paperSize: PaperSize }): Promise<Uint8Array>;
}

export interface ShareSheet {
  /** Resolves the same way for a share and a cancel. Rejects with `shareFailed`. */
  shareFile(options: { uri: string; kind: "pdf" | "backup"; title: string }): Promise<void>;
}

export interface Speaker {
  /** Interrupts the current utterance. */
  speakText(text: string): void;
  stopSpeaking(): void;
}

/** Shows `html` with scripts, navigation and network access disabled. */
export interface HtmlPreviewProps {
  html: string;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}
