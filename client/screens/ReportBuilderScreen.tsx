import type { ReactElement } from "react";

import { QueryState } from "@/components/QueryState";
import { ReportForm } from "@/components/reports/ReportForm";
import { useSpotList } from "@/hooks/queries/spots";
import type { RootScreenProps } from "@/types/navigation";

export function ReportBuilderScreen({ route }: RootScreenProps<"ReportBuilder">): ReactElement {
  const spotsQuery = useSpotList();

  return (
    <QueryState query={spotsQuery}>
      {(spots) => <ReportForm spots={spots} initialSpotIds={route.params?.spotIds} />}
    </QueryState>
  );
}
