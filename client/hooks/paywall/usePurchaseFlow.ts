import { ERROR_TEXT } from "@/constants/text/errors";
import { PAYWALL_TEXT } from "@/constants/text/paywall";
import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { useHaptics } from "@/hooks/ui/useHaptics";
import { useToast } from "@/hooks/ui/useToast";
import type { Plan } from "@/types/entitlement";
import { hasErrorCode } from "@/types/errors";

import { usePurchasePlan, useRestorePurchases } from "./queries";

export interface PurchaseFlow {
  isPurchasing: boolean;
  isRestoring: boolean;
  startPurchase: (plan: Plan) => void;
  startRestore: () => void;
}

export function usePurchaseFlow(): PurchaseFlow {
  const purchaseMutation = usePurchasePlan();
  const restoreMutation = useRestorePurchases();
  const { playSuccess } = useHaptics();
  const { showToast, showError } = useToast();

  function showPurchaseSuccess(): void {
    playSuccess();
    showToast(PAYWALL_TEXT.purchased);
  }

  function showPurchaseFailure(error: unknown): void {
    const { title, message } = ERROR_TEXT.purchaseCancelled;
    if (hasErrorCode(error, "purchaseCancelled")) showToast(title, message);
    else showError(error);
  }

  function showRestoreResult(isRestored: boolean): void {
    if (isRestored) showToast(PAYWALL_TEXT.restored);
    else showToast(PAYWALL_TEXT.nothingToRestoreTitle, PAYWALL_TEXT.nothingToRestoreMessage);
  }

  const startPurchase = useExclusiveAction(({ productId }: Plan) =>
    purchaseMutation.mutateAsync(productId).then(showPurchaseSuccess, showPurchaseFailure),
  );
  const startRestore = useExclusiveAction(() =>
    restoreMutation.mutateAsync().then(showRestoreResult, showError),
  );

  return {
    isPurchasing: purchaseMutation.isPending,
    isRestoring: restoreMutation.isPending,
    startPurchase,
    startRestore,
  };
}
