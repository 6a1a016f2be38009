import type { ReactElement } from "react";

import { IconButton } from "@/components/IconButton";
import { QueryState } from "@/components/QueryState";
import { SpotList } from "@/components/spots/SpotList";
import { SPOT_LIST_TEXT } from "@/constants/text/spotList";
import { useSpotList } from "@/hooks/queries/spots";
import { useActiveSpotGate } from "@/hooks/useActiveSpotGate";
import { useHeaderButton } from "@/hooks/useHeaderButton";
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
