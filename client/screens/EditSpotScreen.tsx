import type { ReactElement } from "react";

import { EditSpotForm } from "@/components/spotForm/EditSpotForm";
import { QueryState } from "@/components/ui/QueryState";
import { CardsSkeleton } from "@/components/ui/Skeleton";
import { useSpotDetail } from "@/hooks/spots/queries";
import type { RootScreenProps } from "@/types/navigation";

export function EditSpotScreen({ route }: RootScreenProps<"EditSpot">): ReactElement {
  const spotDetail = useSpotDetail(route.params.spotId);

  return (
    <QueryState query={spotDetail} skeleton={<CardsSkeleton />}>
      {(detail) => <EditSpotForm overview={detail} />}
    </QueryState>
  );
}
