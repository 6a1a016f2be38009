import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { ListRow } from "@/components/ui/ListRow";
import { APP_LOCK_TEXT } from "@/constants/text/appLock";
import { type AppLockSetting, useAppLockSetting } from "@/hooks/appLock/useAppLockSetting";

export function AppLockRow(): ReactElement {
  const setting = useAppLockSetting();

  return (
    <>
      <ListRow
        icon="lock"
        title={APP_LOCK_TEXT.setting}
        subtitle={getSubtitle(setting)}
        isChecked={setting.isEnabled}
        onPress={setting.toggleLock}
      />
      <Dialog
        isVisible={setting.isPasscodeNeeded}
        title={APP_LOCK_TEXT.notSecuredTitle}
        message={APP_LOCK_TEXT.notSecuredMessage}
        onDismiss={setting.dismissPasscodeNotice}
      >
        <Button label={APP_LOCK_TEXT.acknowledge} onPress={setting.dismissPasscodeNotice} />
      </Dialog>
    </>
  );
}

function getSubtitle({ isEnabled, isPaused }: AppLockSetting): string {
  if (isPaused) return APP_LOCK_TEXT.pausedSubtitle;
  return isEnabled ? APP_LOCK_TEXT.onSubtitle : APP_LOCK_TEXT.offSubtitle;
}
