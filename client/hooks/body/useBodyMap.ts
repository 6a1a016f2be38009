import { isEqual, sortBy } from "es-toolkit";
import { useState } from "react";

import { SIZES } from "@/constants/theme";
import { useHaptics } from "@/hooks/ui/useHaptics";
import { useZoom, type Zoom } from "@/hooks/zoom/useZoom";
import { useZoomViewport } from "@/hooks/zoom/useZoomViewport";
import { snapTapToBody } from "@/lib/rules/body/bodySilhouette";
import { convertToFramePoint, getFigureScale } from "@/lib/rules/body/figureLayout";
import { getMarkerPosition } from "@/lib/rules/body/markerPosition";
import {
  clusterPins,
  findNearestItem,
  type PinCluster,
  type PinnedSpot,
  selectPinnedSpots,
} from "@/lib/rules/body/pinClusters";
import type { FrameSize, Point } from "@/types/geometry";
import type { BodyPin, BodyView } from "@/types/spot";
import type { SpotOverview } from "@/types/spotViews";

/** In screen points. Pins that are closer than this would cover each other's numbers. */
const MIN_PIN_DISTANCE = 36;

/** One cluster as drawn: its selected spot, or else its most urgent one. */
export interface MapPin {
  overview: PinnedSpot;
  nearbyCount: number;
  isSelected: boolean;
}

export interface MapSelection {
  overview: PinnedSpot;
  cluster: PinCluster;
}

export interface BodyMapState {
  zoom: Zoom;
  /** Those in or near the viewport, from head to foot, which is the screen reader's order. */
  pins: MapPin[];
  /** From a pin's position to its marker, where the two differ. */
  leaderLines: [Point, Point][];
  selection: MapSelection | undefined;
  selectSpot: (spotId: string) => void;
  /** Selects a nearby pin, or adds a spot on the body, or else clears the selection. */
  handleTap: (position: Point) => void;
}

interface BodyMapOptions {
  overviews: SpotOverview[];
  view: BodyView;
  frame: FrameSize;
  onAddSpot: (pin: BodyPin) => void;
}

export function useBodyMap({ overviews, view, frame, onAddSpot }: BodyMapOptions): BodyMapState {
  const [selectedSpotId, setSelectedSpotId] = useState<string | null>(null);
  const { playSelection } = useHaptics();
  const zoom = useZoom();
  const viewport = useZoomViewport(zoom);

  const settledScale = getFigureScale(frame) * viewport.scale;
  const markedSpots = selectPinnedSpots(overviews, view).map((overview) => ({
    ...overview,
    position: getMarkerPosition(overview.position, settledScale),
  }));
  const clusters = clusterPins(markedSpots, MIN_PIN_DISTANCE / settledScale);
  const selection = findSelection(clusters, selectedSpotId);
  const pins = sortBy(clusters, [([first]) => first.position[1]])
    .map((cluster): MapPin => {
      const isSelected = cluster === selection?.cluster;
      const overview = isSelected ? selection.overview : cluster[0];
      return { overview, nearbyCount: cluster.length - 1, isSelected };
    })
    .filter(({ overview }) =>
      viewport.isNearViewport(convertToFramePoint(overview.position, frame)),
    );

  const leaderLines = pins.flatMap(({ overview: { spot, position } }): [Point, Point][] =>
    spot.pin === null || isEqual(spot.pin.position, position)
      ? []
      : [[spot.pin.position, position]],
  );

  function selectSpot(spotId: string): void {
    if (spotId !== selectedSpotId) playSelection();
    setSelectedSpotId(spotId);
  }

  function handleTap(position: Point): void {
    const figureScale = getFigureScale(frame) * zoom.scale.get();
    const radius = SIZES.touchTarget / 2 / figureScale;
    const pin = findNearestItem(pins, ({ overview }) => overview.position, position, radius);
    if (pin !== undefined) return selectSpot(pin.overview.spot.id);

    const snappedPosition = snapTapToBody(position, figureScale);
    if (snappedPosition === null) setSelectedSpotId(null);
    else onAddSpot({ view, position: snappedPosition });
  }

  return { zoom, pins, leaderLines, selection, selectSpot, handleTap };
}

function findSelection(clusters: PinCluster[], spotId: string | null): MapSelection | undefined {
  return clusters
    .flatMap((cluster) => cluster.map((overview) => ({ overview, cluster })))
    .find(({ overview }) => overview.spot.id === spotId);
}
