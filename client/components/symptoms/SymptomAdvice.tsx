import type { ReactElement } from "react";

import { Notice } from "@/components/ui/Notice";
import { ATTENTION_TEXT } from "@/constants/text/attention";
import { formatSymptoms } from "@/constants/text/spot";
import type { SymptomKind } from "@/types/symptom";

export function SymptomAdvice({ kinds }: { kinds: SymptomKind[] }): ReactElement | null {
  if (kinds.length === 0) return null;

  return (
    <Notice
      tone="error"
      icon="alert-triangle"
      title={formatSymptoms(kinds)}
      message={ATTENTION_TEXT.symptomAdvice}
    />
  );
}
