import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { AttentionReasons } from "@/components/attention/AttentionPanel";
import { EarlierWarningNote } from "@/components/attention/EarlierWarningNote";
import { AttentionChip } from "@/components/AttentionChip";
import { SectionCard } from "@/components/SectionCard";
import { ATTENTION_TEXT } from "@/constants/text/attention";
import { REVIEW_TEXT } from "@/constants/text/review";
import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import type { Attention, Warning } from "@/types/attention";

interface ReviewLevelProps {
  attention: Attention | null;
  earlierWarning: Warning | null;
}

/** Renders nothing for a baseline or a plain Low, which give nothing to act on before saving. */
export function ReviewLevel({ attention, earlierWarning }: ReviewLevelProps): ReactElement | null {
  if (attention === null || attention.status === "low" || attention.status === "baselineOnly")
    return null;

  return (
    <SectionCard
      title={SPOT_DETAIL_TEXT.attentionTitle}
      accessory={<AttentionChip attention={attention} />}
    >
      <AttentionReasons attention={attention} warningAdvice={REVIEW_TEXT.warningAdvice} />
      {earlierWarning && <EarlierWarningNote warning={earlierWarning} />}
      <AppText variant="caption" color="textMuted">
        {ATTENTION_TEXT.disclaimer}
      </AppText>
    </SectionCard>
  );
}
