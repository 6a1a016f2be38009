import { PHOTO_IMPORT_TEXT } from "@/constants/text/photoImport";
import { PHOTOS_TITLES } from "@/constants/text/review";
import type { RouteTable } from "@/navigation/routeTable";
import { CaptureScreen } from "@/screens/CaptureScreen";
import { EditPhotoScreen } from "@/screens/EditPhotoScreen";
import { ImportPhotosScreen } from "@/screens/ImportPhotosScreen";
import { PhotoDetailScreen } from "@/screens/PhotoDetailScreen";
import { ReviewScreen } from "@/screens/ReviewScreen";
import type { PhotosParamList } from "@/types/navigation/photos";

export const PHOTOS_ROUTES: RouteTable<PhotosParamList> = {
  PhotoDetail: { component: PhotoDetailScreen, hasHorizontalGesture: true },
  EditPhoto: {
    component: EditPhotoScreen,
    title: PHOTOS_TITLES.EditPhoto,
    presentation: "fullScreenModal",
    hasHorizontalGesture: true,
  },
  ImportPhotos: {
    component: ImportPhotosScreen,
    title: PHOTO_IMPORT_TEXT.title,
    presentation: "fullScreenModal",
  },
  Capture: { component: CaptureScreen, presentation: "fullScreenModal", hasHeader: false },
  Review: {
    component: ReviewScreen,
    title: PHOTOS_TITLES.Review,
    presentation: "fullScreenModal",
    hasHorizontalGesture: true,
  },
};
