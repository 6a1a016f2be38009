import { REPORTS_TITLES } from "@/constants/text/reports";
import type { RouteTable } from "@/navigation/routeTable";
import { ReportBuilderScreen } from "@/screens/ReportBuilderScreen";
import { ReportPersonScreen } from "@/screens/ReportPersonScreen";
import { ReportPreviewScreen } from "@/screens/ReportPreviewScreen";
import type { ReportsParamList } from "@/types/navigation/reports";

export const REPORTS_ROUTES: RouteTable<ReportsParamList> = {
  ReportBuilder: { component: ReportBuilderScreen, title: REPORTS_TITLES.ReportBuilder },
  ReportPerson: { component: ReportPersonScreen, title: REPORTS_TITLES.ReportPerson },
  ReportPreview: { component: ReportPreviewScreen, title: REPORTS_TITLES.ReportPreview },
};
