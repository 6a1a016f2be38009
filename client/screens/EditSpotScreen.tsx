import type { ReactElement } from "react";

import { QueryState } from "@/components/QueryState";
import { CardsSkeleton } from "@/components/Skeleton";
import { EditSpotForm } from "@/components/spotForm/EditSpotForm";
import { useSpotDetail } from "@/hooks/queries/spots";
import type { RootScreenProps } from "@/types/navigation";

export function EditSpotScreen({ route }: RootScreenProps<"EditSpot">): ReactElement {
  const spotDetail = useSpotDetail(route.params.spotId);

  return (
    <QueryState query={spotDetail} skeleton={<CardsSkeleton />}>
      {(detail) => <EditSpotForm overview={detail} />}
    </QueryState>
  );
}
