import { LOCATION_TITLES } from "@/constants/text/locationPhoto";
import type { RouteTable } from "@/navigation/routeTable";
import { LocationPhotoScreen } from "@/screens/LocationPhotoScreen";
import type { ZonesParamList } from "@/types/navigation/zones";

export const ZONES_ROUTES: RouteTable<ZonesParamList> = {
  LocationPhoto: {
    component: LocationPhotoScreen,
    title: LOCATION_TITLES.LocationPhoto,
    hasInlineHeader: true,
    hasHorizontalGesture: true,
  },
};
