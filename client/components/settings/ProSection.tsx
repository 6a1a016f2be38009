import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ListRow";
import { SectionCard } from "@/components/SectionCard";
import { SPOT_STATUS_RULES } from "@/constants/spotStatuses";
import { formatEntitlement, PAYWALL_TEXT } from "@/constants/text/paywall";
import { SETTINGS_TEXT } from "@/constants/text/settings";
import { useEntitlement } from "@/hooks/queries/entitlement";
import { useSpotList } from "@/hooks/queries/spots";
import { usePurchaseFlow } from "@/hooks/usePurchaseFlow";
import { FREE_ACTIVE_SPOT_LIMIT } from "@/lib/rules/tiers";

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
