import type { ReactElement } from "react";

import { PictureCard } from "@/components/zones/PictureCard";
import { SkinCrop } from "@/components/zones/SkinCrop";
import { SPOT_FORM_TEXT } from "@/constants/text/spotForm";
import { SPOT_LOCATION_TEXT } from "@/constants/text/zones";
import type { SpotOrigin, ZoneDetail } from "@/types/zone";

/** Shows the point of a zone photo that the new spot will be located at. */
export function OriginCard({
  origin,
  detail,
}: {
  origin: SpotOrigin;
  detail: ZoneDetail;
}): ReactElement | null {
  const photo = detail.photos.find(({ id }) => id === origin.zonePhotoId);
  if (photo === undefined) return null;

  return (
    <PictureCard
      title={SPOT_FORM_TEXT.formatOriginTitle(detail.zone.name)}
      message={
        origin.markId === undefined ? SPOT_FORM_TEXT.originMessage : SPOT_FORM_TEXT.newMarkMessage
      }
    >
      <SkinCrop
        photo={photo}
        center={origin.marker}
        kind="spot"
        label={SPOT_LOCATION_TEXT.imageLabel}
      />
    </PictureCard>
  );
}
