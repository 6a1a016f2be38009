import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

import type { Authenticator } from "@/types/services";

export function createAuthenticator(): Authenticator {
  return {
    // `isEnrolledAsync` is false for a phone that has only a passcode.
    isDeviceSecured: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
    async authenticateOwner(promptText) {
      const result = await authenticateAsync({
        promptMessage: promptText,
        disableDeviceFallback: false,
        requireConfirmation: false,
      });
      return result.success;
    },
  };
}
