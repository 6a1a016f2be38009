import type { ReactElement } from "react";

import { CompareContent } from "@/components/compare/CompareContent";
import { EmptyState } from "@/components/EmptyState";
import { QueryState } from "@/components/QueryState";
import { PhotoSkeleton } from "@/components/Skeleton";
import { COMPARE_TEXT } from "@/constants/text/compare";
import { useSpotDetail } from "@/hooks/queries/spots";
import type { RootScreenProps } from "@/types/navigation";

export function CompareScreen({ route }: RootScreenProps<"Compare">): ReactElement {
  const spotDetail = useSpotDetail(route.params.spotId);

  return (
    <QueryState query={spotDetail} skeleton={<PhotoSkeleton />}>
      {({ photos, currentSymptoms }) =>
        photos.length >= 2 ? (
          <CompareContent photos={photos} currentSymptoms={currentSymptoms} />
        ) : (
          <EmptyState
            illustration="camera"
            title={COMPARE_TEXT.needsTwoTitle}
            message={COMPARE_TEXT.needsTwoMessage}
          />
        )
      }
    </QueryState>
  );
}
