import type { ReactElement } from "react";

import { ReportForm } from "@/components/reports/ReportForm";
import { QueryState } from "@/components/ui/QueryState";
import { useSpotList } from "@/hooks/spots/queries";
import type { RootScreenProps } from "@/types/navigation";

export function ReportBuilderScreen({ route }: RootScreenProps<"ReportBuilder">): ReactElement {
  const spotsQuery = useSpotList();

  return (
    <QueryState query={spotsQuery}>
      {(spots) => <ReportForm spots={spots} initialSpotIds={route.params?.spotIds} />}
    </QueryState>
  );
}
