import type { ReactElement } from "react";

import { Badge } from "@/components/ui/Badge";
import { getAttentionLabel, URGENCY_LABELS } from "@/constants/text/attention";
import { URGENCY_APPEARANCES } from "@/constants/urgencyAppearances";
import type { Attention } from "@/types/attention";

export function AttentionChip({ attention }: { attention: Attention }): ReactElement {
  return <Badge label={getAttentionLabel(attention)} {...URGENCY_APPEARANCES[attention.status]} />;
}

export function RemovedChip(): ReactElement {
  return <Badge label={URGENCY_LABELS.removed} {...URGENCY_APPEARANCES.removed} />;
}
