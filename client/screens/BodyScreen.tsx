import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { BodyMap } from "@/components/body/BodyMap";
import { BodySkeleton } from "@/components/body/BodySkeleton";
import { BodyViewControl } from "@/components/body/BodyViewControl";
import { MapHint } from "@/components/body/MapHint";
import { PlaceSpotSheet } from "@/components/body/PlaceSpotSheet";
import { SelectedSpot } from "@/components/body/SelectedSpot";
import { SpotPins } from "@/components/body/SpotPins";
import { UnpinnedSpotRow } from "@/components/body/UnpinnedSpotRow";
import { IconButton } from "@/components/ui/IconButton";
import { ListHeading } from "@/components/ui/ListHeading";
import { QueryState } from "@/components/ui/QueryState";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { VirtualList } from "@/components/ui/VirtualList";
import { SPOT_STATUS_RULES } from "@/constants/spotStatuses";
import { BODY_TEXT } from "@/constants/text/body";
import { formatDecimal } from "@/constants/text/formats";
import { SPOT_LIST_TEXT } from "@/constants/text/spotList";
import { useBodyMap } from "@/hooks/body/useBodyMap";
import { useMapFrame } from "@/hooks/body/useMapFrame";
import { useActiveSpotGate } from "@/hooks/paywall/useActiveSpotGate";
import { useSpotList } from "@/hooks/spots/queries";
import { useBottomInset } from "@/hooks/ui/useBottomInset";
import { useHeaderButton } from "@/hooks/ui/useHeader";
import { sortByUrgency } from "@/lib/rules/attention/urgency";
import type { FrameSize } from "@/types/geometry";
import type { TabScreenProps } from "@/types/navigation";
import type { BodyPin, Spot } from "@/types/spot";
import type { SpotOverview } from "@/types/spotViews";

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
              <BodyMapList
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

interface BodyMapListProps {
  /** Active spots only. */
  overviews: SpotOverview[];
  mapFrame: FrameSize;
  onAddSpot: (pin: BodyPin) => void;
}

function BodyMapList({ overviews, mapFrame, onAddSpot }: BodyMapListProps): ReactElement {
  const bottomInset = useBottomInset();
  const map = useBodyMap({ overviews, frame: mapFrame, onAddSpot });
  const { view, setView, zoom, selection, selectSpot } = map;
  const [spotToPlace, setSpotToPlace] = useState<Spot>();
  const items = sortByUrgency(overviews.filter(({ spot }) => spot.pin === null)).map(
    (overview) => ({ key: overview.spot.id, type: "spot", overview }),
  );

  function showPlacedSpot(spotId: string, pin: BodyPin): void {
    setView(pin.view);
    selectSpot(spotId);
  }

  const header = (
    <>
      <BodyViewControl value={view} onChange={setView} />
      <BodyMap
        testID="body-map"
        view={view}
        zoom={zoom}
        frame={mapFrame}
        focus={selection?.overview.position}
        onTap={map.handleTap}
      >
        <SpotPins pins={map.pins} zoom={zoom} frame={mapFrame} onSelect={selectSpot} />
      </BodyMap>
      {selection ? (
        <SelectedSpot selection={selection} onSelect={selectSpot} />
      ) : (
        <MapHint overviews={overviews} view={view} onChangeView={setView} />
      )}
      {items.length > 0 && (
        <ListHeading title={BODY_TEXT.unpinnedHeading} detail={formatDecimal(items.length, 0)} />
      )}
    </>
  );

  return (
    <>
      <VirtualList
        items={items}
        renderItem={({ overview }) => (
          <UnpinnedSpotRow overview={overview} onPlace={() => setSpotToPlace(overview.spot)} />
        )}
        header={header}
        bottomInset={bottomInset}
      />
      <PlaceSpotSheet
        spot={spotToPlace}
        onPlaced={showPlacedSpot}
        onClose={() => setSpotToPlace(undefined)}
      />
    </>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
