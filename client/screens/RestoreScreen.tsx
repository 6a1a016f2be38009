import type { ReactElement } from "react";

import { ChooseFileStep } from "@/components/backup/ChooseFileStep";
import { EnterKeyStep } from "@/components/backup/EnterKeyStep";
import { PhotoProgressDialog } from "@/components/backup/PhotoProgressDialog";
import { RestorePreviewStep, RestoreSummaryStep } from "@/components/backup/RestoreSummarySteps";
import { RESTORE_TEXT } from "@/constants/text/backup";
import { type RestoreFlow, useRestoreFlow } from "@/hooks/backup/useRestoreFlow";

export function RestoreScreen(): ReactElement {
  const flow = useRestoreFlow();

  return (
    <>
      <RestoreStep flow={flow} />
      {flow.phase !== null && (
        <PhotoProgressDialog
          title={RESTORE_TEXT.phaseTitles[flow.phase]}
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
  if (flow.preview !== null)
    return <RestorePreviewStep preview={flow.preview} flow={flow} backup={backup} />;
  return storedKey === null ? (
    <EnterKeyStep flow={flow} backup={backup} />
  ) : (
    <ChooseFileStep flow={flow} />
  );
}
