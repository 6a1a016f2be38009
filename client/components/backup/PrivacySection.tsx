import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AppLockRow } from "@/components/appLock/AppLockRow";
import { StorageUsageRow } from "@/components/photos/StorageUsageRow";
import { ListRow } from "@/components/ui/ListRow";
import { SectionCard } from "@/components/ui/SectionCard";
import { PRIVACY_TEXT } from "@/constants/text/backup";
import { formatCount } from "@/constants/text/formats";
import { RECOVERY_TEXT } from "@/constants/text/recovery";
import { useServices } from "@/contexts/ServicesContext";
import { useSetAsidePhotos } from "@/hooks/recovery/queries";
import { useSettings } from "@/hooks/settings/queries";

export function PrivacySection(): ReactElement {
  const { clock } = useServices();
  const navigation = useNavigation();
  const { lastBackupAt, isRecoveryKeyConfirmed } = useSettings();
  const { data: setAsidePaths = [] } = useSetAsidePhotos();

  return (
    <SectionCard title={PRIVACY_TEXT.title} isList>
      <AppLockRow />
      <ListRow
        icon="upload"
        title={PRIVACY_TEXT.backUp}
        subtitle={PRIVACY_TEXT.formatLastBackup(lastBackupAt, clock.getNow())}
        onPress={() => navigation.navigate("Backup")}
      />
      <ListRow
        icon="download"
        title={PRIVACY_TEXT.restore}
        onPress={() => navigation.navigate("Restore")}
      />
      {isRecoveryKeyConfirmed && (
        <ListRow
          icon="key"
          title={PRIVACY_TEXT.recoveryKey}
          onPress={() => navigation.navigate("RecoveryKey")}
        />
      )}
      <StorageUsageRow />
      {setAsidePaths.length > 0 && (
        <ListRow
          icon="archive"
          title={RECOVERY_TEXT.setAside}
          subtitle={formatCount(setAsidePaths.length, "photo")}
          onPress={() => navigation.navigate("SetAsidePhotos")}
        />
      )}
      <ListRow
        icon="trash-2"
        title={PRIVACY_TEXT.deleteAll}
        isDestructive
        onPress={() => navigation.navigate("DeleteAllData")}
      />
    </SectionCard>
  );
}
