import { clamp } from "es-toolkit";
import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { getMoveActionProps } from "@/components/zoom/moveActions";
import { SPOT_LOCATION_TEXT } from "@/constants/text/zones";
import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { useHaptics } from "@/hooks/ui/useHaptics";
import { useTapSnapping } from "@/hooks/zones/useTapSnapping";
import type { Point } from "@/types/geometry";
import type { ZonePhoto } from "@/types/zone";

import { type CanvasTap, ZoneCanvas } from "./ZoneCanvas";

const PHOTO_HEIGHT_FRACTION = 0.56;
const PHOTO_CENTER: Point = [0.5, 0.5];

interface LocationEditorProps {
  photo: ZonePhoto;
  spotLabel: string;
  marker: Point | null;
  onChange: (marker: Point) => void;
}

/** A tap places the spot's marker on the photo. */
export function LocationEditor({
  photo,
  spotLabel,
  marker,
  onChange,
}: LocationEditorProps): ReactElement {
  const { playSelection } = useHaptics();
  const snapTap = useTapSnapping(photo);

  function placeMarker([x, y]: Point): void {
    playSelection();
    onChange([clamp(x, 0, 1), clamp(y, 0, 1)]);
  }

  const handleTap = useExclusiveAction(async ({ point, zoomScale }: CanvasTap) =>
    placeMarker(await snapTap(point, zoomScale)),
  );

  return (
    <>
      <ZoneCanvas
        photo={photo}
        label={marker ? SPOT_LOCATION_TEXT.imageLabel : SPOT_LOCATION_TEXT.unmarkedImageLabel}
        heightFraction={PHOTO_HEIGHT_FRACTION}
        markers={marker ? [{ id: photo.id, point: marker, kind: "spot" }] : []}
        accessibilityProps={getMoveActionProps(marker ?? PHOTO_CENTER, placeMarker)}
        onTap={handleTap}
      />
      <AppText variant="small" color="textMuted" align="center">
        {marker ? SPOT_LOCATION_TEXT.moveHint : SPOT_LOCATION_TEXT.formatPlaceHint(spotLabel)}
      </AppText>
    </>
  );
}
