import type { ReactElement } from "react";

import { useReview } from "@/hooks/review/useReview";
import type { PhotoDraft } from "@/hooks/usePhotoDraft";
import type { PhotoEdits } from "@/types/photoEdits";
import type { SpotDetail } from "@/types/spotViews";

import { CropEditor } from "./editors/CropEditor";
import { ContourEditor } from "./editors/OutlineEditor";
import { ScaleEditor } from "./editors/ScaleEditor";
import { ReviewSummary } from "./ReviewSummary";

interface ReviewContentProps {
  draft: PhotoDraft;
  detail: SpotDetail;
}

export function ReviewContent({ draft, detail }: ReviewContentProps): ReactElement {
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
