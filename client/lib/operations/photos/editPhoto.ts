import { difference, isEqual } from "es-toolkit";
import { v4 as createUuid } from "uuid";

import { runRead, runTransaction } from "@/lib/database/connection";
import { selectPhoto } from "@/lib/database/photos";
import { getCentroid, getDistanceToPolygon } from "@/lib/geometry/polygon";
import {
  type DraftSource,
  type MeasuredDraft,
  measureDraft,
} from "@/lib/operations/review/measureDraft";
import { readSpotWithPhotos } from "@/lib/operations/spotDetail/loadSpotDetail";
import {
  commitWithNewFiles,
  createPhotoPaths,
  deleteUnreferencedFiles,
  hasIntactJpeg,
  listPhotoPaths,
  type PhotoPaths,
} from "@/lib/operations/storage/files";
import { enqueueWrite } from "@/lib/operations/storage/writeQueue";
import { hasUsablePhoto } from "@/lib/rules/photos/baseline";
import { getStoredEdits } from "@/lib/rules/photos/storedEdits";
import { convertToCropPoint, convertToShotPoint } from "@/lib/rules/review/shotCoordinates";
import { AppError } from "@/types/errors";
import type { Point } from "@/types/geometry";
import type { AnalyzedPhoto, EncodedPhoto } from "@/types/photo";
import type { PhotoEdits } from "@/types/photoEdits";
import type { CoreServices, FileStore } from "@/types/services";

import { reseedFollowUps } from "./reseedFollowUps";
import {
  planRevision,
  replacePhotos,
  requireConfirmation,
  type RevisionControl,
  storeRevision,
} from "./reviseSpot";
import { applyDefaultBaseline } from "./setBaseline";

/** A stored photo, opened for Review's editors. Its receiver owns `shot`. */
export interface EditablePhoto extends DraftSource {
  photoId: string;
  /** The path that `shot` was loaded from: the kept shot, or else the square. */
  sourcePath: string;
  edits: PhotoEdits;
}

/** Rejects with `fileMissing` when neither the shot nor the square is left. */
export async function loadEditablePhoto(
  services: CoreServices,
  photoId: string,
): Promise<EditablePhoto> {
  const { database, fileStore, imageProcessor } = services;
  const photo = await runRead(database, (reader) => selectPhoto(reader, photoId));
  const { spotId, shotPath, filePath } = photo;
  const hasShot = shotPath !== null && (await hasIntactJpeg(fileStore, shotPath));
  const sourcePath = hasShot ? shotPath : filePath;
  if (!(await hasIntactJpeg(fileStore, sourcePath))) {
    throw new AppError("fileMissing", `photoId=${photoId} has neither a shot nor a square`);
  }

  const edits = getStoredEdits(photo, hasShot);
  const encodedPhoto = await readEncodedPhoto(fileStore, photo);
  return {
    photoId,
    spotId,
    sourcePath,
    edits,
    storedSquare: encodedPhoto && { crop: edits.crop, encodedPhoto },
    shot: await imageProcessor.loadImage(fileStore.getUri(sourcePath)),
  };
}

async function readEncodedPhoto(
  fileStore: FileStore,
  { filePath, thumbnailPath }: PhotoPaths,
): Promise<EncodedPhoto | undefined> {
  for (const path of [filePath, thumbnailPath]) {
    if (!(await hasIntactJpeg(fileStore, path))) return undefined;
  }
  return {
    jpeg: await fileStore.readFile(filePath),
    thumbnailJpeg: await fileStore.readFile(thumbnailPath),
  };
}

/**
 * Replaces a stored photo's crop, outline or scale, and the comparisons that depend on it. Asks for
 * confirmation if that lowers a warning, or makes an older photo usable and so the baseline.
 */
export async function editPhoto(
  services: CoreServices,
  { editable, edits }: { editable: EditablePhoto; edits: PhotoEdits },
  control: RevisionControl,
): Promise<void> {
  const { database, fileStore, clock } = services;
  const draft = await measureDraft(services, editable, edits);
  const stored = await readSpotWithPhotos(services, editable.spotId);
  const storedPhoto = stored.photos.find(({ id }) => id === editable.photoId);
  if (storedPhoto === undefined) {
    throw new AppError("recordMissing", `photoId=${editable.photoId} left its spot`);
  }

  const photo = applyDraft(storedPhoto, editable, draft);
  const otherSpotPoint =
    photo.id === stored.spot.baselinePhotoId ? findOtherSpot(storedPhoto, editable, draft) : null;
  const reseededPhotos =
    otherSpotPoint === null ? [] : await reseedFollowUps(services, stored.photos, otherSpotPoint);
  const edited = { ...stored, photos: replacePhotos(stored.photos, [photo, ...reseededPhotos]) };
  const hasBecomeUsable = !hasUsablePhoto([storedPhoto]) && hasUsablePhoto([photo]);
  const revision = await planRevision(
    services,
    { stored, edited: hasBecomeUsable ? await applyDefaultBaseline(fileStore, edited) : edited },
    {
      stalePhotoIds: new Set([photo.id]),
      pendingThumbnails: new Map([[photo.id, draft.encodedPhoto.thumbnailJpeg]]),
      onProgress: control.onProgress,
    },
  );
  const { newBaseline, loweredWarning } = revision.effects;
  if (newBaseline !== null || loweredWarning !== null)
    await requireConfirmation(control, revision.effects);

  const files =
    photo.filePath === storedPhoto.filePath
      ? {}
      : {
          [photo.filePath]: draft.encodedPhoto.jpeg,
          [photo.thumbnailPath]: draft.encodedPhoto.thumbnailJpeg,
        };
  await enqueueWrite(async () => {
    await commitWithNewFiles(fileStore, files, () =>
      runTransaction(database, (transaction) =>
        storeRevision(transaction, revision, clock.getNow()),
      ),
    );
    const replacedPaths = difference(listPhotoPaths(storedPhoto), listPhotoPaths(photo));
    await deleteUnreferencedFiles(fileStore, replacedPaths);
  });
}

/** The center, in the stored square, of a new contour that lies outside the stored one. */
function findOtherSpot(
  storedPhoto: AnalyzedPhoto,
  editable: EditablePhoto,
  { edits, analysis }: MeasuredDraft,
): Point | null {
  const { contour } = analysis.measurement;
  if (contour.length === 0) return null;
  const shotPoint = convertToShotPoint(getCentroid(contour), edits.crop);
  const point = convertToCropPoint(shotPoint, editable.edits.crop);
  return getDistanceToPolygon(point, storedPhoto.measurement.contour) > 0 ? point : null;
}

/** A new square gets new paths. A square that was edited without a shot becomes the shot. */
function applyDraft(
  photo: AnalyzedPhoto,
  editable: EditablePhoto,
  { edits, encodedPhoto, sizeReference, analysis }: MeasuredDraft,
): AnalyzedPhoto {
  const isSquareKept = encodedPhoto === editable.storedSquare?.encodedPhoto;
  const { filePath, thumbnailPath } = isSquareKept ? photo : createPhotoPaths(createUuid());
  // Measuring a stored trace again would smooth it twice, and shrink it.
  const isTraceKept =
    isSquareKept &&
    photo.measurement.isTraced &&
    isEqual(edits.correction, editable.edits.correction);
  const fractionRatio = edits.crop.fraction / editable.edits.crop.fraction;

  return {
    ...photo,
    filePath,
    thumbnailPath,
    shotPath: editable.sourcePath === filePath ? null : editable.sourcePath,
    edits,
    sizeReference,
    cropFraction: Math.min(1, photo.cropFraction * fractionRatio),
    measurement: isTraceKept ? photo.measurement : analysis.measurement,
  };
}
