import type { ReactElement } from "react";

import { ButtonRow } from "@/components/ui/ButtonRow";
import { ChipButton } from "@/components/ui/ChipButton";
import { COMMON_TEXT } from "@/constants/text/common";
import { REVIEW_TEXT } from "@/constants/text/review";
import { CROP_TEXT } from "@/constants/text/reviewEditors";
import { SPACING } from "@/constants/theme";
import { useEditorGesture } from "@/hooks/review/useEditorGesture";
import { useViewport } from "@/hooks/review/useViewport";
import { getCropLimits, panCrop, rotateCrop, zoomCrop } from "@/lib/rules/review/crop";
import type { Crop } from "@/types/photoEdits";
import type { TimelinePhoto } from "@/types/spotViews";

import { AdjustmentControls, ResizeButtons } from "./AdjustmentControls";
import { BaselineReference } from "./BaselineReference";
import { CropWindow } from "./CropWindow";
import { EditorFrame } from "./EditorFrame";
import { EditorInstruction } from "./EditorInstruction";
import { EditorLayout, type EditorProps } from "./EditorLayout";

/** One button press: a distance in crop widths, and a magnification. */
const MOVE_STEP = 0.05;
const ZOOM_FACTOR = 1.2;
const ZOOM_LABELS = { smaller: COMMON_TEXT.zoomOut, larger: COMMON_TEXT.zoomIn };

export interface CropEditorProps extends EditorProps {
  /** The crop that Reset restores. */
  initialCrop: Crop;
  /** Null for a first photo, and for the baseline itself. */
  baseline: TimelinePhoto | null;
}

export function CropEditor({
  target: { shot },
  edits,
  initialCrop,
  baseline,
  onApply,
  onCancel,
}: CropEditorProps): ReactElement {
  const viewport = useViewport(edits.crop, getCropLimits(shot), SPACING.xxl);
  const gesture = useEditorGesture(viewport);
  const { crop, limits, margin } = viewport;

  return (
    <EditorLayout
      title={CROP_TEXT.title}
      onDone={() => onApply({ crop: crop.get() })}
      onCancel={onCancel}
    >
      <EditorFrame shot={shot} label={REVIEW_TEXT.photoLabel} viewport={viewport} gesture={gesture}>
        <CropWindow margin={margin} />
      </EditorFrame>
      {baseline === null ? (
        <EditorInstruction text={CROP_TEXT.instruction} />
      ) : (
        <BaselineReference baseline={baseline} />
      )}
      <ButtonRow>
        <ChipButton
          icon="rotate-cw"
          label={CROP_TEXT.rotate}
          onPress={() => crop.set(rotateCrop(crop.get()))}
        />
        <ChipButton
          icon="refresh-ccw"
          label={CROP_TEXT.reset}
          onPress={() => crop.set(initialCrop)}
        />
      </ButtonRow>
      <AdjustmentControls
        onMove={([x, y]) => crop.set(panCrop(crop.get(), [x * MOVE_STEP, y * MOVE_STEP], limits))}
      >
        <ResizeButtons
          labels={ZOOM_LABELS}
          factor={ZOOM_FACTOR}
          onResize={(factor) => crop.set(zoomCrop(crop.get(), factor, [0.5, 0.5], limits))}
        />
      </AdjustmentControls>
    </EditorLayout>
  );
}
