import type { ReactElement } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { SpringPressable } from "@/components/ui/SpringPressable";
import { ZoomAnchor } from "@/components/zoom/ZoomAnchor";
import type { MapPin } from "@/hooks/body/useBodyMap";
import type { Zoom } from "@/hooks/zoom/useZoom";
import { convertToFramePoint } from "@/lib/rules/body/figureLayout";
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
  return pins.map((pin) => (
    <ZoomAnchor
      key={pin.overview.spot.id}
      zoom={zoom}
      frame={frame}
      point={convertToFramePoint(pin.overview.position, frame)}
      size={PIN_SIZE}
      isRaised={pin.isSelected}
    >
      <PinButton pin={pin} onPress={() => onSelect(pin.overview.spot.id)} />
    </ZoomAnchor>
  ));
}

function PinButton({ pin, onPress }: { pin: MapPin; onPress: () => void }): ReactElement {
  // Activating cancels the map's own tap, which would otherwise fire after the double-tap delay
  // and could start a new spot. Screen readers and keyboards use the pressable.
  const tap = Gesture.Tap().runOnJS(true).onStart(onPress);

  return (
    <GestureDetector gesture={tap}>
      <View collapsable={false}>
        <SpringPressable
          testID="map-pin"
          aria-label={formatPinLabel(pin.overview, pin.nearbyCount)}
          aria-expanded={pin.isSelected}
          onPress={onPress}
        >
          <PinMarker {...pin} />
        </SpringPressable>
      </View>
    </GestureDetector>
  );
}
