import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { OverlaysHiddenContext } from "@/contexts/OverlaysHiddenContext";
import { ServicesContext, useServices } from "@/contexts/ServicesContext";
import { trackSystemUi } from "@/hooks/appLock/trackSystemUi";
import { useAppLock } from "@/hooks/appLock/useAppLock";
import { useScreenPrivacy } from "@/hooks/appLock/useScreenPrivacy";

import { LockScreen } from "./LockScreen";

/**
 * Covers `children` but keeps them mounted, so that the lock discards no unsaved work, and a
 * notification tap can only navigate beneath the cover.
 */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [tracker] = useState(() => trackSystemUi(services));
  const lock = useAppLock(tracker);
  useScreenPrivacy();

  return (
    <>
      {/* A collapsable view would move the native screens to a new parent when its props change. */}
      <View
        collapsable={false}
        aria-hidden={lock.isCovered}
        style={[styles.content, lock.isCovered && styles.covered]}
      >
        <ServicesContext value={tracker.services}>
          <OverlaysHiddenContext value={lock.isLocked}>{children}</OverlaysHiddenContext>
        </ServicesContext>
      </View>
      {lock.isCovered && <LockScreen lock={lock} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // Android opens the lock screen's window asynchronously, so the content hides itself as well.
  covered: { opacity: 0, pointerEvents: "none" },
});
