import type { ReactElement } from "react";

import { LocationPhotoContent } from "@/components/location/LocationPhotoContent";
import { QueryState } from "@/components/QueryState";
import { PhotoSkeleton } from "@/components/Skeleton";
import { useSpotDetail } from "@/hooks/queries/spots";
import type { RootScreenProps } from "@/types/navigation";

export function LocationPhotoScreen({ route }: RootScreenProps<"LocationPhoto">): ReactElement {
  const spotDetail = useSpotDetail(route.params.spotId);

  return (
    <QueryState query={spotDetail} skeleton={<PhotoSkeleton />}>
      {(detail) => <LocationPhotoContent overview={detail} />}
    </QueryState>
  );
}
