import { compact } from "es-toolkit";

import { formatDate, formatInterval, formatMillimeters } from "@/constants/text/formats";
import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";
import { isPhotoUsable } from "@/lib/rules/attention/usability";
import { getPairFraming } from "@/lib/rules/compare/pairFraming";
import type { SpotDetail, TimelinePhoto } from "@/types/spotViews";

import type { ReportPhoto, ReportSpot } from "../reportContent";
import type { FramedPhoto } from "./photoFrames";

const NO_BREAK_SPACE = "\u00a0";

export interface PhotoPair {
  /** At most two, oldest first. */
  photos: FramedPhoto[];
  /** The interval, after "Same scale" for an aligned pair. Null for fewer than two photos. */
  note: string | null;
}

/** The two included photos that show the spot's change best, framed at one scale if they align. */
export function getPhotoPair(spot: ReportSpot): PhotoPair {
  const photos = selectPairPhotos(spot);
  const wholePhotos = photos.map((photo) => ({ ...photo, matrix: null }));
  if (photos.length < 2) return { photos: wholePhotos, note: null };

  const [earlier, later] = photos;
  const interval = formatInterval(earlier.photo.takenOn, later.photo.takenOn);
  const alignment = earlier.photo.isBaseline ? later.photo.comparison?.alignment : null;
  if (!alignment || earlier.image === null || later.image === null) {
    const label = DOCUMENT_TEXT.notToScale;
    return { photos: [wholePhotos[0], { ...wholePhotos[1], label }], note: interval };
  }

  const framing = getPairFraming({ earlier: earlier.photo, later: later.photo }, alignment);
  return {
    photos: [
      { ...earlier, matrix: framing.earlier },
      { ...later, matrix: framing.later },
    ],
    note: `${DOCUMENT_TEXT.sameScale} · ${interval}`,
  };
}

/** The baseline, with the photo behind the warning, else the newest usable one, else the newest. */
function selectPairPhotos({ detail, photos }: ReportSpot): ReportPhoto[] {
  const reference = photos.find(({ photo }) => photo.isBaseline) ?? photos.at(0);
  const others = photos.filter((reportPhoto) => reportPhoto !== reference);
  const partner =
    others.find(({ photo }) => photo.id === detail.assessment?.warning?.photoId) ??
    others.findLast(({ photo }) => isPhotoUsable(photo) && photo.dateAnomaly !== "future") ??
    others.at(-1);
  return photos.filter((reportPhoto) => reportPhoto === reference || reportPhoto === partner);
}

/** "Baseline · Jan 8, 2026 · 6.0 mm" */
export function formatPhotoCaption(photo: TimelinePhoto, detail: SpotDetail): string {
  const { takenOn, values } = photo;
  return compact([
    getPhotoRole(photo, detail),
    formatDate(takenOn),
    values.size !== null && formatMillimeters(values.size).replace(" ", NO_BREAK_SPACE),
  ]).join(" · ");
}

/** Fills a frame for which the pair has no photo. */
export function getAbsentPhotoText({ photoCount }: SpotDetail, frameIndex: number): string {
  return photoCount > frameIndex ? DOCUMENT_TEXT.photoLeftOut : DOCUMENT_TEXT.noFollowUp;
}

function getPhotoRole(photo: TimelinePhoto, { latestPhoto, photos }: SpotDetail): string | null {
  if (photo.isBaseline) return DOCUMENT_TEXT.baseline;
  if (photo.id === latestPhoto?.id) return DOCUMENT_TEXT.latest;
  return photo.id === photos[0].id ? DOCUMENT_TEXT.earliest : null;
}
