import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";

import { Checkbox } from "@/components/ui/Checkbox";
import { Notice } from "@/components/ui/Notice";
import { PHOTO_DETAIL_TEXT } from "@/constants/text/photoDetail";
import { BASELINE_OFFER_TEXT } from "@/constants/text/review";
import type { ReviewFormValues } from "@/hooks/review/useReviewForm";
import { type BaselineOffer, isUsableAsBaseline } from "@/lib/rules/photos/baseline";
import type { TimelinePhoto } from "@/types/spotViews";

interface BaselineOfferNoticeProps {
  offer: BaselineOffer;
  photo: TimelinePhoto;
  control: Control<ReviewFormValues>;
}

export function BaselineOfferNotice({
  offer,
  photo,
  control,
}: BaselineOfferNoticeProps): ReactElement {
  const { field } = useController({ control, name: "isBaselineOfferAccepted" });

  return (
    <Notice icon="flag" {...BASELINE_OFFER_TEXT[offer.cause]}>
      <Checkbox
        label={BASELINE_OFFER_TEXT.accept}
        subtitle={isUsableAsBaseline(photo) ? undefined : PHOTO_DETAIL_TEXT.unclearBaselineWarning}
        isChecked={field.value ?? offer.isAcceptedByDefault}
        onChange={field.onChange}
      />
    </Notice>
  );
}
