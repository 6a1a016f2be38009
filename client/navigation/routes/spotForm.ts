import { SPOT_FORM_TITLES } from "@/constants/text/spotForm";
import type { RouteTable } from "@/navigation/routeTable";
import { EditSpotScreen } from "@/screens/EditSpotScreen";
import { NewSpotScreen } from "@/screens/NewSpotScreen";
import type { SpotFormParamList } from "@/types/navigation/spotForm";

export const SPOT_FORM_ROUTES: RouteTable<SpotFormParamList> = {
  NewSpot: { component: NewSpotScreen, title: SPOT_FORM_TITLES.NewSpot, presentation: "modal" },
  EditSpot: { component: EditSpotScreen, title: SPOT_FORM_TITLES.EditSpot, presentation: "modal" },
};
