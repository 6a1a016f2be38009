import { useEffect } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { useSettings } from "@/hooks/settings/queries";
import type { ScreenPrivacy } from "@/types/services";

/** Hides the app's content from the app switcher for as long as the app lock is enabled. */
export function useScreenPrivacy(): void {
  const { screenPrivacy } = useServices();
  const { isAppLockEnabled } = useSettings();

  useEffect(() => {
    if (!isAppLockEnabled) return;
    applyScreenPrivacy(screenPrivacy, true);
    return () => applyScreenPrivacy(screenPrivacy, false);
  }, [screenPrivacy, isAppLockEnabled]);
}

function applyScreenPrivacy(screenPrivacy: ScreenPrivacy, isHidden: boolean): void {
  screenPrivacy.setContentHidden(isHidden).catch((error: unknown) => {
    console.warn(`setContentHidden failed for isHidden=${isHidden}`, error);
  });
}
