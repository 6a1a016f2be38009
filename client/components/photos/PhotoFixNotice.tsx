import type { ReactElement } from "react";

import { Notice } from "@/components/ui/Notice";
import { MOVE_PHOTO_TEXT, PHOTO_DETAIL_TEXT } from "@/constants/text/photoDetail";
import { getPhotoFix } from "@/lib/rules/photos/photoFix";
import type { EditorKind } from "@/types/photoEdits";
import type { TimelinePhoto } from "@/types/spotViews";

interface PhotoFixNoticeProps {
  photo: TimelinePhoto;
  /** Null for a first photo. */
  baseline: TimelinePhoto | null;
  onOpenEditor: (kind: EditorKind) => void;
  onChangeSpot: () => void;
}

/** Offers the editor that can make the photo measurable. Renders nothing when none would help. */
export function PhotoFixNotice({
  photo,
  baseline,
  onOpenEditor,
  onChangeSpot,
}: PhotoFixNoticeProps): ReactElement | null {
  const text = PHOTO_DETAIL_TEXT;
  const fix = getPhotoFix(photo, baseline);
  if (fix === null) return null;

  if (fix === "trace") {
    return (
      <Notice
        icon="edit-3"
        title={text.traceTitle}
        message={text.traceMessage}
        actions={[{ label: text.trace, onPress: () => onOpenEditor("contour") }]}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      icon="crop"
      title={text.unalignedTitle}
      message={text.unalignedMessage}
      actions={[
        { label: text.cropToMatch, onPress: () => onOpenEditor("crop") },
        { label: MOVE_PHOTO_TEXT.wrongSpot, onPress: onChangeSpot },
      ]}
    />
  );
}
