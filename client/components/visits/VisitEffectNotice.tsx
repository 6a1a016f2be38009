import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";

import { Notice } from "@/components/ui/Notice";
import { getAttentionLabel } from "@/constants/text/attention";
import { VISIT_TEXT } from "@/constants/text/visits";
import type { SpotDetail } from "@/types/spotViews";
import type { VisitFormValues } from "@/types/visit";

interface VisitEffectNoticeProps {
  detail: SpotDetail;
  control: Control<VisitFormValues>;
}

/** Names the warning that saving would end, and questions a removal that precedes a photo. */
export function VisitEffectNotice({ detail, control }: VisitEffectNoticeProps): ReactElement {
  const [outcome, visitedOn] = useWatch({ control, name: ["outcome", "visitedOn"] });
  const { assessment, latestPhoto } = detail;
  const isRemoval = outcome === "removed";
  const warning = isRemoval ? assessment?.warning : assessment?.earlierWarning;

  return (
    <>
      {warning && (isRemoval || warning.takenOn <= visitedOn) && (
        <Notice
          tone="warning"
          message={VISIT_TEXT.formatEndsWarning(
            getAttentionLabel(warning.attention),
            warning.takenOn,
          )}
        />
      )}
      {isRemoval && latestPhoto && latestPhoto.takenOn > visitedOn && (
        <Notice
          tone="warning"
          icon="calendar"
          message={VISIT_TEXT.formatLaterPhotos(latestPhoto.takenOn)}
        />
      )}
    </>
  );
}
