import type { ReactElement } from "react";

import { Notice } from "@/components/ui/Notice";
import { RECOVERY_KEY_TEXT } from "@/constants/text/backup";

import { RecoveryKeyCard } from "./RecoveryKeyCard";
import { StepHeading } from "./StepHeading";

interface RecoveryKeyDetailsProps {
  title: string;
  recoveryKey: string;
}

export function RecoveryKeyDetails({ title, recoveryKey }: RecoveryKeyDetailsProps): ReactElement {
  return (
    <>
      <StepHeading illustration="key" title={title} message={RECOVERY_KEY_TEXT.message} />
      <RecoveryKeyCard recoveryKey={recoveryKey} />
      <Notice
        tone="warning"
        title={RECOVERY_KEY_TEXT.warningTitle}
        message={RECOVERY_KEY_TEXT.warningMessage}
      />
    </>
  );
}
