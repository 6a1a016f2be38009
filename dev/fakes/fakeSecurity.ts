import type { Authenticator, KeyStore, ScreenPrivacy } from "@/types/services";

import { createMemoryValue, type StoredValue } from "./storedValue";

export const AUTHENTICATOR_MODES = ["accept", "reject", "notSecured"] as const;

export interface FakeAuthenticator extends Authenticator {
  mode: (typeof AUTHENTICATOR_MODES)[number];
  promptTexts: string[];
}

export interface FakeScreenPrivacy extends ScreenPrivacy {
  isContentHidden: boolean;
}

export function createFakeKeyStore(storedKey: StoredValue<string> = createMemoryValue()): KeyStore {
  return {
    readRecoveryKey: async () => storedKey.getValue(),
    writeRecoveryKey: async (recoveryKey) => storedKey.setValue(recoveryKey),
    deleteRecoveryKey: async () => storedKey.setValue(null),
  };
}

export function createFakeAuthenticator(): FakeAuthenticator {
  const authenticator: FakeAuthenticator = {
    mode: "accept",
    promptTexts: [],
    isDeviceSecured: async () => authenticator.mode !== "notSecured",
    async authenticateOwner(promptText) {
      authenticator.promptTexts.push(promptText);
      return authenticator.mode === "accept";
    },
  };
  return authenticator;
}

export function createFakeScreenPrivacy(): FakeScreenPrivacy {
  const screenPrivacy: FakeScreenPrivacy = {
    isContentHidden: false,
    async setContentHidden(isHidden) {
      screenPrivacy.isContentHidden = isHidden;
    },
  };
  return screenPrivacy;
}
