import { fromByteArray as encodeBase64 } from "base64-js";
import { delay, sumBy } from "es-toolkit";

import { renderStoredJpeg } from "@/lib/operations/storage/images";
import { assertNotCancelled } from "@/lib/operations/storage/writeQueue";
import type { EmbeddedImage, ReportPhoto, ReportSpot } from "@/lib/report/reportContent";
import { isFeaturedPhoto } from "@/lib/report/spot/photos";
import { hasErrorCode } from "@/types/errors";
import type { ProgressListener } from "@/types/progress";
import type { CoreServices } from "@/types/services";
import type { SpotDetail, TimelinePhoto } from "@/types/spotViews";

/** About 200 dpi at each printed size. */
const IMAGE_WIDTHS_PX = { featured: 720, gallery: 480, thumbnail: 112 };
const JPEG_QUALITY = 0.8;

export interface SpotSelection {
  detail: SpotDetail;
  /** Oldest first. */
  photos: TimelinePhoto[];
}

export interface BuildControl {
  onProgress?: ProgressListener;
  signal?: AbortSignal;
}

/** Decodes one image at a time, which bounds the memory use. Progress counts the photos. */
export async function embedReportImages(
  services: CoreServices,
  selections: SpotSelection[],
  { onProgress, signal }: BuildControl,
): Promise<ReportSpot[]> {
  const totalCount = sumBy(selections, ({ photos }) => photos.length);
  let completedCount = 0;

  async function embedImage(path: string | undefined, widthPx: number): Promise<EmbeddedImage> {
    assertNotCancelled(signal);
    return path === undefined ? null : renderDataUri(services, path, widthPx);
  }

  const spots: ReportSpot[] = [];
  for (const { detail, photos } of selections) {
    const reportPhotos: ReportPhoto[] = [];
    for (const photo of photos) {
      onProgress?.({ completedCount, totalCount });
      // Yields to the event loop, so that progress renders and Back responds between photos.
      await delay(0);
      const widthPx = IMAGE_WIDTHS_PX[isFeaturedPhoto(photo, detail) ? "featured" : "gallery"];
      reportPhotos.push({ photo, image: await embedImage(photo.filePath, widthPx) });
      completedCount += 1;
    }
    // A photo that the user left out must not appear as the thumbnail either.
    const newestPhoto = reportPhotos.filter(({ image }) => image !== null).at(-1)?.photo;
    const thumbnail =
      (await embedImage(newestPhoto?.thumbnailPath, IMAGE_WIDTHS_PX.thumbnail)) ??
      (await embedImage(newestPhoto?.filePath, IMAGE_WIDTHS_PX.thumbnail));
    spots.push({
      detail,
      photos: reportPhotos,
      thumbnail,
      locationImage: await embedImage(detail.location?.filePath, IMAGE_WIDTHS_PX.gallery),
    });
  }
  return spots;
}

async function renderDataUri(
  services: CoreServices,
  path: string,
  widthPx: number,
): Promise<EmbeddedImage> {
  if (!(await services.fileStore.hasFile(path))) return null;
  try {
    const jpeg = await renderStoredJpeg(services, path, widthPx, JPEG_QUALITY);
    return `data:image/jpeg;base64,${encodeBase64(jpeg)}`;
  } catch (error) {
    // One damaged file gets a placeholder, and must not block the whole report.
    if (hasErrorCode(error, "imageUnreadable")) return null;
    throw error;
  }
}
