import { type ReactElement, useState } from "react";

import { ListHeading } from "@/components/ListHeading";
import { VirtualList } from "@/components/VirtualList";
import { BODY_TEXT } from "@/constants/text/body";
import { formatDecimal } from "@/constants/text/formats";
import { useBodyMap } from "@/hooks/body/useBodyMap";
import { useBottomInset } from "@/hooks/useBottomInset";
import { sortByUrgency } from "@/lib/rules/urgency";
import type { FrameSize } from "@/types/geometry";
import type { BodyPin, Spot } from "@/types/spot";
import type { SpotOverview } from "@/types/spotViews";

import { BodyMap } from "./BodyMap";
import { BodyViewControl } from "./BodyViewControl";
import { MapHint } from "./MapHint";
import { PlaceSpotSheet } from "./PlaceSpotSheet";
import { SelectedSpot } from "./SelectedSpot";
import { SpotPins } from "./SpotPins";
import { UnpinnedSpotRow } from "./UnpinnedSpotRow";

interface BodyContentProps {
  /** Active spots only. */
  overviews: SpotOverview[];
  mapFrame: FrameSize;
  onAddSpot: (pin: BodyPin) => void;
}

export function BodyContent({ overviews, mapFrame, onAddSpot }: BodyContentProps): ReactElement {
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
