import { createFakeBilling } from "@dev/fakeBilling";
import { createFakeCamera } from "@dev/fakes/fakeCamera";
import { limitDatabase, limitImageProcessor } from "@dev/fakes/fakeDisk";
import { createFakeFileStore } from "@dev/fakes/fakeFileStore";
import { createFakePdfPrinter } from "@dev/fakes/fakePdfPrinter";
import { createFakeReminderScheduler } from "@dev/fakes/fakeReminderScheduler";
import {
  createFakeAuthenticator,
  createFakeKeyStore,
  createFakeScreenPrivacy,
} from "@dev/fakes/fakeSecurity";
import type { FakeServices } from "@dev/fakes/fakeServices";
import { createFakeShareSheet } from "@dev/fakes/fakeShareSheet";
import { createFakeSpeaker } from "@dev/fakes/fakeSpeaker";

import { createFakeClock, type FakeClock } from "./fakeClock";
import {
  createFakeDocumentPicker,
  createFakePhotoPicker,
  type FakeDocumentPicker,
  type FakePhotoPicker,
} from "./fakePickers";
import { createMemoryFileBackend } from "./memoryFileBackend";
import { nodeCipher } from "./nodeCipher";
import { createSharpImageProcessor, type TestImageProcessor } from "./sharpImageProcessor";
import { createSqlJsDatabase, type TestDatabase } from "./sqlJsDatabase";

/** March 10, 2027 at 12:00 local time. */
export const TEST_NOW = new Date(2027, 2, 10, 12);

export interface TestServices extends FakeServices {
  clock: FakeClock;
  database: TestDatabase;
  documentPicker: FakeDocumentPicker;
  imageProcessor: TestImageProcessor;
  photoPicker: FakePhotoPicker;
}

function MissingView(): never {
  throw new Error("createTestServices has no views; add them with addFakeViews");
}

/** A phone with a fresh install and its clock at `TEST_NOW`. Runs in plain Node. */
export function createTestServices(): TestServices {
  const clock = createFakeClock(TEST_NOW);
  const disk = { isFull: false };
  const fileStore = createFakeFileStore(createMemoryFileBackend(), disk);

  return {
    authenticator: createFakeAuthenticator(),
    billing: createFakeBilling(clock),
    camera: createFakeCamera(),
    cipher: nodeCipher,
    clock,
    database: limitDatabase(createSqlJsDatabase(), disk),
    disk,
    documentPicker: createFakeDocumentPicker(fileStore),
    fileStore,
    imageProcessor: limitImageProcessor(createSharpImageProcessor(fileStore), disk),
    keyStore: createFakeKeyStore(),
    pdfPrinter: createFakePdfPrinter(disk),
    photoPicker: createFakePhotoPicker(fileStore),
    reminderScheduler: createFakeReminderScheduler(clock),
    screenPrivacy: createFakeScreenPrivacy(),
    shareSheet: createFakeShareSheet(fileStore),
    speaker: createFakeSpeaker(),
    CameraPreview: MissingView,
    DateTimePicker: MissingView,
    HtmlPreview: MissingView,
  };
}
