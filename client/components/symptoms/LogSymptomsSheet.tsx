import { noop } from "es-toolkit";
import { type ReactElement, useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { COMMON_TEXT } from "@/constants/text/common";
import { SYMPTOM_TEXT } from "@/constants/text/symptoms";
import { useLogSymptoms } from "@/hooks/symptoms/queries";
import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { useHaptics } from "@/hooks/ui/useHaptics";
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
