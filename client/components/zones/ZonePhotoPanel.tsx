import { useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit";
import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Notice } from "@/components/ui/Notice";
import { formatDate } from "@/constants/text/formats";
import { getSearchText, MARK_SEARCH_TEXT, SEARCH_RESULT_TEXT } from "@/constants/text/marks";
import { DATE_ANOMALY_TEXT, PHOTO_DATE_TEXT } from "@/constants/text/photoDates";
import { ZONE_TEXT } from "@/constants/text/zones";
import { useServices } from "@/contexts/ServicesContext";
import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { useUncomparedRects } from "@/hooks/zones/queries";
import { useSpotTracking } from "@/hooks/zones/useSpotTracking";
import { useTapSnapping } from "@/hooks/zones/useTapSnapping";
import { isDatedInFuture } from "@/lib/rules/zones/photoSequence";
import type { SpotOverview } from "@/types/spotViews";
import type { CheckedZonePhoto, ZoneDetail } from "@/types/zone";

import { MarksBanner } from "./MarksBanner";
import { type CanvasMarker, type CanvasTap, ZoneCanvas } from "./ZoneCanvas";

const PHOTO_HEIGHT_FRACTION = 0.5;

interface ZonePhotoPanelProps {
  detail: ZoneDetail;
  photo: CheckedZonePhoto;
  spots: SpotOverview[];
  onSearch: () => void;
  onChangeDate: () => void;
}

/** One photo with its spots and marks, and what its search established. */
export function ZonePhotoPanel({
  detail,
  photo,
  spots,
  onSearch,
  onChangeDate,
}: ZonePhotoPanelProps): ReactElement {
  const navigation = useNavigation();
  const { clock } = useServices();
  const trackSpot = useSpotTracking();
  const snapTap = useTapSnapping(photo);
  const uncomparedRects = useUncomparedRects(photo);
  const zoneId = detail.zone.id;
  const shadedRects = photo.isFileMissing ? [] : uncomparedRects;

  const handleTap = useExclusiveAction(async ({ point, zoomScale, marker }: CanvasTap) => {
    if (marker?.kind === "spot") navigation.navigate("SpotDetail", { spotId: marker.id });
    else if (marker) navigation.navigate("MarkReview", { zoneId, firstMarkId: marker.id });
    else trackSpot({ zoneId, zonePhotoId: photo.id, marker: await snapTap(point, zoomScale) });
  });

  return (
    <>
      <ZoneCanvas
        photo={photo}
        label={ZONE_TEXT.formatPhotoLabel(formatDate(photo.takenOn))}
        heightFraction={PHOTO_HEIGHT_FRACTION}
        markers={photo.isFileMissing ? [] : getPhotoMarkers(detail, photo.id, spots)}
        shadedRects={shadedRects}
        onTap={photo.isFileMissing ? undefined : handleTap}
      />
      {photo.isFileMissing ? (
        <Notice tone="warning" title={ZONE_TEXT.missingTitle} message={ZONE_TEXT.missingMessage} />
      ) : (
        <AppText variant="caption" color="textMuted" align="center">
          {compact([ZONE_TEXT.tapHint, shadedRects.length > 0 && MARK_SEARCH_TEXT.shading]).join(
            "\n",
          )}
        </AppText>
      )}
      <MarksBanner detail={detail} />
      {isDatedInFuture(photo, clock.getNow()) && (
        <Notice
          tone="warning"
          icon="calendar"
          title={DATE_ANOMALY_TEXT.future.title}
          message={DATE_ANOMALY_TEXT.future.formatMessage(photo.takenOn)}
          actions={[{ label: PHOTO_DATE_TEXT.checkDate, onPress: onChangeDate }]}
        />
      )}
      {detail.isSearchPending && (
        <Notice
          tone="warning"
          icon="search"
          {...SEARCH_RESULT_TEXT.pending}
          actions={[{ label: MARK_SEARCH_TEXT.search, onPress: onSearch }]}
        />
      )}
      {photo.searchStatus !== "pending" && (
        <Notice
          tone={photo.searchStatus === "unaligned" ? "warning" : "info"}
          {...getSearchText(photo, detail)}
        />
      )}
    </>
  );
}

function getPhotoMarkers(
  { locations, unansweredMarks }: ZoneDetail,
  photoId: string,
  spots: SpotOverview[],
): CanvasMarker[] {
  const spotMarkers = spots.flatMap(({ spot }): CanvasMarker[] =>
    locations
      .filter(({ spotId, zonePhotoId }) => spotId === spot.id && zonePhotoId === photoId)
      .map(({ marker }) => ({
        id: spot.id,
        point: marker,
        kind: "spot",
        badge: String(spot.spotNumber),
      })),
  );
  const markMarkers = unansweredMarks.flatMap(({ id, points }): CanvasMarker[] =>
    points
      .filter(({ zonePhotoId }) => zonePhotoId === photoId)
      .map(({ marker }) => ({ id, point: marker, kind: "mark", badge: "?" })),
  );
  return [...spotMarkers, ...markMarkers];
}
