import { SHARE_TEXT } from "@/constants/text/share";
import { deleteUnreferencedFiles } from "@/lib/operations/storage/files";
import { consumeImage } from "@/lib/operations/storage/images";
import { createPairCollage, type SharedPair } from "@/lib/rules/share/pairCollage";
import { createSharePath, isRetainedSharePath, isSharePath } from "@/lib/rules/share/sharePaths";
import { AppError } from "@/types/errors";
import type { Photo } from "@/types/photo";
import type { CoreServices } from "@/types/services";

const JPEG_QUALITY = 0.95;

/** A spot's photo or a zone photo. Neither field names an uncropped shot. */
export type SharedPhoto = Pick<Photo, "filePath" | "takenOn">;

/** Opens the share sheet with a copy. Encoding it again drops any metadata of a restored file. */
export async function sharePhoto(
  services: CoreServices,
  { filePath, takenOn }: SharedPhoto,
  label: string,
): Promise<void> {
  const { fileStore, imageProcessor, clock } = services;
  if (!(await fileStore.hasFile(filePath))) {
    throw new AppError("fileMissing", `no photo at filePath=${filePath}`);
  }
  const jpeg = await consumeImage(imageProcessor.loadImage(fileStore.getUri(filePath)), (image) =>
    imageProcessor.encodeJpeg(image, JPEG_QUALITY),
  );
  await shareJpeg(services, jpeg, createSharePath(label, takenOn, clock.getNow()), label);
}

/** Opens the share sheet with one dated picture of both photos. */
export async function sharePair(services: CoreServices, pair: SharedPair): Promise<void> {
  const { fileStore, imageProcessor, clock } = services;
  const { label, earlier, later } = pair;
  const collage = createPairCollage(pair, {
    earlier: await fileStore.readFile(earlier.filePath),
    later: await fileStore.readFile(later.filePath),
  });
  const jpeg = await imageProcessor.renderCollage(collage);
  const dateText = SHARE_TEXT.formatPairDays(earlier.takenOn, later.takenOn);
  await shareJpeg(services, jpeg, createSharePath(label, dateText, clock.getNow()), label);
}

/** Deletes the shared copies that no recipient is expected to read any more. */
export async function deleteExpiredShares({ fileStore, clock }: CoreServices): Promise<void> {
  const now = clock.getNow();
  const paths = (await fileStore.listFiles()).filter(isSharePath);
  await deleteUnreferencedFiles(
    fileStore,
    paths.filter((path) => !isRetainedSharePath(path, now)),
  );
}

async function shareJpeg(
  services: CoreServices,
  jpeg: Uint8Array,
  path: string,
  title: string,
): Promise<void> {
  const { fileStore, shareSheet } = services;
  await deleteExpiredShares(services);
  await fileStore.writeFile(path, jpeg);
  try {
    await shareSheet.shareFile({ uri: fileStore.getUri(path), kind: "jpeg", title });
  } catch (error) {
    await deleteUnreferencedFiles(fileStore, [path]);
    throw error;
  }
}
