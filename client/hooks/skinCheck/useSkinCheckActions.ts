import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { useToast } from "@/hooks/ui/useToast";
import type { SkinCheckChange } from "@/lib/operations/skinCheck/saveSkinCheck";
import { getNextRevisitedKey } from "@/lib/rules/skinCheck/skinCheckProgress";
import type { SkinCheckStep, StepAnswer } from "@/types/skinCheck";

import { useUpdateSkinCheck } from "./queries";

export interface SkinCheckActions {
  /** Skip, or Next on a step that has an outcome. */
  leaveStep: (step: SkinCheckStep) => void;
  recordSelfCheck: (step: SkinCheckStep) => void;
  /** Withdraws the answers of `openedSteps`, and goes to the first open step. */
  reopenSteps: (openedSteps: SkinCheckStep[]) => void;
  revisitStep: (step: SkinCheckStep) => void;
  skipRemainingSteps: () => void;
}

/** While one action is being stored, any other is ignored. */
export function useSkinCheckActions(steps: SkinCheckStep[]): SkinCheckActions {
  const { mutateAsync } = useUpdateSkinCheck();
  const { showError } = useToast();
  const applyChange = useExclusiveAction((change: SkinCheckChange) =>
    mutateAsync(change).catch(showError),
  );

  function answerStep(step: SkinCheckStep, answer: StepAnswer): void {
    applyChange({ items: [step], answer, revisitedStepKey: getNextRevisitedKey(steps, step) });
  }

  return {
    leaveStep: (step) => answerStep(step, step.answer ?? "continued"),
    recordSelfCheck: (step) => answerStep(step, "selfChecked"),
    reopenSteps: (items) => applyChange({ items, answer: null, revisitedStepKey: null }),
    revisitStep: ({ key }) => applyChange({ items: [], answer: null, revisitedStepKey: key }),
    skipRemainingSteps: () => {
      const items = steps.filter(({ isComplete }) => !isComplete);
      applyChange({ items, answer: "continued", revisitedStepKey: null });
    },
  };
}
