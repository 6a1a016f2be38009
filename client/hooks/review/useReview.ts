import { noop } from "es-toolkit";
import { useState } from "react";
import { Keyboard } from "react-native";

import { REVISION_TEXT } from "@/constants/text/spotRevision";
import { useServices } from "@/contexts/ServicesContext";
import { useEntitlement } from "@/hooks/paywall/queries";
import { useSavePhoto } from "@/hooks/photos/queries";
import { useRevisionConfirmation } from "@/hooks/photos/useRevisionConfirmation";
import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { useHaptics } from "@/hooks/ui/useHaptics";
import type { NewPhoto } from "@/lib/operations/photos/savePhoto";
import { type DraftPreview, previewDraft } from "@/lib/operations/review/previewDraft";
import { type BaselineOffer, getBaselineOffer } from "@/lib/rules/photos/baseline";
import { hasErrorCode } from "@/types/errors";
import type { EditorKind } from "@/types/photoEdits";
import type { Progress } from "@/types/progress";
import type { Spot } from "@/types/spot";
import type { SpotDetail, TimelinePhoto } from "@/types/spotViews";
import type { SymptomKind } from "@/types/symptom";

import { type DraftTarget, useDraftTarget } from "./queries";
import type { PhotoDraft } from "./usePhotoDraft";
import { type PhotoEditing, usePhotoEdits } from "./usePhotoEdits";
import { type ReviewForm, useReviewForm } from "./useReviewForm";
import { useReviewNavigation } from "./useReviewNavigation";

export interface Review extends PhotoEditing {
  target: DraftTarget;
  spot: Spot;
  /** The spot already has this picture, so there is nothing to review. */
  isDuplicate: boolean;
  changeSpot: (spotId: string) => void;
  form: ReviewForm;
  /** Null while the summary shows. */
  editorKind: EditorKind | null;
  setEditorKind: (editorKind: EditorKind | null) => void;
  /** Null for a first photo. */
  baseline: TimelinePhoto | null;
  /** Null until the photo is measured. */
  preview: DraftPreview | null;
  baselineOffer: BaselineOffer | null;
  currentSymptoms: SymptomKind[];
  isSaving: boolean;
  saveProgress: Progress | null;
  saveError: Error | null;
  savePhoto: () => void;
  retakePhoto: () => void;
}

export function useReview(draft: PhotoDraft, currentDetail: SpotDetail): Review {
  // A save refetches the spot before Review closes, and the draft must not be compared with itself.
  const [detail, setDetail] = useState(currentDetail);
  if (detail.spot.id !== currentDetail.spot.id) setDetail(currentDetail);
  const [editorKind, setEditorKind] = useState<EditorKind | null>(null);
  const { clock } = useServices();
  const { isPro } = useEntitlement();
  const { playSuccess } = useHaptics();
  const target = useDraftTarget({ spotId: detail.spot.id, shot: draft.image });
  const editing = usePhotoEdits(target, draft);
  const form = useReviewForm(draft.takenAt);
  const isDuplicate = hasErrorCode(editing.measurementError, "photoDuplicate");
  const { returnToCapture, changeSpot, leaveAfterSave } = useReviewNavigation(
    editorKind === null && !isDuplicate,
  );
  const saveMutation = useSavePhoto(
    draft.image,
    useRevisionConfirmation({
      title: REVISION_TEXT.saveTitle,
      confirmLabel: REVISION_TEXT.saveConfirm,
    }),
  );

  const { measuredDraft } = editing;
  const { note, symptomKinds, isBaselineOfferAccepted } = form.values;
  // The form refuses to save a photo without a date; until then it previews as the latest.
  const takenAt = form.values.takenAt ?? clock.getNow();
  const isDateFromClock =
    draft.source === "camera" && draft.takenAt?.getTime() === takenAt.getTime();
  const baselineOffer =
    measuredDraft &&
    getBaselineOffer(detail, {
      takenAt,
      isDateFromClock,
      measurement: measuredDraft.analysis.measurement,
    });
  const newPhoto: NewPhoto | null = measuredDraft && {
    ...draft.captureSettings,
    ...measuredDraft,
    spotId: detail.spot.id,
    source: draft.source,
    sourceHash: editing.sourceHash,
    shotJpeg: null,
    takenAt,
    note,
    symptomKinds,
    isDateFromClock,
    isNewBaseline: baselineOffer === null ? false : isBaselineOfferAccepted,
  };

  async function storePhoto(): Promise<void> {
    if (newPhoto === null) return;
    Keyboard.dismiss();
    await saveMutation.mutateAsync(newPhoto);
    playSuccess();
    leaveAfterSave();
  }

  // A failure shows through `saveError`.
  const savePhoto = useExclusiveAction(() => form.submitForm(storePhoto).catch(noop));

  return {
    ...editing,
    // The error of an earlier save says nothing about the photo after an edit.
    changeEdits: (changes) => {
      saveMutation.reset();
      editing.changeEdits(changes);
    },
    target,
    spot: detail.spot,
    isDuplicate,
    changeSpot,
    form,
    editorKind,
    setEditorKind,
    baseline: detail.baseline,
    preview: newPhoto && previewDraft(detail, newPhoto, { isPro, now: clock.getNow() }),
    baselineOffer,
    currentSymptoms: detail.currentSymptoms,
    isSaving: saveMutation.isPending || saveMutation.isSuccess,
    saveProgress: saveMutation.progress,
    saveError: saveMutation.error,
    savePhoto,
    retakePhoto: () => returnToCapture(form.isDirty || editing.hasChanges),
  };
}
