import type { ReactElement } from "react";

import { QueryState } from "@/components/QueryState";
import { NoReports } from "@/components/reports/NoReports";
import { ReportList } from "@/components/reports/ReportList";
import { useReportList } from "@/hooks/queries/reports";
import { useSpotList } from "@/hooks/queries/spots";

export function ReportsScreen(): ReactElement {
  const reportsQuery = useReportList();
  const spotsQuery = useSpotList();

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
