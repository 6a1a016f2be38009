import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Notice } from "@/components/ui/Notice";
import { SPOT_STATUS_RULES } from "@/constants/spotStatuses";
import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import { VISIT_TEXT } from "@/constants/text/visits";
import { useSpotStatus } from "@/hooks/spots/useSpotStatus";
import { FREE_ACTIVE_SPOT_LIMIT } from "@/lib/rules/paywall/tiers";
import type { SpotOverview } from "@/types/spotViews";

export function RestrictionNotice({ overview }: { overview: SpotOverview }): ReactElement | null {
  const navigation = useNavigation();
  const { setStatus } = useSpotStatus(overview.spot.id);
  if (overview.photoRestriction === null) return null;

  if (SPOT_STATUS_RULES[overview.spot.status].isRemoved) {
    return (
      <Notice icon="scissors" title={VISIT_TEXT.removedTitle} message={VISIT_TEXT.removedMessage} />
    );
  }
  if (overview.photoRestriction === "archived") {
    return (
      <Notice
        icon="archive"
        title={SPOT_DETAIL_TEXT.archivedTitle}
        message={SPOT_DETAIL_TEXT.archivedMessage}
      />
    );
  }

  return (
    <Notice
      icon="lock"
      title={SPOT_DETAIL_TEXT.overLimitTitle}
      message={SPOT_DETAIL_TEXT.formatOverLimitMessage(FREE_ACTIVE_SPOT_LIMIT)}
      actions={[
        {
          label: SPOT_DETAIL_TEXT.getPro,
          onPress: () => navigation.navigate("Paywall", { gate: "activeSpots" }),
        },
        { label: SPOT_DETAIL_TEXT.archiveThisSpot, onPress: () => setStatus("archived") },
      ]}
    />
  );
}
