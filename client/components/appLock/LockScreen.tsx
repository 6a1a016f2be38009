import type { ReactElement } from "react";
import { BackHandler, ScrollView, StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { AppLogo } from "@/components/ui/illustrations/AppLogo";
import { Overlay } from "@/components/ui/Overlay";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { APP_LOCK_TEXT } from "@/constants/text/appLock";
import { SPACING } from "@/constants/theme";
import type { AppLock } from "@/hooks/appLock/useAppLock";

/** Shows only the logo while the app is covered but not locked. */
export function LockScreen({ lock }: { lock: AppLock }): ReactElement {
  const message = lock.hasUnlockFailed ? APP_LOCK_TEXT.failedMessage : APP_LOCK_TEXT.message;

  return (
    <Overlay label={APP_LOCK_TEXT.title} onRequestClose={() => BackHandler.exitApp()}>
      {lock.isLocked ? (
        <ScreenLayout
          hasHeader={false}
          isScrollable={false}
          footer={
            <Button label={APP_LOCK_TEXT.unlock} icon="unlock" onPress={lock.requestUnlock} />
          }
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <EmptyState illustration="lock" title={APP_LOCK_TEXT.title} message={message} />
          </ScrollView>
        </ScreenLayout>
      ) : (
        <ScreenLayout hasHeader={false} isScrollable={false} contentStyle={styles.cover}>
          <AppLogo />
        </ScreenLayout>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter },
  cover: { alignItems: "center", justifyContent: "center" },
});
