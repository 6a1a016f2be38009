import { ZONE_TITLES } from "@/constants/text/zones";
import type { RouteTable } from "@/navigation/routeTable";
import { EditZoneScreen } from "@/screens/EditZoneScreen";
import { MarkReviewScreen } from "@/screens/MarkReviewScreen";
import { NewZoneScreen } from "@/screens/NewZoneScreen";
import { SpotLocationScreen } from "@/screens/SpotLocationScreen";
import { ZoneCaptureScreen } from "@/screens/ZoneCaptureScreen";
import { ZoneCompareScreen } from "@/screens/ZoneCompareScreen";
import { ZoneScreen } from "@/screens/ZoneScreen";
import type { ZonesParamList } from "@/types/navigation/zones";

export const ZONES_ROUTES: RouteTable<ZonesParamList> = {
  NewZone: { component: NewZoneScreen, title: ZONE_TITLES.NewZone, presentation: "modal" },
  EditZone: { component: EditZoneScreen, title: ZONE_TITLES.EditZone, presentation: "modal" },
  Zone: { component: ZoneScreen, hasHorizontalGesture: true },
  ZoneCapture: { component: ZoneCaptureScreen, presentation: "fullScreenModal", hasHeader: false },
  ZoneCompare: {
    component: ZoneCompareScreen,
    title: ZONE_TITLES.ZoneCompare,
    hasHorizontalGesture: true,
  },
  MarkReview: { component: MarkReviewScreen, presentation: "fullScreenModal" },
  SpotLocation: {
    component: SpotLocationScreen,
    title: ZONE_TITLES.SpotLocation,
    hasHorizontalGesture: true,
  },
};
