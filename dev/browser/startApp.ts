import { createCamera } from "@/lib/device/camera";
import { CameraPreview } from "@/lib/device/CameraPreview";
import { registerApp } from "@/registerApp";

import { applyLaunchSwitches, connectSwitches } from "./applySwitches";
import { createBrowserServices } from "./createBrowserServices";
import { addDatabaseFaults } from "./databaseFaults";
import { setSwitches, useSwitches } from "./switchStore";

export async function startApp(): Promise<void> {
  const services = await createBrowserServices();
  await applyLaunchSwitches(services);
  connectSwitches(services);

  const { openSettings } = services.camera;
  const realCameraServices = { camera: { ...createCamera(), openSettings }, CameraPreview };
  registerApp({
    ...services,
    ...(useSwitches.getState().camera === "real" && realCameraServices),
    database: addDatabaseFaults(services.database),
  });
  window.preview = { services, setSwitches };
  window.parent.dispatchEvent(new Event("appstart"));
}
