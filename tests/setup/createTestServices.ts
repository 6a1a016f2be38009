import { createFakeBilling, type FakeBilling } from "@dev/fakeBilling";
import { createFakeCamera, type FakeCamera } from "@dev/fakes/fakeCamera";
import { createFakeClock, type FakeClock } from "@dev/fakes/fakeClock";
import { limitDatabase, limitImageProcessor, type FakeDisk } from "@dev/fakes/fakeDisk";
import { createFakeFileStore, type FakeFileStore } from "@dev/fakes/fakeFileStore";
import { createFakePdfPrinter, type FakePdfPrinter } from "@dev/fakes/fakePdfPrinter";
import {
  createFakeReminderScheduler,
  type FakeReminderScheduler,
} from "@dev/fakes/fakeReminderScheduler";
import {
  createFakeAuthenticator,
  createFakeKeyStore,
  createFakeScreenPrivacy,
  type FakeAuthenticator,
  type FakeScreenPrivacy,
} from "@dev/fakes/fakeSecurity";
import { createFakeShareSheet, type FakeShareSheet } from "@dev/fakes/fakeShareSheet";
import { createFakeSpeaker, type FakeSpeaker } from "@dev/fakes/fakeSpeaker";

import type { Services } from "@/types/services";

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

/** Every service except the views, which `renderApp` adds, so that it also runs in plain Node. */
export interface TestServices extends Omit<
  Services,
  "CameraPreview" | "DateTimePicker" | "HtmlPreview"
> {
  authenticator: FakeAuthenticator;
  billing: FakeBilling;
  camera: FakeCamera;
  clock: FakeClock;
  database: TestDatabase;
  disk: FakeDisk;
  documentPicker: FakeDocumentPicker;
  fileStore: FakeFileStore;
  imageProcessor: TestImageProcessor;
  pdfPrinter: FakePdfPrinter;
  photoPicker: FakePhotoPicker;
  reminderScheduler: FakeReminderScheduler;
  screenPrivacy: FakeScreenPrivacy;
  shareSheet: FakeShareSheet;
  speaker: FakeSpeaker;
}

/** A phone with a fresh install, whose clock is frozen at `TEST_NOW`. */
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
  };
}
