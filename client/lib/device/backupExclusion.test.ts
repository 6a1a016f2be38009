import { Platform } from "react-native";

import { excludeFromBackup } from "./backupExclusion";

const mockNativeCalls: unknown[] = [];

jest.mock("expo", () => ({
  requireNativeModule: (moduleName: string) => ({
    excludeFromBackup: (uri: string) => mockNativeCalls.push([moduleName, uri]),
  }),
}));

it("calls the native module on iOS only", () => {
  excludeFromBackup("file:///documents/private");

  expect(mockNativeCalls).toEqual(
    Platform.select({ ios: [["BackupExclusion", "file:///documents/private"]], android: [] }),
  );
});
