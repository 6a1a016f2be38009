import { isEqual } from "es-toolkit";
import { useState } from "react";

import type { MeasuredDraft } from "@/lib/operations/review/measureDraft";
import { clampCrop, createCenteredCrop, getCropLimits } from "@/lib/rules/review/crop";
import type { Crop, PhotoEdits } from "@/types/photoEdits";

import { type DraftTarget, useMeasuredDraft, useProposedDraft } from "./queries";
import type { PhotoDraft } from "./usePhotoDraft";

export interface PhotoEditing {
  edits: PhotoEdits;
  /** The crop before the user changed it. */
  initialCrop: Crop;
  /** False until the crop is proposed. */
  isCropKnown: boolean;
  hasChanges: boolean;
  changeEdits: (changes: Partial<PhotoEdits>) => void;
  sourceHash: string | null;
  /** For the current `edits`. Null while it is being measured, and after an error. */
  measuredDraft: MeasuredDraft | null;
  measurementError: Error | null;
  retryMeasurement: () => void;
}

export function usePhotoEdits(target: DraftTarget, draft: PhotoDraft): PhotoEditing {
  const [changes, setChanges] = useState<Partial<PhotoEdits>>({});
  const { source, takenAt, captureSettings } = draft;
  const cropFraction = source === "camera" ? captureSettings.cropFraction : 1;
  const proposal = useProposedDraft(target, { source, takenAt, cropFraction });
  const proposedDraft = proposal.data?.draft;
  const initialEdits = proposedDraft?.edits ?? {
    crop: clampCrop(createCenteredCrop(cropFraction), getCropLimits(draft.image)),
    correction: null,
    scaleMark: null,
  };
  const edits = { ...initialEdits, ...changes };

  const isEdited = proposedDraft !== undefined && !isEqual(edits, initialEdits);
  const measurement = useMeasuredDraft(target, isEdited ? edits : null);
  const currentQuery = isEdited ? measurement : proposal;

  return {
    edits,
    initialCrop: initialEdits.crop,
    isCropKnown: proposedDraft !== undefined,
    hasChanges: isEdited,
    changeEdits: (newChanges) => setChanges((current) => ({ ...current, ...newChanges })),
    sourceHash: proposal.data?.sourceHash ?? null,
    measuredDraft: (isEdited ? measurement.data : proposedDraft) ?? null,
    measurementError: currentQuery.error,
    retryMeasurement: () => void currentQuery.refetch(),
  };
}
