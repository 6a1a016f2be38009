import { Camera } from "expo-camera";
import { openSettings } from "expo-linking";

import { createCamera } from "./camera";

jest.mock("expo-camera", () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));

function setPermissionResponse(response: { granted: boolean; canAskAgain: boolean }) {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response as never);
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(response as never);
}

it.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("maps the stored permission %j to %s", async (response, expectedStatus) => {
  setPermissionResponse(response);

  expect(await createCamera().getPermission()).toBe(expectedStatus);
});

it.each([
  [true, "granted"],
  [false, "denied"],
])("maps a request with granted=%s to %s", async (granted, expectedStatus) => {
  setPermissionResponse({ granted, canAskAgain: true });

  expect(await createCamera().requestPermission()).toBe(expectedStatus);
});

it("stays denied after a refusal although the system would prompt again", async () => {
  setPermissionResponse({ granted: false, canAskAgain: true });
  const camera = createCamera();

  await camera.requestPermission();

  expect(await camera.getPermission()).toBe("denied");
});

it("opens the system settings", async () => {
  await createCamera().openSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
