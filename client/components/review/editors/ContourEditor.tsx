import type { ReactElement } from "react";
import { useDerivedValue } from "react-native-reanimated";

import { PhotoCaption } from "@/components/photos/PhotoCaption";
import { BusyCaption } from "@/components/review/BusyCaption";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { ATTENTION_TEXT } from "@/constants/text/attention";
import { formatFraction } from "@/constants/text/formats";
import { REVIEW_TEXT } from "@/constants/text/review";
import { CONTOUR_EDITOR_TEXT } from "@/constants/text/reviewEditors";
import { useContourEditor } from "@/hooks/review/useContourEditor";
import type { Measurement } from "@/types/analysis";

import { AdjustmentControls, ResizeButtons } from "./AdjustmentControls";
import { EditorFrame } from "./EditorFrame";
import { EditorInstruction } from "./EditorInstruction";
import { EditorLayout, type EditorProps } from "./EditorLayout";
import { MarkOverlay } from "./MarkOverlay";
import { buildCrossPath, buildLinePath, EMPTY_PATH } from "./markPaths";

const RESIZE_FACTOR = 1.02;

export function ContourEditor({ target, edits, onApply, onCancel }: EditorProps): ReactElement {
  const editor = useContourEditor(target, edits);
  const { viewport, correction, measurement, contour, stroke } = editor;
  const { crop, cropSide } = viewport;
  const path = useDerivedValue(() => {
    const view = { crop: crop.get(), cropSide };
    if (stroke.get().length > 0) return buildLinePath(stroke.get(), view);
    const cross = correction?.kind === "tap" ? buildCrossPath(correction.seedPoint, view) : "";
    return (contour.length > 0 ? `${buildLinePath(contour, view)}Z` : EMPTY_PATH) + cross;
  });
  const hasCorrectionFailed = correction !== null && measurement?.contour.length === 0;
  const failureText =
    correction?.kind === "tap" ? CONTOUR_EDITOR_TEXT.noSpotAtTap : CONTOUR_EDITOR_TEXT.emptyTrace;

  return (
    <EditorLayout
      title={CONTOUR_EDITOR_TEXT.title}
      isDoneDisabled={hasCorrectionFailed}
      onDone={() => onApply({ correction })}
      onCancel={onCancel}
    >
      <EditorFrame
        shot={target.shot}
        label={REVIEW_TEXT.photoLabel}
        viewport={viewport}
        gesture={editor.gesture}
      >
        <MarkOverlay
          path={path}
          side={cropSide}
          label={contour.length > 0 ? REVIEW_TEXT.contourLabel : null}
        />
        {measurement && <PhotoCaption text={getStatusText(measurement)} />}
        {!measurement && editor.error === null && <BusyCaption text={REVIEW_TEXT.measuring} />}
      </EditorFrame>
      <ErrorNotice error={editor.error} onRetry={editor.retryMeasurement} />
      <EditorInstruction
        text={hasCorrectionFailed ? failureText : CONTOUR_EDITOR_TEXT.instruction}
        isWarning={hasCorrectionFailed}
      />
      <AdjustmentControls onMove={editor.moveCorrection}>
        <ResizeButtons
          labels={CONTOUR_EDITOR_TEXT}
          factor={RESIZE_FACTOR}
          isDisabled={contour.length === 0}
          onResize={editor.resizeContour}
        />
      </AdjustmentControls>
      {correction !== null && (
        <Button
          variant="text"
          icon="refresh-ccw"
          label={CONTOUR_EDITOR_TEXT.backToAutomatic}
          onPress={editor.clearCorrection}
        />
      )}
    </EditorLayout>
  );
}

function getStatusText({ contour, isTraced, seedPoint, contourConfidence }: Measurement): string {
  if (contour.length === 0) return CONTOUR_EDITOR_TEXT.noSpot;
  if (isTraced) return ATTENTION_TEXT.traced;
  const origin = seedPoint === null ? CONTOUR_EDITOR_TEXT.automatic : CONTOUR_EDITOR_TEXT.tapped;
  return CONTOUR_EDITOR_TEXT.formatStatus(origin, formatFraction(contourConfidence));
}
