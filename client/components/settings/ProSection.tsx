import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { SectionCard } from "@/components/ui/SectionCard";
import { SPOT_STATUS_RULES } from "@/constants/spotStatuses";
import { formatEntitlement, PAYWALL_TEXT } from "@/constants/text/paywall";
import { SETTINGS_TEXT } from "@/constants/text/settings";
import { useEntitlement } from "@/hooks/paywall/queries";
import { usePurchaseFlow } from "@/hooks/paywall/usePurchaseFlow";
import { useSpotList } from "@/hooks/spots/queries";
import { FREE_ACTIVE_SPOT_LIMIT } from "@/lib/rules/paywall/tiers";

export function ProSection(): ReactElement {
  const navigation = useNavigation();
  const entitlement = useEntitlement();
  const { isRestoring, startRestore } = usePurchaseFlow();
  const activeSpots = useSpotList().data?.filter(
    ({ spot }) => SPOT_STATUS_RULES[spot.status].usesActiveSlot,
  );
  const spotUsage =
    activeSpots && SETTINGS_TEXT.formatSpotUsage(activeSpots.length, FREE_ACTIVE_SPOT_LIMIT);

  return (
    <SectionCard title={SETTINGS_TEXT.proSection} isList>
      <ListRow
        icon="award"
        title={entitlement.isPro ? SETTINGS_TEXT.proActive : SETTINGS_TEXT.freeVersion}
        subtitle={entitlement.isPro ? formatEntitlement(entitlement) : spotUsage}
        onPress={() => navigation.navigate("Paywall")}
      />
      <ListRow
        icon="rotate-ccw"
        title={PAYWALL_TEXT.restore}
        isBusy={isRestoring}
        onPress={startRestore}
      />
    </SectionCard>
  );
}
