import type { ReactElement } from "react";

import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { Notice } from "@/components/ui/Notice";
import { REMEASUREMENT_TEXT, URGENCY_LABELS } from "@/constants/text/attention";
import { useDismissRemeasuredWarning } from "@/hooks/remeasurement/queries";
import type { Spot } from "@/types/spot";

/** Names a warning that a newer measurement lowered, until the user dismisses it. */
export function RemeasuredWarningNotice({ spot }: { spot: Spot }): ReactElement | null {
  const { mutate: dismissWarning, error } = useDismissRemeasuredWarning();
  if (spot.remeasuredWarning === null) return null;

  const { level, takenOn } = spot.remeasuredWarning;
  return (
    <>
      <Notice
        tone="warning"
        icon="refresh-cw"
        title={REMEASUREMENT_TEXT.formatTitle(URGENCY_LABELS[level])}
        message={REMEASUREMENT_TEXT.formatMessage(takenOn)}
        actions={[{ label: REMEASUREMENT_TEXT.dismiss, onPress: () => dismissWarning(spot.id) }]}
      />
      <ErrorNotice error={error} />
    </>
  );
}
