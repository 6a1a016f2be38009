import { compact } from "es-toolkit";

import { PHOTO_SIZE_PX } from "@/constants/thresholds";
import type { EmbeddedImage, ReportContent, ReportZonePhoto } from "@/lib/report/reportContent";
import { getSpotGroup } from "@/lib/report/spotGroups";
import type { Point } from "@/types/geometry";
import type { FileServices } from "@/types/services";
import type { SpotDetail, TimelinePhoto } from "@/types/spotViews";

import { type BuildControl, embedImages, type ImageRequest } from "./embedImages";
import type { NamedZonePhoto } from "./reportChoices";

/** A flagged spot keeps every pixel, so that a clinician can zoom into the PDF. */
const SIDES_PX = { flagged: PHOTO_SIZE_PX, other: 600, thumbnail: 128, location: 800, zone: 1600 };

export interface SpotSelection {
  detail: SpotDetail;
  /** Oldest first. */
  photos: TimelinePhoto[];
}

export interface ZoneSelection extends Pick<ReportZonePhoto, "markers"> {
  zonePhoto: NamedZonePhoto;
}

interface SpotRequests {
  photos: ImageRequest[];
  thumbnail: ImageRequest | null;
  location: (ImageRequest & { marker: Point }) | null;
}

export async function embedReportImages(
  services: FileServices,
  { spots, zones }: { spots: SpotSelection[]; zones: ZoneSelection[] },
  control: BuildControl,
): Promise<Pick<ReportContent, "spots" | "zonePhotos">> {
  const spotRequests = spots.map((spot) => createSpotRequests(spot, zones));
  const zoneRequests = zones.map(({ zonePhoto }) => ({
    path: zonePhoto.filePath,
    sidePx: SIDES_PX.zone,
  }));
  const requests = compact([
    ...spotRequests.flatMap(({ photos, thumbnail, location }) => [...photos, thumbnail, location]),
    ...zoneRequests,
  ]);
  const images = await embedImages(services, requests, control);

  function getImage(request: ImageRequest | null): EmbeddedImage {
    return (request && images.get(request)) ?? null;
  }

  return {
    spots: spots.map(({ detail, photos }, spotIndex) => {
      const { photos: photoRequests, thumbnail, location } = spotRequests[spotIndex];
      const locationImage = getImage(location);
      return {
        detail,
        photos: photos.map((photo, index) => ({ photo, image: getImage(photoRequests[index]) })),
        thumbnail: getImage(thumbnail),
        location:
          location && locationImage ? { image: locationImage, marker: location.marker } : null,
      };
    }),
    zonePhotos: zones.map(({ zonePhoto: { zoneName, takenOn, aspectRatio }, markers }, index) => ({
      zoneName,
      takenOn,
      aspectRatio,
      markers,
      image: getImage(zoneRequests[index]),
    })),
  };
}

function createSpotRequests(
  { detail, photos }: SpotSelection,
  zones: ZoneSelection[],
): SpotRequests {
  const isFlagged = getSpotGroup(detail) === "flagged";
  const sidePx = isFlagged ? SIDES_PX.flagged : SIDES_PX.other;
  const photoRequests = photos.map(({ filePath }) => ({ path: filePath, sidePx }));
  if (!isFlagged) return { photos: photoRequests, thumbnail: null, location: null };

  // A photo that the user left out must not appear as the thumbnail either.
  const newestPhoto = photos.findLast(({ isFileMissing }) => !isFileMissing);
  const locations = zones.flatMap(({ zonePhoto, markers }) =>
    markers
      .filter((entry) => entry.detail === detail)
      .map(({ marker }) => ({ path: zonePhoto.filePath, sidePx: SIDES_PX.location, marker })),
  );
  return {
    photos: photoRequests,
    thumbnail: newestPhoto ? { path: newestPhoto.filePath, sidePx: SIDES_PX.thumbnail } : null,
    location: locations.at(0) ?? null,
  };
}
