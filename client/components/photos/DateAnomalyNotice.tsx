import type { ReactElement } from "react";

import { Notice } from "@/components/ui/Notice";
import { DATE_ANOMALY_TEXT, PHOTO_DATE_TEXT } from "@/constants/text/photoDates";
import type { TimelinePhoto } from "@/types/spotViews";

interface DateAnomalyNoticeProps {
  photo: TimelinePhoto;
  onCheckDate: () => void;
}

export function DateAnomalyNotice({
  photo,
  onCheckDate,
}: DateAnomalyNoticeProps): ReactElement | null {
  if (photo.dateAnomaly === null) return null;
  const { title, formatMessage } = DATE_ANOMALY_TEXT[photo.dateAnomaly];

  return (
    <Notice
      tone="warning"
      icon="calendar"
      title={title}
      message={formatMessage(photo.takenOn)}
      actions={[{ label: PHOTO_DATE_TEXT.checkDate, onPress: onCheckDate }]}
    />
  );
}
