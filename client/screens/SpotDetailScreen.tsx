import type { ReactElement } from "react";

import { QueryState } from "@/components/QueryState";
import { CardsSkeleton } from "@/components/Skeleton";
import { SpotDetailContent } from "@/components/spotDetail/SpotDetailContent";
import { useSpotDetail } from "@/hooks/queries/spots";
import type { RootScreenProps } from "@/types/navigation";

export function SpotDetailScreen({ route }: RootScreenProps<"SpotDetail">): ReactElement {
  const spotDetail = useSpotDetail(route.params.spotId);

  return (
    <QueryState query={spotDetail} skeleton={<CardsSkeleton />}>
      {(detail) => <SpotDetailContent detail={detail} />}
    </QueryState>
  );
}
