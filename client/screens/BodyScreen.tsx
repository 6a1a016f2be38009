import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BodyContent } from "@/components/body/BodyContent";
import { BodySkeleton } from "@/components/body/BodySkeleton";
import { IconButton } from "@/components/IconButton";
import { QueryState } from "@/components/QueryState";
import { ScreenLayout } from "@/components/ScreenLayout";
import { SPOT_STATUS_RULES } from "@/constants/spotStatuses";
import { SPOT_LIST_TEXT } from "@/constants/text/spotList";
import { useMapFrame } from "@/hooks/body/useMapFrame";
import { useSpotList } from "@/hooks/queries/spots";
import { useActiveSpotGate } from "@/hooks/useActiveSpotGate";
import { useHeaderButton } from "@/hooks/useHeaderButton";
import type { TabScreenProps } from "@/types/navigation";
import type { BodyPin } from "@/types/spot";

export function BodyScreen({ navigation }: TabScreenProps<"Body">): ReactElement {
  const spotList = useSpotList();
  const { mapFrame, onLayout } = useMapFrame();
  const { isReady, runIfSlotFree } = useActiveSpotGate();

  function openNewSpot(pin?: BodyPin): void {
    runIfSlotFree(() => navigation.navigate("NewSpot", { pin }));
  }

  // The screen reader's equivalent of tapping the body.
  useHeaderButton(
    isReady && (
      <IconButton icon="plus" label={SPOT_LIST_TEXT.newSpot} onPress={() => openNewSpot()} />
    ),
  );

  return (
    <View onLayout={onLayout} style={styles.screen}>
      {mapFrame && (
        <QueryState query={spotList} skeleton={<BodySkeleton mapFrame={mapFrame} />}>
          {(overviews) => (
            <ScreenLayout isScrollable={false}>
              <BodyContent
                overviews={overviews.filter(
                  ({ spot }) => SPOT_STATUS_RULES[spot.status].isOnBodyMap,
                )}
                mapFrame={mapFrame}
                onAddSpot={openNewSpot}
              />
            </ScreenLayout>
          )}
        </QueryState>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
