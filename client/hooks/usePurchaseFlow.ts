import { useState } from "react";

import { getErrorText, type ErrorText } from "@/constants/text/errors";
import { PAYWALL_TEXT } from "@/constants/text/paywall";
import type { Plan } from "@/types/entitlement";
import { hasErrorCode } from "@/types/errors";

import { usePurchasePlan, useRestorePurchases } from "./queries/entitlement";
import { useExclusiveAction } from "./useExclusiveAction";
import { useHaptics } from "./useHaptics";
import { useToast } from "./useToast";

export interface PurchaseNotice extends ErrorText {
  tone: "info" | "error";
}

export interface PurchaseFlow {
  isPurchasing: boolean;
  isRestoring: boolean;
  /** Why the last attempt did not grant Pro. */
  notice: PurchaseNotice | null;
  startPurchase: (plan: Plan) => void;
  startRestore: () => void;
}

const NOTHING_TO_RESTORE_NOTICE: PurchaseNotice = {
  tone: "info",
  title: PAYWALL_TEXT.nothingToRestoreTitle,
  message: PAYWALL_TEXT.nothingToRestoreMessage,
};

export function usePurchaseFlow(): PurchaseFlow {
  const purchaseMutation = usePurchasePlan();
  const restoreMutation = useRestorePurchases();
  const { playSuccess } = useHaptics();
  const { showToast } = useToast();
  const [notice, setNotice] = useState<PurchaseNotice | null>(null);

  function showFailure(error: unknown): void {
    const tone = hasErrorCode(error, "purchaseCancelled") ? "info" : "error";
    setNotice({ ...getErrorText(error), tone });
  }

  function showRestoreResult(isRestored: boolean): void {
    if (isRestored) showToast(PAYWALL_TEXT.restored);
    else setNotice(NOTHING_TO_RESTORE_NOTICE);
  }

  const startPurchase = useExclusiveAction(({ productId }: Plan) => {
    setNotice(null);
    return purchaseMutation.mutateAsync(productId).then(playSuccess, showFailure);
  });
  const startRestore = useExclusiveAction(() => {
    setNotice(null);
    return restoreMutation.mutateAsync().then(showRestoreResult, showFailure);
  });

  return {
    isPurchasing: purchaseMutation.isPending,
    isRestoring: restoreMutation.isPending,
    notice,
    startPurchase,
    startRestore,
  };
}
