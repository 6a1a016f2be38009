import { type ReactElement, useEffect, useState } from "react";

import { DuplicatePhoto } from "@/components/review/DuplicatePhoto";
import { PhotoEditor } from "@/components/review/editors/PhotoEditor";
import { ReviewSummary } from "@/components/review/ReviewSummary";
import { QueryState } from "@/components/ui/QueryState";
import { PhotoSkeleton } from "@/components/ui/Skeleton";
import { type PhotoDraft, usePhotoDraft } from "@/hooks/review/usePhotoDraft";
import { useReview } from "@/hooks/review/useReview";
import { useSpotDetail } from "@/hooks/spots/queries";
import { useLastDefined } from "@/hooks/ui/useLastDefined";
import type { RootScreenProps } from "@/types/navigation";
import type { PhotoEdits } from "@/types/photoEdits";
import type { SpotDetail } from "@/types/spotViews";

export function ReviewScreen({ route }: RootScreenProps<"Review">): ReactElement {
  const query = useSpotDetail(route.params.spotId);
  // The photo and its form stay mounted while "Wrong spot?" loads another spot.
  const detail = useLastDefined(query.data);
  const { draft: newestDraft, releaseDraft } = usePhotoDraft();
  const [draft] = useState(newestDraft);

  useEffect(() => {
    if (draft !== null) return () => releaseDraft(draft);
  }, [draft, releaseDraft]);

  if (detail !== undefined && draft !== null) return <DraftReview draft={draft} detail={detail} />;
  return (
    <QueryState query={query} skeleton={<PhotoSkeleton />}>
      {() => null}
    </QueryState>
  );
}

interface DraftReviewProps {
  draft: PhotoDraft;
  detail: SpotDetail;
}

function DraftReview({ draft, detail }: DraftReviewProps): ReactElement {
  const review = useReview(draft, detail);
  const { editorKind, setEditorKind } = review;

  function applyChanges(changes: Partial<PhotoEdits>): void {
    review.changeEdits(changes);
    setEditorKind(null);
  }

  if (review.isDuplicate) return <DuplicatePhoto onChooseAnother={review.retakePhoto} />;
  if (editorKind === null) return <ReviewSummary review={review} draft={draft} />;
  return (
    <PhotoEditor
      kind={editorKind}
      target={review.target}
      edits={review.edits}
      initialCrop={review.initialCrop}
      baseline={review.baseline}
      onApply={applyChanges}
      onCancel={() => setEditorKind(null)}
    />
  );
}
