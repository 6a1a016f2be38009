import notifee from "@notifee/react-native";
import { fileSystem, resetFileSystem } from "@tests/device/fakeFileSystem";
import { openDatabaseAsync } from "expo-sqlite";

import { excludeFromBackup } from "./backupExclusion";
import { createDeviceServices } from "./createDeviceServices";

jest.mock("expo-file-system", () => jest.requireActual("@tests/device/fakeFileSystem"));
jest.mock("@notifee/react-native", () => ({
  __esModule: true,
  default: { onForegroundEvent: jest.fn(), onBackgroundEvent: jest.fn() },
}));
jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: jest.fn(async () => ({ execAsync: jest.fn() })),
}));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-crypto", () => ({}));
jest.mock("react-native-webview", () => ({}));
jest.mock("./backupExclusion", () => ({ excludeFromBackup: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
});

it("writes nothing at startup, where an error could not be shown", () => {
  const initialDirectories = [...fileSystem.directories];

  createDeviceServices();

  expect([...fileSystem.directories]).toEqual(initialDirectories);
});

it("registers the background event handler at startup", () => {
  createDeviceServices();

  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});

it("opens the database below the directory that is excluded from backup", async () => {
  await createDeviceServices().database.executeScript("BEGIN");

  expect(excludeFromBackup).toHaveBeenCalledWith("file:///documents/private");
  expect(openDatabaseAsync).toHaveBeenCalledWith(
    "dapple.db",
    {},
    "file:///documents/private/database",
  );
});
