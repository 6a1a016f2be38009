import type { ReactElement } from "react";

import { SkinCheckStart } from "@/components/skinCheck/SkinCheckStart";
import { SkinCheckSummary } from "@/components/skinCheck/SkinCheckSummary";
import { StepView } from "@/components/skinCheck/StepView";
import { IconButton } from "@/components/ui/IconButton";
import { QueryState } from "@/components/ui/QueryState";
import { PhotoSkeleton } from "@/components/ui/Skeleton";
import { SKIN_CHECK_TEXT } from "@/constants/text/skinCheck";
import { useActiveSpotGate } from "@/hooks/paywall/useActiveSpotGate";
import { useSkinCheckActions } from "@/hooks/skinCheck/useSkinCheckActions";
import { useSkinCheckState } from "@/hooks/skinCheck/useSkinCheckState";
import { useHeaderButton } from "@/hooks/ui/useHeader";
import type { RootScreenProps } from "@/types/navigation";

export function SkinCheckScreen({ navigation }: RootScreenProps<"SkinCheck">): ReactElement {
  const { state, blockingQuery } = useSkinCheckState();
  const actions = useSkinCheckActions(state?.progress?.steps ?? []);
  const { runIfSlotFree } = useActiveSpotGate();

  function addSpot(): void {
    runIfSlotFree(() => navigation.navigate("NewSpot", { shouldReturnToOpener: true }));
  }

  useHeaderButton(<IconButton icon="plus" label={SKIN_CHECK_TEXT.addSpot} onPress={addSpot} />);

  if (state === undefined) {
    return (
      <QueryState query={blockingQuery} skeleton={<PhotoSkeleton />}>
        {() => null}
      </QueryState>
    );
  }
  if (state.progress === null) return <SkinCheckStart items={state.items} onAddSpot={addSpot} />;

  const { steps, currentStep } = state.progress;
  if (currentStep === null) return <SkinCheckSummary steps={steps} actions={actions} />;
  // The key mounts new buttons for each step, and those ignore the second tap of a double tap.
  return <StepView key={currentStep.key} step={currentStep} steps={steps} actions={actions} />;
}
