import { SKIN_CHECK_TITLES } from "@/constants/text/skinCheck";
import type { RouteTable } from "@/navigation/routeTable";
import { SkinCheckScreen } from "@/screens/SkinCheckScreen";
import type { SkinCheckParamList } from "@/types/navigation/skinCheck";

export const SKIN_CHECK_ROUTES: RouteTable<SkinCheckParamList> = {
  SkinCheck: {
    component: SkinCheckScreen,
    title: SKIN_CHECK_TITLES.SkinCheck,
    presentation: "fullScreenModal",
  },
};
