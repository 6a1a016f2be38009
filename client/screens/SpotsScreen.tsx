import type { ReactElement } from "react";

import { SpotList } from "@/components/spots/SpotList";
import { IconButton } from "@/components/ui/IconButton";
import { QueryState } from "@/components/ui/QueryState";
import { SPOT_LIST_TEXT } from "@/constants/text/spotList";
import { useActiveSpotGate } from "@/hooks/paywall/useActiveSpotGate";
import { useSpotList } from "@/hooks/spots/queries";
import { useHeaderButton } from "@/hooks/ui/useHeader";
import type { TabScreenProps } from "@/types/navigation";

export function SpotsScreen({ navigation }: TabScreenProps<"Spots">): ReactElement {
  const spotList = useSpotList();
  const { isReady, runIfSlotFree } = useActiveSpotGate();

  function openNewSpot(): void {
    runIfSlotFree(() => navigation.navigate("NewSpot"));
  }

  useHeaderButton(
    isReady && <IconButton icon="plus" label={SPOT_LIST_TEXT.newSpot} onPress={openNewSpot} />,
  );

  return (
    <QueryState query={spotList}>
      {(overviews) => <SpotList overviews={overviews} onAddSpot={openNewSpot} />}
    </QueryState>
  );
}
