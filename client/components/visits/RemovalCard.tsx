import type { ReactElement } from "react";

import { RemovedChip } from "@/components/attention/AttentionChip";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { formatDate } from "@/constants/text/formats";
import { VISIT_TEXT } from "@/constants/text/visits";
import type { Visit } from "@/types/visit";

/** Replaces the attention level of a removed spot. */
export function RemovalCard({ removal }: { removal: Visit | null }): ReactElement {
  return (
    <Card>
      <RemovedChip />
      <AppText role="heading" variant="heading">
        {removal
          ? VISIT_TEXT.formatRemovedOn(formatDate(removal.visitedOn))
          : VISIT_TEXT.removedTitle}
      </AppText>
      {removal && removal.note.trim() !== "" && <AppText variant="small">{removal.note}</AppText>}
      <AppText variant="smallStrong">{VISIT_TEXT.scarAdvice}</AppText>
      <AppText variant="caption" color="textMuted">
        {VISIT_TEXT.removedMessage}
      </AppText>
    </Card>
  );
}
