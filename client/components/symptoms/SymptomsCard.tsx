import { uniqBy } from "es-toolkit";
import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { ChipButton } from "@/components/ui/ChipButton";
import { SectionCard } from "@/components/ui/SectionCard";
import { SYMPTOM_TEXT } from "@/constants/text/symptoms";
import type { TimelineSymptom } from "@/types/spotViews";

import { CurrentSymptomRow } from "./CurrentSymptomRow";

interface SymptomsCardProps {
  /** Current and cleared, oldest first. */
  symptoms: TimelineSymptom[];
  onLog: () => void;
}

export function SymptomsCard({ symptoms, onLog }: SymptomsCardProps): ReactElement {
  const currentSymptoms = symptoms.filter(({ clearedAt }) => clearedAt === null);

  return (
    <SectionCard title={SYMPTOM_TEXT.title}>
      {currentSymptoms.length === 0 && (
        <AppText variant="small" color="textMuted">
          {SYMPTOM_TEXT.noneCurrent}
        </AppText>
      )}
      {uniqBy(currentSymptoms, ({ kind }) => kind).map((symptom) => (
        <CurrentSymptomRow key={symptom.kind} symptom={symptom} />
      ))}
      <ChipButton label={SYMPTOM_TEXT.log} icon="plus" onPress={onLog} />
    </SectionCard>
  );
}
