import { PHOTOS_TITLES } from "@/constants/text/review";
import type { RouteTable } from "@/navigation/routeTable";
import { CaptureScreen } from "@/screens/CaptureScreen";
import { PhotoDetailScreen } from "@/screens/PhotoDetailScreen";
import { ReviewScreen } from "@/screens/ReviewScreen";
import type { PhotosParamList } from "@/types/navigation/photos";

export const PHOTOS_ROUTES: RouteTable<PhotosParamList> = {
  PhotoDetail: { component: PhotoDetailScreen, hasHorizontalGesture: true },
  Capture: { component: CaptureScreen, presentation: "fullScreenModal", hasHeader: false },
  Review: {
    component: ReviewScreen,
    title: PHOTOS_TITLES.Review,
    presentation: "fullScreenModal",
    hasHorizontalGesture: true,
  },
};
