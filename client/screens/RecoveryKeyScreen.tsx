import type { ReactElement } from "react";

import { RecoveryKeyDetails } from "@/components/backup/RecoveryKeyDetails";
import { QueryState } from "@/components/ui/QueryState";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { CardsSkeleton } from "@/components/ui/Skeleton";
import { RECOVERY_KEY_TEXT } from "@/constants/text/backup";
import { useRecoveryKey } from "@/hooks/backup/queries";

export function RecoveryKeyScreen(): ReactElement {
  const recoveryKeyQuery = useRecoveryKey();

  return (
    <QueryState query={recoveryKeyQuery} skeleton={<CardsSkeleton cardCount={2} />}>
      {(recoveryKey) => (
        <ScreenLayout>
          <RecoveryKeyDetails title={RECOVERY_KEY_TEXT.title} recoveryKey={recoveryKey} />
        </ScreenLayout>
      )}
    </QueryState>
  );
}
