import { useEffect, useEffectEvent, useRef, useState } from "react";
import { AppState, type AppStateStatus } from "react-native";

import { APP_LOCK_TEXT } from "@/constants/text/appLock";
import { useSettings } from "@/hooks/settings/queries";
import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { type BackgroundPeriod, shouldLockAfter } from "@/lib/rules/appLock/appLock";
import type { Authenticator } from "@/types/services";

import type { SystemUiTracker } from "./trackSystemUi";

export interface AppLock {
  isLocked: boolean;
  /** Also true in the background, so that no content shows before the decision to lock. */
  isCovered: boolean;
  hasUnlockFailed: boolean;
  requestUnlock: () => void;
}

export function useAppLock({ services, isSystemUiOpen }: SystemUiTracker): AppLock {
  const { isAppLockEnabled } = useSettings();
  const [isLocked, setIsLocked] = useState(isAppLockEnabled);
  const [isInBackground, setIsInBackground] = useState(false);
  const [hasUnlockFailed, setHasUnlockFailed] = useState(false);
  const backgroundPeriodRef = useRef<BackgroundPeriod | null>(null);

  const requestUnlock = useExclusiveAction(async () => {
    setHasUnlockFailed(false);
    const isOwner = await verifyOwner(services.authenticator);
    setIsLocked(!isOwner);
    setHasUnlockFailed(!isOwner);
  });

  // "inactive" is ignored: iOS reports it for every system prompt and for Control Center.
  const handleAppStateChange = useEffectEvent((state: AppStateStatus) => {
    const period = backgroundPeriodRef.current;
    if (state === "background" && period === null && isAppLockEnabled) {
      const isForSystemUi = isSystemUiOpen();
      backgroundPeriodRef.current = { startedAt: services.clock.getNow(), isForSystemUi };
      setIsInBackground(!isForSystemUi);
    }
    if (state === "active" && period !== null) {
      backgroundPeriodRef.current = null;
      setIsInBackground(false);
      if (isAppLockEnabled && shouldLockAfter(period, services.clock.getNow())) {
        setIsLocked(true);
        requestUnlock();
      }
    }
  });

  const promptAtLaunch = useEffectEvent(() => {
    if (isLocked) requestUnlock();
  });

  useEffect(() => {
    promptAtLaunch();
    const subscription = AppState.addEventListener("change", handleAppStateChange);
    return () => subscription.remove();
  }, []);

  return { isLocked, isCovered: isLocked || isInBackground, hasUnlockFailed, requestUnlock };
}

/** Removing the passcode requires the passcode, and leaves the owner no way to authenticate. */
async function verifyOwner(authenticator: Authenticator): Promise<boolean> {
  try {
    if (!(await authenticator.isDeviceSecured())) return true;
    return await authenticator.authenticateOwner(APP_LOCK_TEXT.unlockPrompt);
  } catch (error) {
    console.warn("authentication failed, so the app stays locked", error);
    return false;
  }
}
