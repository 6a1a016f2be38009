import type { ComponentType } from "react";

import type { Billing } from "./billing";
import type { Camera, CameraPreviewProps } from "./camera";
import type { ImageProcessor } from "./imaging";
import type { HtmlPreviewProps, PdfPrinter, ShareSheet, Speaker } from "./output";
import type { PhotoPicker } from "./photoPicker";
import type { ReminderScheduler } from "./reminders";
import type { Authenticator, Cipher, KeyStore, ScreenPrivacy } from "./security";
import type { Database, DocumentPicker, FileStore } from "./storage";
import type { Clock, DateTimePickerProps } from "./time";

export type * from "./billing";
export type * from "./camera";
export type * from "./imaging";
export type * from "./output";
export type * from "./photoPicker";
export type * from "./reminders";
export type * from "./security";
export type * from "./storage";
export type * from "./time";

/** The services that operations use. They need no React renderer. */
export interface CoreServices {
  database: Database;
  fileStore: FileStore;
  documentPicker: DocumentPicker;
  camera: Camera;
  photoPicker: PhotoPicker;
  imageProcessor: ImageProcessor;
  reminderScheduler: ReminderScheduler;
  pdfPrinter: PdfPrinter;
  shareSheet: ShareSheet;
  speaker: Speaker;
  billing: Billing;
  cipher: Cipher;
  keyStore: KeyStore;
  authenticator: Authenticator;
  screenPrivacy: ScreenPrivacy;
  clock: Clock;
}

/** The services that read stored images. Without `database`, they are safe inside a transaction. */
export type FileServices = Pick<CoreServices, "fileStore" | "imageProcessor">;

/** Everything that the app needs from the phone. An entry point passes it to `App`. */
export interface Services extends CoreServices {
  CameraPreview: ComponentType<CameraPreviewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  HtmlPreview: ComponentType<HtmlPreviewProps>;
}
