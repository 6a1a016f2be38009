import type { ReactElement } from "react";

import { ChooseFileStep } from "@/components/backup/ChooseFileStep";
import { EnterKeyStep } from "@/components/backup/EnterKeyStep";
import { PhotoProgressDialog } from "@/components/backup/PhotoProgressDialog";
import { RestoreSummaryStep } from "@/components/backup/RestoreSummaryStep";
import { StoredKeyStep } from "@/components/backup/StoredKeyStep";
import { RESTORE_TEXT } from "@/constants/text/backup";
import { useRestoreFlow, type RestoreFlow } from "@/hooks/backup/useRestoreFlow";

export function RestoreScreen(): ReactElement {
  const flow = useRestoreFlow();

  return (
    <>
      <RestoreStep flow={flow} />
      {flow.isRestoring && (
        <PhotoProgressDialog
          title={flow.isComparing ? RESTORE_TEXT.comparingTitle : RESTORE_TEXT.restoringTitle}
          progress={flow.progress}
          onCancel={flow.cancelRestore}
        />
      )}
    </>
  );
}

function RestoreStep({ flow }: { flow: RestoreFlow }): ReactElement {
  if (flow.summary !== null) return <RestoreSummaryStep summary={flow.summary} />;
  if (flow.selection === null) return <ChooseFileStep flow={flow} />;

  const { backup, storedKey } = flow.selection;
  if (storedKey === null) return <EnterKeyStep flow={flow} backup={backup} />;
  return <StoredKeyStep flow={flow} backup={backup} storedKey={storedKey} />;
}
