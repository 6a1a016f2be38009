import type { ReactElement } from "react";

import { ProOffer } from "@/components/paywall/ProOffer";
import { ProStatus } from "@/components/paywall/ProStatus";
import { useEntitlement } from "@/hooks/paywall/queries";
import { usePurchaseFlow } from "@/hooks/paywall/usePurchaseFlow";
import type { RootScreenProps } from "@/types/navigation";

export function PaywallScreen({ navigation, route }: RootScreenProps<"Paywall">): ReactElement {
  const entitlement = useEntitlement();
  const flow = usePurchaseFlow();

  return entitlement.isPro ? (
    <ProStatus entitlement={entitlement} onDone={() => navigation.goBack()} />
  ) : (
    <ProOffer gate={route.params?.gate} flow={flow} />
  );
}
