import type { ReactElement } from "react";

import { QueryState } from "@/components/ui/QueryState";
import { CardsSkeleton } from "@/components/ui/Skeleton";
import { useRecoveryKey } from "@/hooks/backup/queries";
import { useSettings } from "@/hooks/settings/queries";
import type { SpotOverview } from "@/types/spotViews";

import { ConfirmKeyStep } from "./ConfirmKeyStep";
import { CreateBackupStep } from "./CreateBackupStep";

/** No backup is made until the user confirms that they saved the key that opens it. */
export function BackupSteps({ spots }: { spots: SpotOverview[] }): ReactElement {
  const recoveryKeyQuery = useRecoveryKey();
  const { isRecoveryKeyConfirmed } = useSettings();

  return (
    <QueryState query={recoveryKeyQuery} skeleton={<CardsSkeleton cardCount={2} />}>
      {(recoveryKey) =>
        isRecoveryKeyConfirmed ? (
          <CreateBackupStep recoveryKey={recoveryKey} spots={spots} />
        ) : (
          <ConfirmKeyStep recoveryKey={recoveryKey} />
        )
      }
    </QueryState>
  );
}
