import * as SecureStore from "expo-secure-store";

import { createKeyStore } from "./keyStore";

jest.mock("expo-secure-store", () => {
  const items = new Map<string, string>();
  return {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: "thisDeviceOnly",
    getItemAsync: async (name: string) => items.get(name) ?? null,
    setItemAsync: jest.fn(async (name: string, value: string) => items.set(name, value)),
    deleteItemAsync: async (name: string) => items.delete(name),
  };
});

const keyStore = createKeyStore();

beforeEach(() => keyStore.writeRecoveryKey("ABCD"));

it("stores the key for this device only", () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith("recoveryKey", "ABCD", {
    keychainAccessible: "thisDeviceOnly",
  });
});

it("reads the stored key", async () => {
  expect(await keyStore.readRecoveryKey()).toBe("ABCD");
});

it("reads null after deleteRecoveryKey", async () => {
  await keyStore.deleteRecoveryKey();

  expect(await keyStore.readRecoveryKey()).toBeNull();
});
