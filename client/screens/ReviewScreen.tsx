import { type ReactElement, useEffect, useState } from "react";

import { ContourEditor } from "@/components/review/editors/ContourEditor";
import { CropEditor } from "@/components/review/editors/CropEditor";
import { ScaleEditor } from "@/components/review/editors/ScaleEditor";
import { ReviewSummary } from "@/components/review/ReviewSummary";
import { QueryState } from "@/components/ui/QueryState";
import { PhotoSkeleton } from "@/components/ui/Skeleton";
import { type PhotoDraft, usePhotoDraft } from "@/hooks/review/usePhotoDraft";
import { useReview } from "@/hooks/review/useReview";
import { useSpotDetail } from "@/hooks/spots/queries";
import type { RootScreenProps } from "@/types/navigation";
import type { PhotoEdits } from "@/types/photoEdits";
import type { SpotDetail } from "@/types/spotViews";

export function ReviewScreen({ route }: RootScreenProps<"Review">): ReactElement {
  const query = useSpotDetail(route.params.spotId);
  const { draft: newestDraft, releaseDraft } = usePhotoDraft();
  const [draft] = useState(newestDraft);

  useEffect(() => {
    if (draft !== null) return () => releaseDraft(draft);
  }, [draft, releaseDraft]);

  return (
    <QueryState query={query} skeleton={<PhotoSkeleton />}>
      {(detail) => draft && <DraftReview draft={draft} detail={detail} />}
    </QueryState>
  );
}

interface DraftReviewProps {
  draft: PhotoDraft;
  detail: SpotDetail;
}

function DraftReview({ draft, detail }: DraftReviewProps): ReactElement {
  const review = useReview(draft, detail);

  function closeEditor(): void {
    review.setEditorKind(null);
  }

  function applyChanges(changes: Partial<PhotoEdits>): void {
    review.changeEdits(changes);
    closeEditor();
  }

  const { target, edits, initialCrop, baseline } = review;
  const editorProps = { target, edits, onApply: applyChanges, onCancel: closeEditor };

  switch (review.editorKind) {
    case "crop":
      return <CropEditor {...editorProps} initialCrop={initialCrop} baseline={baseline} />;
    case "contour":
      return <ContourEditor {...editorProps} />;
    case "scale":
      return <ScaleEditor {...editorProps} />;
    case null:
      return <ReviewSummary review={review} isDateRequested={draft.takenAt === null} />;
  }
}
