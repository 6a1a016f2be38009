import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { SKIN_CHECK_TEXT } from "@/constants/text/skinCheck";
import type { SkinCheckActions } from "@/hooks/skinCheck/useSkinCheckActions";
import { useHaptics } from "@/hooks/ui/useHaptics";
import { isRetakeAdvised } from "@/lib/rules/skinCheck/skinCheckFindings";
import type { SkinCheckStep } from "@/types/skinCheck";

interface StepButtonsProps {
  step: SkinCheckStep;
  actions: SkinCheckActions;
}

export function StepButtons({ step, actions }: StepButtonsProps): ReactElement {
  const navigation = useNavigation();
  const { playSelection } = useHaptics();
  const canTakePhoto = step.kind === "zone" || step.overview.photoRestriction === null;

  function openCamera(): void {
    if (step.kind === "spot") {
      navigation.navigate("Capture", { spotId: step.id, shouldReturnToOpener: true });
    } else {
      navigation.navigate("ZoneCapture", { zoneId: step.id, shouldReturnToOpener: true });
    }
  }

  function leaveStep(): void {
    actions.leaveStep(step);
  }

  function recordSelfCheck(): void {
    playSelection();
    actions.recordSelfCheck(step);
  }

  if (step.outcome === "selfChecked") {
    return (
      <ButtonRow>
        <Button
          variant="outline"
          icon="rotate-ccw"
          label={SKIN_CHECK_TEXT.undo}
          onPress={() => actions.reopenSteps([step])}
        />
        <Button label={SKIN_CHECK_TEXT.next} onPress={leaveStep} />
      </ButtonRow>
    );
  }

  if (step.outcome === "photographed") {
    const isRetakePrimary = canTakePhoto && isRetakeAdvised(step);
    return (
      <ButtonRow>
        {canTakePhoto && (
          <Button
            variant={isRetakePrimary ? "filled" : "outline"}
            icon="camera"
            label={SKIN_CHECK_TEXT.takeAnother}
            onPress={openCamera}
          />
        )}
        <Button
          variant={isRetakePrimary ? "outline" : "filled"}
          label={SKIN_CHECK_TEXT.next}
          onPress={leaveStep}
        />
      </ButtonRow>
    );
  }

  return (
    <>
      <ButtonRow>
        <Button isCompact variant="outline" label={SKIN_CHECK_TEXT.skip} onPress={leaveStep} />
        {step.overview.photoCount > 0 && (
          <Button
            isCompact
            variant="outline"
            icon="eye"
            label={SKIN_CHECK_TEXT.selfCheck}
            onPress={recordSelfCheck}
          />
        )}
      </ButtonRow>
      {canTakePhoto && (
        <Button icon="camera" label={SKIN_CHECK_TEXT.takePhoto} onPress={openCamera} />
      )}
    </>
  );
}
