import { pick } from "es-toolkit";
import type { ReactElement } from "react";

import { QueryState } from "@/components/ui/QueryState";
import { CardsSkeleton } from "@/components/ui/Skeleton";
import { ZoneForm } from "@/components/zones/ZoneForm";
import { COMMON_TEXT } from "@/constants/text/common";
import { useUpdateZone, useZoneDetail } from "@/hooks/zones/queries";
import { findSuggestion } from "@/lib/rules/zones/suggestions";
import type { RootScreenProps } from "@/types/navigation";
import { zoneFormSchema } from "@/types/zone";

export function EditZoneScreen({ navigation, route }: RootScreenProps<"EditZone">): ReactElement {
  const zoneDetail = useZoneDetail(route.params.zoneId);
  const update = useUpdateZone(route.params.zoneId);

  return (
    <QueryState query={zoneDetail} skeleton={<CardsSkeleton />}>
      {({ zone }) => (
        <ZoneForm
          defaultValues={pick(zone, zoneFormSchema.keyof().options)}
          suggestion={findSuggestion(zone.suggestionId)}
          submitLabel={COMMON_TEXT.save}
          saveZone={update.mutateAsync}
          onSaved={() => navigation.goBack()}
          saveError={update.error}
          isBusy={update.isPending || update.isSuccess}
        />
      )}
    </QueryState>
  );
}
