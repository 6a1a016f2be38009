import { clamp } from "es-toolkit";
import type { ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ZoomAnchor } from "@/components/zoom/ZoomAnchor";
import { formatLocation } from "@/constants/text/spot";
import { SIZES, SPACING } from "@/constants/theme";
import { useHaptics } from "@/hooks/ui/useHaptics";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import { useZoom } from "@/hooks/zoom/useZoom";
import { getBodyRegion } from "@/lib/rules/body/bodyRegions";
import { snapTapToBody } from "@/lib/rules/body/bodySilhouette";
import { convertToFramePoint, getFigureScale } from "@/lib/rules/body/figureLayout";
import type { Point } from "@/types/geometry";
import type { BodyPin, BodyView } from "@/types/spot";

import { BodyMap } from "./BodyMap";
import { BodyViewControl } from "./BodyViewControl";
import { OtherPins } from "./OtherPins";
import { PinDot } from "./PinDot";

const DOT_SIZE = SIZES.touchTarget;
/** The sheet's margin, title, view control and footer. */
const RESERVED_HEIGHT = 296;
const MAP_HEIGHT = { min: 200, max: 520 };

interface PinEditorProps {
  pin: BodyPin | null;
  /** The pin that is being moved, which is not drawn among the other spots. */
  initialPin: BodyPin | null;
  view: BodyView;
  onChangeView: (view: BodyView) => void;
  onChange: (pin: BodyPin) => void;
}

export function PinEditor({
  pin,
  initialPin,
  view,
  onChangeView,
  onChange,
}: PinEditorProps): ReactElement {
  const zoom = useZoom();
  const { playSelection } = useHaptics();
  const { width, onLayout } = useLayoutSize();
  const insets = useSafeAreaInsets();
  const freeHeight = useWindowDimensions().height - insets.top - insets.bottom - RESERVED_HEIGHT;
  const frame = { width, height: clamp(freeHeight, MAP_HEIGHT.min, MAP_HEIGHT.max) };
  const position = pin?.view === view ? pin.position : undefined;

  function placePin(tapPosition: Point): void {
    const snappedPosition = snapTapToBody(tapPosition, getFigureScale(frame) * zoom.scale.get());
    if (snappedPosition === null) return;
    playSelection();
    const nextPin = { view, position: snappedPosition };
    AccessibilityInfo.announceForAccessibility(formatLocation(getBodyRegion(nextPin)));
    onChange(nextPin);
  }

  return (
    <View style={styles.editor}>
      <BodyViewControl value={view} onChange={onChangeView} />
      <View onLayout={onLayout} style={{ height: frame.height }}>
        {width > 0 && (
          <BodyMap
            testID="pin-editor"
            view={view}
            zoom={zoom}
            frame={frame}
            focus={position}
            onTap={placePin}
            onMove={placePin}
          >
            <OtherPins view={view} excludedPin={initialPin} zoom={zoom} frame={frame} />
            {position && (
              <ZoomAnchor
                zoom={zoom}
                frame={frame}
                point={convertToFramePoint(position, frame)}
                size={DOT_SIZE}
              >
                <PinDot size={DOT_SIZE} />
              </ZoomAnchor>
            )}
          </BodyMap>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ editor: { gap: SPACING.sm } });
