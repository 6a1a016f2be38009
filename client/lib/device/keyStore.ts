import * as SecureStore from "expo-secure-store";

import type { KeyStore } from "@/types/services";

const ITEM_NAME = "recoveryKey";
/** Prevents iOS from restoring the key to another phone. Android's keystore is never exported. */
const ITEM_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function createKeyStore(): KeyStore {
  return {
    readRecoveryKey: () => SecureStore.getItemAsync(ITEM_NAME, ITEM_OPTIONS),
    writeRecoveryKey: (recoveryKey) =>
      SecureStore.setItemAsync(ITEM_NAME, recoveryKey, ITEM_OPTIONS),
    deleteRecoveryKey: () => SecureStore.deleteItemAsync(ITEM_NAME, ITEM_OPTIONS),
  };
}
