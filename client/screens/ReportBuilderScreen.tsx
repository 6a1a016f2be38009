import type { ReactElement } from "react";

import { ReportForm } from "@/components/reports/ReportForm";
import { QueryState } from "@/components/ui/QueryState";
import { useReportChoices } from "@/hooks/reports/queries";
import type { RootScreenProps } from "@/types/navigation";

export function ReportBuilderScreen({ route }: RootScreenProps<"ReportBuilder">): ReactElement {
  const choicesQuery = useReportChoices();

  return (
    <QueryState query={choicesQuery}>
      {(choices) => <ReportForm choices={choices} initialSpotIds={route.params?.spotIds} />}
    </QueryState>
  );
}
