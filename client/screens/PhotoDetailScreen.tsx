import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { PhotoDetailContent } from "@/components/photoDetail/PhotoDetailContent";
import { QueryState } from "@/components/QueryState";
import { PhotoSkeleton } from "@/components/Skeleton";
import { ERROR_TEXT } from "@/constants/text/errors";
import { useSpotDetail } from "@/hooks/queries/spots";
import { useLastDefined } from "@/hooks/useLastDefined";
import type { RootScreenProps } from "@/types/navigation";

export function PhotoDetailScreen({ route }: RootScreenProps<"PhotoDetail">): ReactElement {
  const { spotId, photoId } = route.params;
  const spotDetail = useSpotDetail(spotId);
  // A deleted photo leaves the query before this screen closes.
  const photo = useLastDefined(spotDetail.data?.photos.find(({ id }) => id === photoId));

  return (
    <QueryState query={spotDetail} skeleton={<PhotoSkeleton />}>
      {(detail) =>
        photo ? (
          <PhotoDetailContent detail={detail} photo={photo} />
        ) : (
          <EmptyState illustration="error" {...ERROR_TEXT.recordMissing} />
        )
      }
    </QueryState>
  );
}
