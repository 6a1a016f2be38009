import type { ReactElement } from "react";
import { View } from "react-native";

import type { IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { TIER_GATE_TEXT } from "@/constants/text/paywall";
import type { TierGate } from "@/types/entitlement";

const BENEFITS: { gate: TierGate; icon: IconName }[] = [
  { gate: "activeSpots", icon: "target" },
  { gate: "trendHistory", icon: "trending-up" },
  { gate: "comparison", icon: "columns" },
  { gate: "report", icon: "file-text" },
];

export function BenefitList({ hasFreeLimits }: { hasFreeLimits: boolean }): ReactElement {
  return (
    <View>
      {BENEFITS.map(({ gate, icon }) => (
        <ListRow
          key={gate}
          icon={icon}
          title={TIER_GATE_TEXT[gate].benefit}
          subtitle={hasFreeLimits ? TIER_GATE_TEXT[gate].freeLimit : undefined}
        />
      ))}
    </View>
  );
}
