import type { StyleProp, ViewStyle } from "react-native";

import type { PaperSize } from "../report";

export interface PdfPrinter {
  /** Prints with zero margins. Rejects with `printFailed` or `storageFull`. */
  printPdf(options: { html: string; paperSize: PaperSize }): Promise<Uint8Array>;
}

export type SharedFileKind = "pdf" | "backup" | "jpeg";

export interface ShareSheet {
  /** Resolves the same way for a share and a cancel. Rejects with `shareFailed`. */
  shareFile(options: { uri: string; kind: SharedFileKind; title: string }): Promise<void>;
  /**
   * Copies the file into a directory that the user picks, and replaces no file there. Resolves to
   * false on cancel. Absent on iOS, whose share sheet has "Save to Files".
   */
  saveToDirectory?: (uri: string) => Promise<boolean>;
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
