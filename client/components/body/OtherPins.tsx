import { isEqual } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ZoomAnchor } from "@/components/zoom/ZoomAnchor";
import { SPOT_STATUS_RULES } from "@/constants/spotStatuses";
import { RADII } from "@/constants/theme";
import { useSpotList } from "@/hooks/spots/queries";
import { useTheme } from "@/hooks/ui/useTheme";
import type { Zoom } from "@/hooks/zoom/useZoom";
import { useZoomViewport } from "@/hooks/zoom/useZoomViewport";
import { convertToFramePoint, getFigureScale } from "@/lib/rules/body/figureLayout";
import { clusterPins, selectPinnedSpots } from "@/lib/rules/body/pinClusters";
import type { FrameSize } from "@/types/geometry";
import type { BodyPin, BodyView } from "@/types/spot";

const MARKER_SIZE = 20;

interface OtherPinsProps {
  view: BodyView;
  excludedPin: BodyPin | null;
  zoom: Zoom;
  frame: FrameSize;
}

/** The stored pins as landmarks for placing another. They ignore touches. */
export function OtherPins({ view, excludedPin, zoom, frame }: OtherPinsProps): ReactElement[] {
  const { colors } = useTheme();
  const { data: overviews = [] } = useSpotList();
  const viewport = useZoomViewport(zoom);

  const spots = selectPinnedSpots(overviews, view).filter(
    ({ spot }) => SPOT_STATUS_RULES[spot.status].isOnBodyMap && !isEqual(spot.pin, excludedPin),
  );
  return clusterPins(spots, MARKER_SIZE / (getFigureScale(frame) * viewport.scale))
    .map(([{ spot, position }]) => ({ spot, point: convertToFramePoint(position, frame) }))
    .filter(({ point }) => viewport.isNearViewport(point))
    .map(({ spot, point }) => (
      <ZoomAnchor key={spot.id} zoom={zoom} frame={frame} point={point} size={MARKER_SIZE}>
        <View
          aria-hidden
          testID="other-pin"
          style={[
            styles.marker,
            { backgroundColor: colors.background, borderColor: colors.textMuted },
          ]}
        >
          <AppText
            variant="captionStrong"
            color="textMuted"
            allowFontScaling={false}
            style={styles.number}
          >
            {spot.spotNumber}
          </AppText>
        </View>
      </ZoomAnchor>
    ));
}

const styles = StyleSheet.create({
  marker: {
    minWidth: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    borderWidth: 1,
    pointerEvents: "none",
  },
  number: { fontSize: 10 },
});
