import type { ReactElement } from "react";

import { type ContourLayer, ContourOverlay } from "@/components/photos/ContourOverlay";
import { PhotoCaption } from "@/components/photos/PhotoCaption";
import { ScaleBar } from "@/components/photos/ScaleBar";
import { ZoomView } from "@/components/zoom/ZoomView";
import { COMPARE_TEXT, getComparedPhotoName } from "@/constants/text/compare";
import { formatDate } from "@/constants/text/formats";
import { useZoom } from "@/hooks/zoom/useZoom";
import { applyMatrix } from "@/lib/rules/compare/affineMatrix";
import { framePair } from "@/lib/rules/compare/pairFraming";
import type { Point } from "@/types/geometry";

import { ComparedPhoto } from "./ComparedPhoto";
import { getFramedWidthMm, mapEarlierContour } from "./pairGeometry";
import type { PairViewProps } from "./SideBySideView";

export function ContoursView({ pair, alignment }: PairViewProps): ReactElement {
  const zoom = useZoom();
  const { earlier, later } = pair;
  const laterName = getComparedPhotoName(later, pair);
  const matrix = framePair(pair, alignment, 1).later;
  const frameWidthMm = getFramedWidthMm(later, matrix);
  const mapIntoFrame = (points: Point[]): Point[] =>
    points.map((point) => applyMatrix(matrix, point));
  const contours: ContourLayer[] = [
    { points: mapIntoFrame(later.measurement.contour) },
    {
      points: mapIntoFrame(mapEarlierContour(pair, alignment)),
      color: "contourSecondary",
      isDashed: true,
    },
  ];

  const overlay = (
    <>
      <ContourOverlay contours={contours} label={COMPARE_TEXT.contoursLabel} zoom={zoom} />
      {frameWidthMm !== null && <ScaleBar frameWidthMm={frameWidthMm} zoom={zoom} />}
      {alignment === null && <PhotoCaption text={COMPARE_TEXT.notToScale} corner="topLeft" />}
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
      <ComparedPhoto photo={later} matrix={matrix} />
    </ZoomView>
  );
}
