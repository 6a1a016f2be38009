import type { ReactElement } from "react";

import { type ContourLayer, ContourOverlay } from "@/components/photos/ContourOverlay";
import { PhotoCaption } from "@/components/photos/PhotoCaption";
import { ScaleBar } from "@/components/photos/ScaleBar";
import { ZoomView } from "@/components/zoom/ZoomView";
import { COMPARE_TEXT, getComparedPhotoName } from "@/constants/text/compare";
import { formatDate } from "@/constants/text/formats";
import { useZoom } from "@/hooks/zoom/useZoom";

import { ComparedPhoto } from "./ComparedPhoto";
import { mapEarlierContour } from "./pairGeometry";
import type { PairViewProps } from "./SideBySideView";

export function ContoursView({ pair, alignment }: PairViewProps): ReactElement {
  const zoom = useZoom();
  const { earlier, later } = pair;
  const laterName = getComparedPhotoName(later, pair);
  const contours: ContourLayer[] = [
    { points: later.measurement.contour },
    { points: mapEarlierContour(pair, alignment), color: "contourSecondary", isDashed: true },
  ];

  const overlay = (
    <>
      <ContourOverlay contours={contours} label={COMPARE_TEXT.contoursLabel} zoom={zoom} />
      {later.frameWidthMm !== null && <ScaleBar frameWidthMm={later.frameWidthMm} zoom={zoom} />}
      <PhotoCaption
        text={COMPARE_TEXT.formatContourLegend(getComparedPhotoName(earlier, pair), laterName)}
      />
    </>
  );

  return (
    <ZoomView
      zoom={zoom}
      label={COMPARE_TEXT.formatPhotoLabel(laterName, formatDate(later.takenOn))}
      overlay={overlay}
    >
      <ComparedPhoto photo={later} />
    </ZoomView>
  );
}
