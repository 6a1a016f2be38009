import type { RevisionControl } from "@/lib/operations/photos/reviseSpot";
import { type NewPhoto, savePhoto } from "@/lib/operations/photos/savePhoto";
import { encodeShot, getSourceHash } from "@/lib/operations/photos/shots";
import type { DraftSource } from "@/lib/operations/review/measureDraft";
import { proposeDraft } from "@/lib/operations/review/proposeDraft";
import { readSpotWithPhotos } from "@/lib/operations/spotDetail/loadSpotDetail";
import { consumeImage, renderJpeg } from "@/lib/operations/storage/images";
import { DEFAULT_CAPTURE_SETTINGS } from "@/lib/rules/capture/cameraControls";
import { assertNotDuplicate } from "@/lib/rules/photoImport/duplicates";
import { hasUsablePhoto } from "@/lib/rules/photos/baseline";
import { hasErrorCode } from "@/types/errors";
import type { CoreServices, PickedPhoto } from "@/types/services";

import { loadPickedImage } from "./importPhoto";

/** The width of the picture that stands for a file which is not saved. */
const PREVIEW_WIDTH_PX = 256;

export interface PickedImport {
  spotId: string;
  pickedPhoto: PickedPhoto;
  /** Null until the user gives the date of a file that has none. */
  takenAt: Date | null;
}

export type ImportOutcome =
  { kind: "saved"; photoId: string } | { kind: "needsDate" | "duplicate"; previewJpeg: Uint8Array };

/**
 * Crops, measures and saves one file of a batch, and releases its pixels before it resolves. The
 * picker's copy stays, so that the caller can repeat the import.
 */
export function importPickedPhoto(
  services: CoreServices,
  { spotId, pickedPhoto, takenAt }: PickedImport,
  control: RevisionControl,
): Promise<ImportOutcome> {
  const { imageProcessor } = services;

  return consumeImage(loadPickedImage(imageProcessor, pickedPhoto), async (shot) => {
    function renderPreview(): Promise<Uint8Array> {
      return renderJpeg(imageProcessor, shot, { outputWidth: PREVIEW_WIDTH_PX });
    }

    try {
      if (takenAt === null) {
        const { photos } = await readSpotWithPhotos(services, spotId);
        const sourceHash = await getSourceHash(imageProcessor, shot);
        assertNotDuplicate(photos, { sourceHash, takenAt, luminance: null });
        return { kind: "needsDate", previewJpeg: await renderPreview() };
      }
      const photoId = await saveImport(services, { spotId, shot }, takenAt, control);
      return { kind: "saved", photoId };
    } catch (error) {
      if (!hasErrorCode(error, "photoDuplicate")) throw error;
      return { kind: "duplicate", previewJpeg: await renderPreview() };
    }
  });
}

/** The first usable photo becomes the baseline, so that one dark old photo spoils no others. */
async function saveImport(
  services: CoreServices,
  source: DraftSource,
  takenAt: Date,
  control: RevisionControl,
): Promise<string> {
  const origin = { ...DEFAULT_CAPTURE_SETTINGS, source: "library", takenAt } as const;
  const { spot, photos } = await readSpotWithPhotos(services, source.spotId);
  const isNewBaseline = !spot.isBaselineChosen && !hasUsablePhoto(photos);
  const { draft, sourceHash } = await proposeDraft(services, source, { ...origin, isNewBaseline });
  const newPhoto: NewPhoto = {
    ...origin,
    ...draft,
    spotId: source.spotId,
    shotJpeg: await encodeShot(services.imageProcessor, source.shot),
    sourceHash,
    note: "",
    symptomKinds: [],
    isDateFromClock: false,
    isNewBaseline: isNewBaseline && hasUsablePhoto([draft.analysis]) ? true : null,
  };
  return savePhoto(services, newPhoto, control);
}
