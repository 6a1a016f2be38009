import { launchImageLibraryAsync, type ImagePickerAsset } from "expo-image-picker";

import { createPhotoPicker } from "./photoPicker";

jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchImageLibraryAsync: jest.fn(),
}));

const URI = "file:///cache/ImagePicker/a.jpg";
const uriFiles = { getMimeType: jest.fn(), deleteFile: jest.fn() };
const { pickPhoto, pickPhotos } = createPhotoPicker(uriFiles);

function setPickedAsset(overrides: Partial<ImagePickerAsset> = {}) {
  const asset = { uri: URI, width: 4032, height: 3024, ...overrides };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
}

beforeEach(() => setPickedAsset());

it("requests the unconverted original with its EXIF data", async () => {
  await pickPhoto();

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({
    mediaTypes: ["images"],
    exif: true,
    quality: 1,
    preferredAssetRepresentationMode: "current",
  });
});

it("returns DateTimeOriginal", async () => {
  setPickedAsset({
    exif: { DateTime: "2027:01:01 00:00:00", DateTimeOriginal: "2008:10:22 16:28:39" },
  });

  expect((await pickPhoto())?.exifDateTime).toBe("2008:10:22 16:28:39");
});

it("returns a null date for a file without EXIF data", async () => {
  expect((await pickPhoto())?.exifDateTime).toBeNull();
});

it("reports unreadable dimensions as 0", async () => {
  setPickedAsset({ width: -1, height: -1 });

  expect(await pickPhoto()).toMatchObject({ width: 0, height: 0 });
});

it("deletes the picker's copy on deleteCopy", async () => {
  await (await pickPhoto())?.deleteCopy();

  expect(uriFiles.deleteFile).toHaveBeenCalledWith(URI);
});

it("requests several photos, and returns their names", async () => {
  setPickedAsset({ fileName: "IMG-20240203-WA0001.jpg" });

  expect(await pickPhotos(50)).toMatchObject([{ fileName: "IMG-20240203-WA0001.jpg" }]);
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 50 }),
  );
});

it("resolves to null on cancel", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto()).toBeNull();
});

it.each([
  ["Failed to read picked image", "imageUnreadable"],
  ["write failed: ENOSPC", "storageFull"],
])("maps the error %j to %s", async (message, code) => {
  jest.mocked(launchImageLibraryAsync).mockRejectedValue(new Error(message));

  await expect(pickPhoto()).rejects.toMatchObject({ code });
});
