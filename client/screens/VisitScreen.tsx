import type { ReactElement } from "react";

import { QueryState } from "@/components/ui/QueryState";
import { CardsSkeleton } from "@/components/ui/Skeleton";
import { VisitForm } from "@/components/visits/VisitForm";
import { useSpotDetail } from "@/hooks/spots/queries";
import type { RootScreenProps } from "@/types/navigation";

export function VisitScreen({ route }: RootScreenProps<"Visit">): ReactElement {
  const { spotId, visitId } = route.params;
  const spotDetail = useSpotDetail(spotId);

  return (
    <QueryState query={spotDetail} skeleton={<CardsSkeleton />}>
      {(detail) => <VisitForm detail={detail} visitId={visitId} />}
    </QueryState>
  );
}
