import type { ReactElement, ReactNode } from "react";

import { OriginCard } from "@/components/spotForm/OriginCard";
import { SpotForm } from "@/components/spotForm/SpotForm";
import { QueryState } from "@/components/ui/QueryState";
import { CardsSkeleton } from "@/components/ui/Skeleton";
import { useNewSpotForm } from "@/hooks/spotForm/useNewSpotForm";
import { useSpotList } from "@/hooks/spots/queries";
import { useZoneDetail } from "@/hooks/zones/queries";
import type { RootScreenProps } from "@/types/navigation";
import type { Spot } from "@/types/spot";
import type { SpotOrigin, Zone } from "@/types/zone";

export function NewSpotScreen({ route }: RootScreenProps<"NewSpot">): ReactElement {
  const spotList = useSpotList();
  const origin = route.params?.origin;

  return (
    <QueryState query={spotList} skeleton={<CardsSkeleton />}>
      {(overviews) => {
        const spots = overviews.map(({ spot }) => spot);
        return origin ? (
          <LocatedSpotForm spots={spots} origin={origin} />
        ) : (
          <PrefilledForm spots={spots} />
        );
      }}
    </QueryState>
  );
}

function LocatedSpotForm({ spots, origin }: { spots: Spot[]; origin: SpotOrigin }): ReactElement {
  const zoneDetail = useZoneDetail(origin.zoneId);
  return (
    <QueryState query={zoneDetail} skeleton={<CardsSkeleton />}>
      {(detail) => (
        <PrefilledForm
          spots={spots}
          zone={detail.zone}
          header={<OriginCard origin={origin} detail={detail} />}
        />
      )}
    </QueryState>
  );
}

function PrefilledForm({
  spots,
  zone,
  header,
}: {
  spots: Spot[];
  zone?: Zone;
  header?: ReactNode;
}): ReactElement {
  const { form, submitForm, isBusy, saveError } = useNewSpotForm(spots, zone);
  return (
    <SpotForm
      form={form}
      header={header}
      isBusy={isBusy}
      saveError={saveError}
      onSubmit={submitForm}
    />
  );
}
