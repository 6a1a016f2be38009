import { useState } from "react";

import type { MeasuredDraft } from "@/lib/operations/review/measureDraft";
import {
  clampCrop,
  createCenteredCrop,
  getCropLimits,
  getFollowUpCropFraction,
} from "@/lib/rules/review/crop";
import type { Photo } from "@/types/photo";
import type { Crop, PhotoEdits } from "@/types/photoEdits";

import { type DraftTarget, useMeasuredDraft, useProposedCrop } from "./queries";
import type { PhotoDraft } from "./usePhotoDraft";

export interface PhotoEditing {
  edits: PhotoEdits;
  /** The crop before the user changed it. */
  initialCrop: Crop;
  /** False while a first photo waits for its proposed crop. */
  isCropKnown: boolean;
  hasChanges: boolean;
  changeEdits: (changes: Partial<PhotoEdits>) => void;
  /** For the current `edits`. Null while it is being measured, and after an error. */
  measuredDraft: MeasuredDraft | null;
  measurementError: Error | null;
  retryMeasurement: () => void;
}

export function usePhotoEdits(
  target: DraftTarget,
  draft: PhotoDraft,
  baseline: Photo | null,
): PhotoEditing {
  const [changes, setChanges] = useState<Partial<PhotoEdits>>({});
  const proposal = useProposedCrop(target, baseline === null);
  const initialCrop = proposal.data ?? getCenteredCrop(draft, baseline);
  const edits = { crop: initialCrop, correction: null, scaleMark: null, ...changes };

  const isProposalAwaited = baseline === null && !proposal.isSuccess;
  const measurement = useMeasuredDraft(target, isProposalAwaited ? null : edits);
  const currentQuery = isProposalAwaited ? proposal : measurement;

  return {
    edits,
    initialCrop,
    isCropKnown: !isProposalAwaited,
    hasChanges: Object.keys(changes).length > 0,
    changeEdits: (newChanges) => setChanges((current) => ({ ...current, ...newChanges })),
    measuredDraft: measurement.data ?? null,
    measurementError: currentQuery.error,
    retryMeasurement: () => void currentQuery.refetch(),
  };
}

function getCenteredCrop(
  { image, source, captureSettings }: PhotoDraft,
  baseline: Photo | null,
): Crop {
  const { cropFraction } = captureSettings;
  const fraction =
    baseline === null ? 1 : getFollowUpCropFraction({ source, cropFraction }, baseline.source);
  return clampCrop(createCenteredCrop(fraction), getCropLimits(image));
}
