import { compact } from "es-toolkit";
import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { Notice } from "@/components/ui/Notice";
import { QueryState } from "@/components/ui/QueryState";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { RECOVERY_TEXT } from "@/constants/text/recovery";
import { useDamagedItems, useDismissDamagedItem } from "@/hooks/recovery/queries";
import type { RootScreenProps } from "@/types/navigation";
import type { DamagedItem } from "@/types/recovery";

export function DamagedRecordsScreen({
  navigation,
}: RootScreenProps<"DamagedRecords">): ReactElement {
  const itemsQuery = useDamagedItems();
  const dismissal = useDismissDamagedItem();

  function renderItem(item: DamagedItem): ReactElement {
    const { spotId, tableName, recordId } = item;
    const actions = compact([
      spotId !== null && {
        label: RECOVERY_TEXT.openSpot,
        onPress: () => navigation.navigate("SpotDetail", { spotId }),
      },
      {
        label: tableName === "reports" ? RECOVERY_TEXT.deleteReport : RECOVERY_TEXT.keep,
        onPress: () => dismissal.mutate(item),
      },
    ]);
    return (
      <Notice
        key={tableName + recordId}
        icon="alert-triangle"
        title={item.spotLabel ?? undefined}
        message={RECOVERY_TEXT.formatDamage(item)}
        actions={actions}
      />
    );
  }

  const footer = (
    <>
      <ErrorNotice error={dismissal.error} />
      <Button
        label={RECOVERY_TEXT.restore}
        icon="download"
        onPress={() => navigation.navigate("Restore")}
      />
    </>
  );

  return (
    <QueryState query={itemsQuery}>
      {(items) =>
        items.length === 0 ? (
          <ScreenLayout>
            <EmptyState
              illustration="restore"
              title={RECOVERY_TEXT.noDamageTitle}
              message={RECOVERY_TEXT.noDamageMessage}
            />
          </ScreenLayout>
        ) : (
          <ScreenLayout footer={footer}>
            <AppText color="textMuted">{RECOVERY_TEXT.damageExplanation}</AppText>
            {items.map(renderItem)}
          </ScreenLayout>
        )
      }
    </QueryState>
  );
}
