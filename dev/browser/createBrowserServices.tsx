import { parseISO, set } from "date-fns";

import { createCipher } from "@/lib/device/cipher";
import { createDatabase } from "@/lib/device/database";
import { createImageProcessor } from "@/lib/device/imageProcessor";
import { createPhotoPicker } from "@/lib/device/photoPicker";
import type { Clock } from "@/types/services";

import { createFakeBilling } from "../fakeBilling";
import { createFakeCamera } from "../fakes/fakeCamera";
import { limitDatabase, limitImageProcessor } from "../fakes/fakeDisk";
import { createFakeFileStore } from "../fakes/fakeFileStore";
import { createFakePdfPrinter } from "../fakes/fakePdfPrinter";
import { createFakeReminderScheduler } from "../fakes/fakeReminderScheduler";
import {
  createFakeAuthenticator,
  createFakeKeyStore,
  createFakeScreenPrivacy,
} from "../fakes/fakeSecurity";
import type { FakeServices } from "../fakes/fakeServices";
import { createFakeShareSheet } from "../fakes/fakeShareSheet";
import { createFakeSpeaker } from "../fakes/fakeSpeaker";
import { addExifDateTime, blobUriFiles, downloadFile, fileInputPicker } from "./browserFiles";
import { DateTimeInput } from "./DateTimeInput";
import { HtmlFrame } from "./HtmlFrame";
import { createIndexedDbFileBackend } from "./indexedDbFileBackend";
import { createLocalStorageValue } from "./localStorageValue";
import { SkinCameraPreview } from "./SkinCameraPreview";
import { useSwitches } from "./switchStore";

/** The real time of day on the day of the date switch. */
const switchClock: Clock = {
  getNow() {
    const { date } = useSwitches.getState();
    const now = new Date();
    if (date === "") return now;
    const day = parseISO(date);
    return set(now, { year: day.getFullYear(), month: day.getMonth(), date: day.getDate() });
  },
};

/** Device adapters for the libraries that run in a browser, and fakes for the others. */
export async function createBrowserServices(): Promise<FakeServices> {
  const disk = { isFull: false };
  const camera = createFakeCamera();
  const fileStore = createFakeFileStore(await createIndexedDbFileBackend(), disk);
  const imageProcessor = limitImageProcessor(createImageProcessor(blobUriFiles), disk);

  return {
    authenticator: createFakeAuthenticator(),
    billing: createFakeBilling(switchClock, createLocalStorageValue("billingGrant")),
    camera,
    cipher: createCipher(),
    clock: switchClock,
    database: limitDatabase(createDatabase(), disk),
    disk,
    documentPicker: fileInputPicker,
    fileStore,
    imageProcessor,
    keyStore: createFakeKeyStore(createLocalStorageValue("recoveryKey")),
    pdfPrinter: createFakePdfPrinter(disk),
    photoPicker: addExifDateTime(createPhotoPicker(blobUriFiles)),
    reminderScheduler: createFakeReminderScheduler(switchClock),
    screenPrivacy: createFakeScreenPrivacy(),
    shareSheet: createFakeShareSheet(fileStore, downloadFile),
    speaker: createFakeSpeaker(),
    CameraPreview: (props) => (
      <SkinCameraPreview {...props} camera={camera} imageProcessor={imageProcessor} />
    ),
    DateTimePicker: DateTimeInput,
    HtmlPreview: HtmlFrame,
  };
}
