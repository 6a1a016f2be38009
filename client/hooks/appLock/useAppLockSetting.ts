import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { APP_LOCK_TEXT } from "@/constants/text/appLock";
import { useServices } from "@/contexts/ServicesContext";
import { useSettings, useUpdateSettings } from "@/hooks/settings/queries";
import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { useToast } from "@/hooks/ui/useToast";

export interface AppLockSetting {
  isEnabled: boolean;
  /** The lock is enabled, but the phone has no passcode to enforce it with. */
  isPaused: boolean;
  /** The user tried to enable the lock on a phone that has no passcode. */
  isPasscodeNeeded: boolean;
  toggleLock: () => void;
  dismissPasscodeNotice: () => void;
}

export function useAppLockSetting(): AppLockSetting {
  const { authenticator } = useServices();
  const isEnabled = useSettings().isAppLockEnabled;
  const settingsUpdate = useUpdateSettings();
  const { showToast, showError } = useToast();
  const [isPasscodeNeeded, setIsPasscodeNeeded] = useState(false);
  const securedQuery = useQuery({
    queryKey: ["isDeviceSecured"],
    queryFn: () => authenticator.isDeviceSecured(),
  });

  async function changeSetting(): Promise<void> {
    const { data: isDeviceSecured } = await securedQuery.refetch({ throwOnError: true });
    const promptText = isEnabled ? APP_LOCK_TEXT.disablePrompt : APP_LOCK_TEXT.enablePrompt;
    if (!isDeviceSecured && !isEnabled) {
      setIsPasscodeNeeded(true);
    } else if (!isDeviceSecured || (await authenticator.authenticateOwner(promptText))) {
      await settingsUpdate.mutateAsync({ isAppLockEnabled: !isEnabled });
    } else {
      showToast(APP_LOCK_TEXT.refused);
    }
  }

  const toggleLock = useExclusiveAction(() => changeSetting().catch(showError));

  return {
    isEnabled,
    isPaused: isEnabled && securedQuery.data === false,
    isPasscodeNeeded,
    toggleLock,
    dismissPasscodeNotice: () => setIsPasscodeNeeded(false),
  };
}
