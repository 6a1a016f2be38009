import { type ReactElement, useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { formatPlanTerms, PAYWALL_TEXT, TIER_GATE_TEXT } from "@/constants/text/paywall";
import { usePlans } from "@/hooks/paywall/queries";
import type { PurchaseFlow } from "@/hooks/paywall/usePurchaseFlow";
import { useIsNarrow } from "@/hooks/ui/useIsNarrow";
import type { Plan, TierGate } from "@/types/entitlement";

import { BenefitList } from "./BenefitList";
import { PlanList, PlanListSkeleton } from "./PlanList";
import { StoreUnavailableNotice } from "./StoreUnavailableNotice";

interface ProOfferProps {
  /** The limit that led here. */
  gate: TierGate | undefined;
  flow: PurchaseFlow;
}

export function ProOffer({ gate, flow }: ProOfferProps): ReactElement {
  const plansQuery = usePlans();
  // On a small screen the plans come first, because the benefits would push them out of view.
  const isNarrow = useIsNarrow();
  const [chosenPlan, setChosenPlan] = useState<Plan>();
  const selectedPlan = chosenPlan ?? plansQuery.data?.at(0);

  const footer = (
    <>
      {selectedPlan && (
        <AppText variant="caption" color="textMuted" align="center">
          {formatPlanTerms(selectedPlan)}
        </AppText>
      )}
      <Button
        label={PAYWALL_TEXT.purchase}
        isBusy={flow.isPurchasing}
        isDisabled={!plansQuery.isSuccess || flow.isRestoring}
        onPress={() => selectedPlan && flow.startPurchase(selectedPlan)}
      />
      <Button
        label={PAYWALL_TEXT.restore}
        variant="text"
        isCompact
        isBusy={flow.isRestoring}
        isDisabled={flow.isPurchasing}
        onPress={flow.startRestore}
      />
    </>
  );

  return (
    <ScreenLayout footer={footer}>
      <AppText role="heading" variant="display">
        {PAYWALL_TEXT.title}
      </AppText>
      <AppText variant="small" color="textMuted">
        {gate ? TIER_GATE_TEXT[gate].explanation : PAYWALL_TEXT.tagline}
      </AppText>
      {!isNarrow && <BenefitList hasFreeLimits />}
      {plansQuery.isPending && <PlanListSkeleton />}
      {plansQuery.isError && <StoreUnavailableNotice onRetry={() => void plansQuery.refetch()} />}
      {plansQuery.isSuccess && (
        <PlanList
          plans={plansQuery.data}
          selectedPlan={selectedPlan}
          isDisabled={flow.isPurchasing}
          onSelect={setChosenPlan}
        />
      )}
      {isNarrow && <BenefitList hasFreeLimits />}
    </ScreenLayout>
  );
}
