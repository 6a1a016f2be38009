import { LOCATION_TITLES } from "@/constants/text/locationPhoto";
import type { RouteTable } from "@/navigation/routeTable";
import { LocationPhotoScreen } from "@/screens/LocationPhotoScreen";
import type { LocationParamList } from "@/types/navigation/location";

export const LOCATION_ROUTES: RouteTable<LocationParamList> = {
  LocationPhoto: {
    component: LocationPhotoScreen,
    title: LOCATION_TITLES.LocationPhoto,
    hasInlineHeader: true,
    hasHorizontalGesture: true,
  },
};
