import type { Services } from "@/types/services";

import type { FakeBilling } from "../fakeBilling";
import type { FakeCamera } from "./fakeCamera";
import type { FakeDisk } from "./fakeDisk";
import type { FakeFileStore } from "./fakeFileStore";
import type { FakePdfPrinter } from "./fakePdfPrinter";
import type { FakeReminderScheduler } from "./fakeReminderScheduler";
import type { FakeAuthenticator, FakeScreenPrivacy } from "./fakeSecurity";
import type { FakeShareSheet } from "./fakeShareSheet";
import type { FakeSpeaker } from "./fakeSpeaker";

/** `Services` with the controls of the fakes that Jest and the browser preview share. */
export interface FakeServices extends Services {
  authenticator: FakeAuthenticator;
  billing: FakeBilling;
  camera: FakeCamera;
  disk: FakeDisk;
  fileStore: FakeFileStore;
  pdfPrinter: FakePdfPrinter;
  reminderScheduler: FakeReminderScheduler;
  screenPrivacy: FakeScreenPrivacy;
  shareSheet: FakeShareSheet;
  speaker: FakeSpeaker;
}
