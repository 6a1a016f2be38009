import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { AttentionReasons } from "@/components/attention/AttentionPanel";
import { AttentionChip } from "@/components/AttentionChip";
import { SectionCard } from "@/components/SectionCard";
import { ATTENTION_TEXT } from "@/constants/text/attention";
import { REVIEW_TEXT } from "@/constants/text/review";
import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import type { Attention } from "@/types/attention";

/** Renders nothing for a plain Low, which gives the user nothing to act on before saving. */
export function ReviewLevel({ attention }: { attention: Attention | null }): ReactElement | null {
  if (attention === null || (attention.level === "low" && !attention.isSizeUnchecked)) return null;

  return (
    <SectionCard
      title={SPOT_DETAIL_TEXT.attentionTitle}
      accessory={<AttentionChip attention={attention} />}
    >
      <AttentionReasons attention={attention} warningAdvice={REVIEW_TEXT.warningAdvice} />
      <AppText variant="caption" color="textMuted">
        {ATTENTION_TEXT.disclaimer}
      </AppText>
    </SectionCard>
  );
}
