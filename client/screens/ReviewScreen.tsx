import { useEffect, useState, type ReactElement } from "react";

import { QueryState } from "@/components/QueryState";
import { ReviewContent } from "@/components/review/ReviewContent";
import { PhotoSkeleton } from "@/components/Skeleton";
import { useSpotDetail } from "@/hooks/queries/spots";
import { usePhotoDraft } from "@/hooks/usePhotoDraft";
import type { RootScreenProps } from "@/types/navigation";

export function ReviewScreen({ route }: RootScreenProps<"Review">): ReactElement {
  const query = useSpotDetail(route.params.spotId);
  const { draft: newestDraft, releaseDraft } = usePhotoDraft();
  const [draft] = useState(newestDraft);

  useEffect(() => {
    if (draft !== null) return () => releaseDraft(draft);
  }, [draft, releaseDraft]);

  return (
    <QueryState query={query} skeleton={<PhotoSkeleton />}>
      {(detail) => draft && <ReviewContent draft={draft} detail={detail} />}
    </QueryState>
  );
}
