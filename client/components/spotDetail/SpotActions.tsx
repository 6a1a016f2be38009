import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { SPOT_STATUS_RULES } from "@/constants/spotStatuses";
import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import { VISIT_TEXT } from "@/constants/text/visits";
import { useActiveSpotGate } from "@/hooks/paywall/useActiveSpotGate";
import { useSpotStatus } from "@/hooks/spots/useSpotStatus";
import type { Spot } from "@/types/spot";
import type { SpotOverview } from "@/types/spotViews";

export function SpotActions({ overview }: { overview: SpotOverview }): ReactElement {
  const navigation = useNavigation();
  const { spot, photoCount } = overview;

  return (
    <ButtonRow>
      {photoCount >= 2 && (
        <Button
          label={SPOT_DETAIL_TEXT.compare}
          variant="outline"
          onPress={() => navigation.navigate("Compare", { spotId: spot.id })}
        />
      )}
      <MainButton overview={overview} />
    </ButtonRow>
  );
}

function MainButton({ overview }: { overview: SpotOverview }): ReactElement {
  const navigation = useNavigation();
  const { spot, photoCount, photoRestriction } = overview;
  if (SPOT_STATUS_RULES[spot.status].isRemoved) return <TrackScarButton spot={spot} />;
  if (photoRestriction === "archived") return <UnarchiveButton spotId={spot.id} />;

  return (
    <Button
      label={photoCount === 0 ? SPOT_DETAIL_TEXT.takeFirstPhoto : SPOT_DETAIL_TEXT.addFollowUp}
      icon={photoRestriction === null ? "camera" : "lock"}
      isDisabled={photoRestriction !== null}
      onPress={() => navigation.navigate("Capture", { spotId: spot.id })}
    />
  );
}

function TrackScarButton({ spot }: { spot: Spot }): ReactElement {
  const navigation = useNavigation();
  const { isReady, runIfSlotFree } = useActiveSpotGate();

  return (
    <Button
      label={VISIT_TEXT.trackScar}
      icon="plus"
      isDisabled={!isReady}
      onPress={() =>
        runIfSlotFree(() => navigation.navigate("NewSpot", { pin: spot.pin ?? undefined }))
      }
    />
  );
}

/** A separate component, so that only an archived spot loads the spot list for the gate. */
function UnarchiveButton({ spotId }: { spotId: string }): ReactElement {
  const { setStatus, isPending } = useSpotStatus(spotId);
  const { isReady, runIfSlotFree } = useActiveSpotGate();

  return (
    <Button
      label={SPOT_DETAIL_TEXT.unarchive}
      icon="rotate-ccw"
      isBusy={isPending}
      isDisabled={!isReady}
      onPress={() => runIfSlotFree(() => setStatus("active"))}
    />
  );
}
