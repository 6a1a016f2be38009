import { type ReactElement, useState } from "react";

import { ListHeading } from "@/components/ui/ListHeading";
import { VirtualList } from "@/components/ui/VirtualList";
import { BODY_TEXT } from "@/constants/text/body";
import { formatDecimal } from "@/constants/text/formats";
import { useBodyMap } from "@/hooks/body/useBodyMap";
import { useBottomInset } from "@/hooks/ui/useBottomInset";
import { sortByUrgency } from "@/lib/rules/attention/urgency";
import { getGroupPosition } from "@/lib/rules/spots/spotGroups";
import type { FrameSize } from "@/types/geometry";
import type { BodyPin, BodyView, Spot } from "@/types/spot";
import type { SpotOverview } from "@/types/spotViews";

import { BodyMap } from "./BodyMap";
import { MapHint } from "./MapHint";
import { PlaceSpotSheet } from "./PlaceSpotSheet";
import { SelectedSpot } from "./SelectedSpot";
import { SpotPins } from "./SpotPins";
import { UnpinnedSpotRow } from "./UnpinnedSpotRow";

interface BodyMapListProps {
  /** The spots whose status puts them on the map. */
  overviews: SpotOverview[];
  view: BodyView;
  mapFrame: FrameSize;
  onChangeView: (view: BodyView) => void;
  onAddSpot: (pin: BodyPin) => void;
}

/** The map, the selected spot, and then the spots that have no pin. */
export function BodyMapList({
  overviews,
  view,
  mapFrame,
  onChangeView,
  onAddSpot,
}: BodyMapListProps): ReactElement {
  const bottomInset = useBottomInset();
  const map = useBodyMap({ overviews, view, frame: mapFrame, onAddSpot });
  const { zoom, selection, selectSpot } = map;
  const [spotToPlace, setSpotToPlace] = useState<Spot>();

  const unpinnedSpots = sortByUrgency(overviews.filter(({ spot }) => spot.pin === null));
  const items = unpinnedSpots.map((overview, index) => ({
    key: overview.spot.id,
    type: "spot",
    overview,
    groupPosition: getGroupPosition(index, unpinnedSpots.length),
  }));

  function showPlacedSpot(spotId: string, pin: BodyPin): void {
    onChangeView(pin.view);
    selectSpot(spotId);
  }

  const header = (
    <>
      <BodyMap
        testID="body-map"
        view={view}
        zoom={zoom}
        frame={mapFrame}
        focus={selection?.overview.spot.pin?.position}
        leaderLines={map.leaderLines}
        onTap={map.handleTap}
      >
        <SpotPins pins={map.pins} zoom={zoom} frame={mapFrame} onSelect={selectSpot} />
      </BodyMap>
      {selection ? (
        <SelectedSpot selection={selection} onSelect={selectSpot} />
      ) : (
        <MapHint overviews={overviews} view={view} onChangeView={onChangeView} />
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
        renderItem={({ overview, groupPosition }) => (
          <UnpinnedSpotRow
            overview={overview}
            groupPosition={groupPosition}
            onPlace={() => setSpotToPlace(overview.spot)}
          />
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
