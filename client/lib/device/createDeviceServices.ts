import type { Services } from "@/types/services";

import { createAuthenticator } from "./authenticator";
import { createUnavailableBilling } from "./billing";
import { createCamera } from "./camera";
import { CameraPreview } from "./CameraPreview";
import { createCipher } from "./cipher";
import { createClock } from "./clock";
import { createDatabase } from "./database";
import { DateTimePicker } from "./DateTimePicker";
import { createDocumentPicker } from "./documentPicker";
import { createFileStore } from "./fileStore";
import { HtmlPreview } from "./HtmlPreview";
import { createImageProcessor } from "./imageProcessor";
import { createKeyStore } from "./keyStore";
import { createPdfPrinter } from "./pdfPrinter";
import { createPhotoPicker } from "./photoPicker";
import { preparePrivateDirectory } from "./privateDirectories";
import { createReminderScheduler } from "./reminderScheduler";
import { createScreenPrivacy } from "./screenPrivacy";
import { createShareSheet } from "./shareSheet";
import { createSpeaker } from "./speaker";
import { createUriFiles } from "./uriFiles";

/** Call once, from an entry point: it registers Notifee's event handlers. */
export function createDeviceServices(): Services {
  const uriFiles = createUriFiles();
  return {
    database: createDatabase(() => preparePrivateDirectory("database").uri),
    fileStore: createFileStore(),
    documentPicker: createDocumentPicker(),
    camera: createCamera(),
    photoPicker: createPhotoPicker(uriFiles),
    imageProcessor: createImageProcessor(uriFiles),
    reminderScheduler: createReminderScheduler(),
    pdfPrinter: createPdfPrinter(),
    shareSheet: createShareSheet(),
    speaker: createSpeaker(),
    billing: createUnavailableBilling(),
    cipher: createCipher(),
    keyStore: createKeyStore(),
    authenticator: createAuthenticator(),
    screenPrivacy: createScreenPrivacy(),
    clock: createClock(),
    CameraPreview,
    DateTimePicker,
    HtmlPreview,
  };
}
