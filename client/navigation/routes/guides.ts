import type { RouteTable } from "@/navigation/routeTable";
import { GuideScreen } from "@/screens/GuideScreen";
import type { GuidesParamList } from "@/types/navigation/guides";

export const GUIDES_ROUTES: RouteTable<GuidesParamList> = {
  Guide: { component: GuideScreen },
};
