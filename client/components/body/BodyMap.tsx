import { noop } from "es-toolkit";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { getMoveActionProps } from "@/components/zoom/moveActions";
import { TapZoomArea } from "@/components/zoom/TapZoomArea";
import { ZoomButtons } from "@/components/zoom/ZoomButtons";
import { BODY_TEXT } from "@/constants/text/body";
import { RADII } from "@/constants/theme";
import { useDoubleTapGuard } from "@/hooks/ui/useDoubleTapGuard";
import type { Zoom } from "@/hooks/zoom/useZoom";
import { convertToFramePoint, convertToPinPosition } from "@/lib/rules/body/figureLayout";
import type { FrameSize, Point } from "@/types/geometry";
import type { BodyView } from "@/types/spot";

import { BodyFigure } from "./BodyFigure";
import { SideLabels } from "./SideLabels";

const UPPER_TORSO_POSITION: Point = [0.5, 0.2];

interface BodyMapProps {
  view: BodyView;
  zoom: Zoom;
  frame: FrameSize;
  testID: string;
  /** The pin position that the zoom buttons keep in place. */
  focus?: Point;
  /** `position` is normalized to the figure's view box, and may be off the body. */
  onTap: (position: Point) => void;
  /** Gives a screen reader actions that each report a position one step from `focus`. */
  onMove?: (position: Point) => void;
  leaderLines?: [Point, Point][];
  /** Pins, each in a `ZoomAnchor`. */
  children: ReactNode;
}

export function BodyMap({
  view,
  zoom,
  frame,
  testID,
  focus = UPPER_TORSO_POSITION,
  onTap,
  onMove,
  leaderLines,
  children,
}: BodyMapProps): ReactElement {
  const { pointerEvents } = useDoubleTapGuard();

  return (
    <View style={[styles.map, frame, { pointerEvents }]}>
      <TapZoomArea
        zoom={zoom}
        frame={frame}
        testID={testID}
        onTap={(point) => onTap(convertToPinPosition(point, frame))}
      >
        <View
          accessible
          role="img"
          aria-label={BODY_TEXT.formatFigureLabel(view)}
          // Without a handler, VoiceOver turns its activation into a tap at the figure's center.
          onAccessibilityTap={noop}
          {...(onMove && getMoveActionProps(focus, onMove))}
          style={StyleSheet.absoluteFill}
        >
          <BodyFigure view={view} frame={frame} zoom={zoom} leaderLines={leaderLines} />
        </View>
        <SideLabels view={view} />
        {children}
      </TapZoomArea>
      <ZoomButtons zoom={zoom} focus={convertToFramePoint(focus, frame)} />
    </View>
  );
}

const styles = StyleSheet.create({ map: { borderRadius: RADII.row, overflow: "hidden" } });
