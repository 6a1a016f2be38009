import { uniqBy } from "es-toolkit";
import type { ReactElement } from "react";

import { Notice } from "@/components/ui/Notice";
import { SCALE_CONFLICT_TEXT } from "@/constants/text/photoDetail";
import { REVISION_TEXT } from "@/constants/text/spotRevision";
import { useRevisionConfirmation } from "@/hooks/photos/useRevisionConfirmation";
import { useRevisionMutation } from "@/hooks/photos/useRevisionMutation";
import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { useToast } from "@/hooks/ui/useToast";
import { getLongestDiameter } from "@/lib/geometry/polygon";
import { chooseScale } from "@/lib/operations/photos/chooseScale";
import { listConflictingScales } from "@/lib/rules/photos/physicalScale";
import { hasErrorCode } from "@/types/errors";
import type { SpotDetail } from "@/types/spotViews";

/** Lets the user pick one of the spot's scales. Renders nothing unless they disagree. */
export function ScaleConflictNotice({ detail }: { detail: SpotDetail }): ReactElement | null {
  const text = SCALE_CONFLICT_TEXT;
  const { showToast, showError } = useToast();
  const mutation = useRevisionMutation(
    chooseScale,
    useRevisionConfirmation({
      title: REVISION_TEXT.saveTitle,
      confirmLabel: REVISION_TEXT.saveConfirm,
    }),
  );
  const selectScale = useExclusiveAction((photoId: string) =>
    mutation.mutateAsync(photoId).then(
      () => showToast(text.resolved),
      (error) => hasErrorCode(error, "cancelled") || showError(error),
    ),
  );

  const estimates = listConflictingScales(detail.photos);
  if (estimates.length === 0 || detail.baseline === null) return null;
  // Every choice is stated as the size of the same outline, so that only the scales differ.
  const diameter = getLongestDiameter(detail.baseline.measurement.contour);
  const choices = estimates.map(({ photo, baselineWidthMm }) => ({
    label: text.formatChoice(diameter * baselineWidthMm, photo.takenOn),
    onPress: () => selectScale(photo.id),
  }));

  return (
    <Notice
      tone="warning"
      icon="disc"
      title={text.title}
      message={text.message}
      actions={uniqBy(choices, ({ label }) => label)}
    />
  );
}
