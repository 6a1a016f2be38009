import type { ReactElement } from "react";

import { SpringPressable } from "@/components/SpringPressable";
import { ZoomAnchor } from "@/components/zoom/ZoomAnchor";
import type { MapPin } from "@/hooks/body/useBodyMap";
import type { Zoom } from "@/hooks/useZoom";
import { convertToFramePoint } from "@/lib/rules/figureLayout";
import type { FrameSize } from "@/types/geometry";

import { formatPinLabel } from "./pinAppearance";
import { PIN_SIZE, PinMarker } from "./PinMarker";

interface SpotPinsProps {
  pins: MapPin[];
  zoom: Zoom;
  frame: FrameSize;
  onSelect: (spotId: string) => void;
}

/** A tap just outside a pin reaches the map, which widens the target to the minimum touch size. */
export function SpotPins({ pins, zoom, frame, onSelect }: SpotPinsProps): ReactElement[] {
  return pins.map(({ overview, nearbyCount, isSelected }) => (
    <ZoomAnchor
      key={overview.spot.id}
      zoom={zoom}
      frame={frame}
      point={convertToFramePoint(overview.position, frame)}
      size={PIN_SIZE}
      isRaised={isSelected}
    >
      <SpringPressable
        testID="map-pin"
        aria-label={formatPinLabel(overview, nearbyCount)}
        aria-expanded={isSelected}
        onPress={() => onSelect(overview.spot.id)}
      >
        <PinMarker overview={overview} nearbyCount={nearbyCount} isSelected={isSelected} />
      </SpringPressable>
    </ZoomAnchor>
  ));
}
