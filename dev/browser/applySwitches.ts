import { launchApp } from "@/lib/operations/app/launchApp";
import { refreshEntitlement } from "@/lib/operations/paywall/entitlement";

import type { FakeServices } from "../fakes/fakeServices";
import { SAMPLE_DATE } from "../sampleData/sampleFile";
import { loadSample } from "./loadSample";
import { getSwitchScene } from "./SkinCameraPreview";
import { setSwitches, useSwitches, watchSwitch } from "./switchStore";

/** `sample` and `pro` act once and return to "keep", so that a reload keeps the user's changes. */
export async function applyLaunchSwitches(services: FakeServices): Promise<void> {
  const { sample, date } = useSwitches.getState();
  let { pro } = useSwitches.getState();
  if (sample !== "keep") {
    const { isPro } = await loadSample(services, sample);
    if (pro === "keep") pro = isPro ? "subscription" : "none";
  }
  const isSampleDateNeeded = sample !== "keep" && date === "";
  setSwitches({ sample: "keep", pro: "keep", date: isSampleDateNeeded ? SAMPLE_DATE : date });
  if (pro === "keep") return;

  if (pro === "none") services.billing.revokePro();
  else services.billing.grantPro(pro);
  // The app then starts with the entitlement cached, whatever the `billing` switch says.
  await launchApp(services);
  await refreshEntitlement(services);
}

export function connectSwitches(services: FakeServices): void {
  const { authenticator, billing, camera, disk, pdfPrinter, reminderScheduler, shareSheet } =
    services;
  watchSwitch("authenticator", (mode) => (authenticator.mode = mode));
  watchSwitch("billing", (mode) => (billing.mode = mode));
  watchSwitch("camera", (mode) => (camera.isFailing = mode === "failing"));
  watchSwitch("cameraPermission", (status) => (camera.permission.status = status));
  watchSwitch("notificationPermission", (status) => (reminderScheduler.permission.status = status));
  watchSwitch("output", (mode) => (pdfPrinter.isFailing = mode === "printFailing"));
  watchSwitch("output", (mode) => (shareSheet.isFailing = mode === "shareFailing"));
  watchSwitch("storage", (state) => (disk.isFull = state === "full"));

  camera.scene = getSwitchScene(useSwitches.getState());
  useSwitches.subscribe((switches) => (camera.scene = getSwitchScene(switches)));
}
