import { SPOTS_TITLES } from "@/constants/text/compare";
import { VISIT_TEXT } from "@/constants/text/visits";
import type { RouteTable } from "@/navigation/routeTable";
import { CompareScreen } from "@/screens/CompareScreen";
import { SpotDetailScreen } from "@/screens/SpotDetailScreen";
import { VisitScreen } from "@/screens/VisitScreen";
import type { SpotsParamList } from "@/types/navigation/spots";

export const SPOTS_ROUTES: RouteTable<SpotsParamList> = {
  SpotDetail: { component: SpotDetailScreen, hasHorizontalGesture: true },
  Compare: { component: CompareScreen, title: SPOTS_TITLES.Compare, hasHorizontalGesture: true },
  Visit: { component: VisitScreen, title: VISIT_TEXT.title, presentation: "modal" },
};
