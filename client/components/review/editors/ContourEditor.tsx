import { isEqual } from "es-toolkit";
import type { ReactElement } from "react";
import { useDerivedValue } from "react-native-reanimated";

import { PhotoCaption } from "@/components/photos/PhotoCaption";
import { BusyCaption } from "@/components/review/BusyCaption";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { ChipButton } from "@/components/ui/ChipButton";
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
  const { viewport, correction, measurement, contour, stroke, rejection } = editor;
  const { crop, cropSide } = viewport;
  const path = useDerivedValue(() => {
    const view = { crop: crop.get(), cropSide };
    if (stroke.get().length > 0) return buildLinePath(stroke.get(), view);
    const cross = correction?.kind === "tap" ? buildCrossPath(correction.seedPoint, view) : "";
    return (contour.length > 0 ? `${buildLinePath(contour, view)}Z` : EMPTY_PATH) + cross;
  });

  return (
    <EditorLayout
      title={CONTOUR_EDITOR_TEXT.title}
      hasUnsavedWork={correction !== null && !isEqual(correction, edits.correction)}
      isDoneDisabled={correction?.kind === "tap" && contour.length === 0}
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
        {measurement && (
          <PhotoCaption text={getStatusText(measurement, !isEqual(correction, edits.correction))} />
        )}
        {!measurement && editor.error === null && <BusyCaption text={REVIEW_TEXT.measuring} />}
      </EditorFrame>
      <ErrorNotice error={editor.error} onRetry={editor.retryMeasurement} />
      <EditorInstruction
        text={CONTOUR_EDITOR_TEXT[rejection ?? "instruction"]}
        isWarning={rejection !== null}
      />
      <AdjustmentControls onMove={editor.moveCorrection}>
        <ResizeButtons
          labels={CONTOUR_EDITOR_TEXT}
          factor={RESIZE_FACTOR}
          isDisabled={contour.length === 0}
          onResize={editor.resizeContour}
        />
      </AdjustmentControls>
      <ButtonRow>
        <ChipButton
          icon="shuffle"
          label={CONTOUR_EDITOR_TEXT.nextCandidate}
          onPress={editor.selectNextCandidate}
        />
        {correction !== null && (
          <ChipButton
            icon="refresh-ccw"
            label={CONTOUR_EDITOR_TEXT.backToAutomatic}
            onPress={editor.clearCorrection}
          />
        )}
      </ButtonRow>
    </EditorLayout>
  );
}

function getStatusText(
  { contour, isTraced, seedPoint, contourConfidence }: Measurement,
  isChanged: boolean,
): string {
  if (contour.length === 0) return CONTOUR_EDITOR_TEXT.noSpot;
  if (isTraced) return ATTENTION_TEXT.traced;
  // A follow-up can have a seed point that the user never tapped.
  const seededText = isChanged ? CONTOUR_EDITOR_TEXT.tapped : CONTOUR_EDITOR_TEXT.seeded;
  const origin = seedPoint === null ? CONTOUR_EDITOR_TEXT.automatic : seededText;
  return CONTOUR_EDITOR_TEXT.formatStatus(origin, formatFraction(contourConfidence));
}
