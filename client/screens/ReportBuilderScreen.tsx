import type { ReactElement } from "react";

import { QueryState } from "@/components/QueryState";
import { ReportForm } from "@/components/reports/ReportForm";
import { useEarliestPhotoIds } from "@/hooks/queries/reports";
import { useSpotList } from "@/hooks/queries/spots";
import type { RootScreenProps } from "@/types/navigation";

export function ReportBuilderScreen({ route }: RootScreenProps<"ReportBuilder">): ReactElement {
  // Queries share one connection, so this small one must not wait for a refetch of the cached list.
  const earliestPhotosQuery = useEarliestPhotoIds();
  const spotsQuery = useSpotList();

  return (
    <QueryState query={spotsQuery}>
      {(spots) => (
        <QueryState query={earliestPhotosQuery}>
          {(earliestPhotoIds) => (
            <ReportForm
              spots={spots}
              earliestPhotoIds={earliestPhotoIds}
              initialSpotIds={route.params?.spotIds}
            />
          )}
        </QueryState>
      )}
    </QueryState>
  );
}
