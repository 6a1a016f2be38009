import type { ReactElement } from "react";

import { useReview } from "@/hooks/review/useReview";
import type { PhotoDraft } from "@/hooks/usePhotoDraft";
import type { SpotDetail } from "@/types/spotViews";

import { ReviewSummary } from "./ReviewSummary";

interface ReviewContentProps {
  draft: PhotoDraft;
  detail: SpotDetail;
}

export function ReviewContent({ draft, detail }: ReviewContentProps): ReactElement {
  const review = useReview(draft, detail);

  return <ReviewSummary review={review} isDateRequested={draft.takenAt === null} />;
}
