import { noop } from "es-toolkit";
import { useState, type ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { ErrorNotice } from "@/components/ErrorNotice";
import { COMMON_TEXT } from "@/constants/text/common";
import { SYMPTOM_TEXT } from "@/constants/text/symptoms";
import { useLogSymptoms } from "@/hooks/queries/symptoms";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useHaptics } from "@/hooks/useHaptics";
import type { SymptomKind } from "@/types/symptom";

import { SymptomPicker } from "./SymptomPicker";

interface LogSymptomsSheetProps {
  spotId: string;
  isVisible: boolean;
  onClose: () => void;
}

/** Closing without saving keeps the selection for the next opening. */
export function LogSymptomsSheet({
  spotId,
  isVisible,
  onClose,
}: LogSymptomsSheetProps): ReactElement {
  const [kinds, setKinds] = useState<SymptomKind[]>([]);
  const logSymptoms = useLogSymptoms(spotId);
  const { playSuccess } = useHaptics();

  function handleSaved(): void {
    playSuccess();
    setKinds([]);
    onClose();
  }

  // A failure shows through `logSymptoms.error`.
  const saveSymptoms = useExclusiveAction(() =>
    logSymptoms.mutateAsync(kinds).then(handleSaved, noop),
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      title={SYMPTOM_TEXT.log}
      onClose={onClose}
      footer={
        <Button
          label={COMMON_TEXT.save}
          isDisabled={kinds.length === 0}
          isBusy={logSymptoms.isPending}
          onPress={saveSymptoms}
        />
      }
    >
      <AppText variant="small" color="textMuted">
        {SYMPTOM_TEXT.logPrompt}
      </AppText>
      <SymptomPicker value={kinds} onChange={setKinds} />
      <ErrorNotice error={logSymptoms.error} />
    </BottomSheet>
  );
}
