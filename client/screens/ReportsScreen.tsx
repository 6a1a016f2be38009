import type { ReactElement } from "react";

import { NoReports } from "@/components/reports/NoReports";
import { ReportList } from "@/components/reports/ReportList";
import { IconButton } from "@/components/ui/IconButton";
import { QueryState } from "@/components/ui/QueryState";
import { REPORT_LIST_TEXT } from "@/constants/text/reports";
import { useReportList } from "@/hooks/reports/queries";
import { useSpotList } from "@/hooks/spots/queries";
import { useHeaderButton } from "@/hooks/ui/useHeader";
import type { TabScreenProps } from "@/types/navigation";

export function ReportsScreen({ navigation }: TabScreenProps<"Reports">): ReactElement {
  const reportsQuery = useReportList();
  const spotsQuery = useSpotList();
  const hasReports = reportsQuery.data !== undefined && reportsQuery.data.length > 0;
  useHeaderButton(
    hasReports && (
      <IconButton
        icon="plus"
        label={REPORT_LIST_TEXT.newReport}
        onPress={() => navigation.navigate("ReportBuilder")}
      />
    ),
  );

  return (
    <QueryState query={reportsQuery}>
      {(reports) => (
        <QueryState query={spotsQuery}>
          {(spots) =>
            reports.length === 0 ? (
              <NoReports hasSpots={spots.length > 0} />
            ) : (
              <ReportList reports={reports} spots={spots} />
            )
          }
        </QueryState>
      )}
    </QueryState>
  );
}
