import { parse as parseExif } from "exifr";

import type { UriFiles } from "@/lib/device/uriFiles";
import type { DocumentPicker, PhotoPicker, PickedPhoto } from "@/types/services";

import { createFakeFileReader } from "../fakes/fakeFileReader";
import { FAKE_PDF_HEADER } from "../fakes/fakePdfPrinter";
import type { SharedFile } from "../fakes/fakeShareSheet";

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export const blobUriFiles: UriFiles = {
  getMimeType: async (uri) => (await fetchBlob(uri)).type,
  deleteFile: async (uri) => URL.revokeObjectURL(uri),
};

async function readExifDateTime(photo: PickedPhoto): Promise<PickedPhoto> {
  const options = { pick: ["DateTimeOriginal"], reviveValues: false };
  // exifr rejects for a format that it does not know, which then has no date.
  const exif = await parseExif(await fetchBlob(photo.uri), options).catch(() => null);
  return { ...photo, exifDateTime: exif?.DateTimeOriginal ?? null };
}

/**
 * In a browser, expo-image-picker returns no EXIF, and rejects a whole selection for one file whose
 * type is unknown.
 */
export function addExifDateTime(photoPicker: PhotoPicker): PhotoPicker {
  return {
    async pickPhoto() {
      const photo = await photoPicker.pickPhoto();
      return photo && readExifDateTime(photo);
    },
    async pickPhotos() {
      const files = await chooseFiles({ accept: "image/*", multiple: true });
      return Promise.all(files.map((file) => readExifDateTime(createPickedPhoto(file))));
    },
  };
}

function createPickedPhoto(file: File): PickedPhoto {
  const uri = URL.createObjectURL(file);
  return {
    uri,
    width: 0,
    height: 0,
    fileName: file.name,
    exifDateTime: null,
    deleteCopy: () => blobUriFiles.deleteFile(uri),
  };
}

async function chooseFiles(
  attributes: { accept?: string; multiple?: boolean } = {},
): Promise<File[]> {
  const input = Object.assign(document.createElement("input"), { type: "file" }, attributes);
  await new Promise((resolve) => {
    input.addEventListener("change", resolve);
    input.addEventListener("cancel", resolve);
    input.click();
  });
  return Array.from(input.files ?? []);
}

export const fileInputPicker: DocumentPicker = {
  async pickFile() {
    const file = (await chooseFiles()).at(0);
    return file ? createFakeFileReader(new Uint8Array(await file.arrayBuffer())) : null;
  },
};

/** A page cannot write a PDF, so a report downloads as the HTML that the phone would print. */
export function downloadFile({ path, kind, bytes }: SharedFile): void {
  const fileName = path.slice(path.lastIndexOf("/") + 1);
  const link = document.createElement("a");
  link.download = kind === "pdf" ? `${fileName}.html` : fileName;
  const content = bytes.slice(kind === "pdf" ? FAKE_PDF_HEADER.length : 0);
  link.href = URL.createObjectURL(new Blob([content]));
  link.click();
}
