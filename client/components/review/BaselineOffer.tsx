import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";

import { Checkbox } from "@/components/Checkbox";
import { Notice } from "@/components/Notice";
import { PHOTO_DETAIL_TEXT } from "@/constants/text/photoDetail";
import { BASELINE_OFFER_TEXT } from "@/constants/text/review";
import type { ReviewFormValues } from "@/hooks/review/useReviewForm";
import { isUsableAsBaseline } from "@/lib/rules/baselineCandidate";
import type { BaselineOfferCause } from "@/lib/rules/baselineOffer";
import type { TimelinePhoto } from "@/types/spotViews";

interface BaselineOfferProps {
  cause: BaselineOfferCause;
  photo: TimelinePhoto;
  control: Control<ReviewFormValues>;
}

export function BaselineOffer({ cause, photo, control }: BaselineOfferProps): ReactElement {
  const { field } = useController({ control, name: "isBaselineOfferAccepted" });

  return (
    <Notice icon="flag" {...BASELINE_OFFER_TEXT[cause]}>
      <Checkbox
        label={BASELINE_OFFER_TEXT.accept}
        subtitle={isUsableAsBaseline(photo) ? undefined : PHOTO_DETAIL_TEXT.unclearBaselineWarning}
        isChecked={field.value}
        onChange={field.onChange}
      />
    </Notice>
  );
}
