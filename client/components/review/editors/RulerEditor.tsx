import { isEqual, round } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDerivedValue } from "react-native-reanimated";

import { Button } from "@/components/ui/Button";
import { ChipButton } from "@/components/ui/ChipButton";
import { TextField } from "@/components/ui/TextField";
import { RULER_ERROR_TEXT, RULER_TEXT, SCALE_TEXT } from "@/constants/text/reviewEditors";
import { SPACING } from "@/constants/theme";
import { useRulerPoints } from "@/hooks/review/useRulerPoints";
import { createRulerMark } from "@/lib/rules/review/scaleMarks";
import type { RulerMark } from "@/types/photoEdits";

import { AdjustmentControls } from "./AdjustmentControls";
import { EditorFrame } from "./EditorFrame";
import { EditorInstruction } from "./EditorInstruction";
import { EditorLayout } from "./EditorLayout";
import { MarkOverlay } from "./MarkOverlay";
import { buildEndpointPath, buildLinePath, EMPTY_PATH } from "./markPaths";
import type { ScaleMethodProps } from "./scaleMethodProps";

export function RulerEditor({
  shot,
  viewport,
  initialMark,
  methodControl,
  onDone,
  onCancel,
}: ScaleMethodProps<RulerMark>): ReactElement {
  const [lengthText, setLengthText] = useState(
    initialMark === null ? "" : String(round(initialMark.lengthMm, 2)),
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const editor = useRulerPoints(viewport, initialMark?.endpoints ?? []);
  const { points, livePoints, selectedIndex } = editor;
  const { crop, cropSide } = viewport;
  const path = useDerivedValue(() => {
    const view = { crop: crop.get(), cropSide };
    const endpointPaths = livePoints.get().map((point) => buildEndpointPath(point, view));
    return buildLinePath(livePoints.get(), view) + endpointPaths.join("");
  });
  const highlightPath = useDerivedValue(() => {
    const point = livePoints.get().at(selectedIndex);
    return point ? buildEndpointPath(point, { crop: crop.get(), cropSide }) : EMPTY_PATH;
  });
  const result = points.length === 2 ? createRulerMark([points[0], points[1]], lengthText) : null;
  const errorCode =
    isSubmitted && result !== null && "errorCode" in result ? result.errorCode : null;

  function submitMark(): void {
    setIsSubmitted(true);
    if (result !== null && "mark" in result) onDone(result.mark);
  }

  return (
    <EditorLayout
      title={SCALE_TEXT.title}
      hasUnsavedWork={!isEqual(points, initialMark?.endpoints ?? [])}
      fields={
        <TextField
          autoCapitalize="none"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          label={RULER_TEXT.length}
          placeholder={RULER_TEXT.lengthPlaceholder}
          error={errorCode === null ? undefined : RULER_ERROR_TEXT[errorCode]}
          value={lengthText}
          onChangeText={setLengthText}
        />
      }
      isDoneDisabled={result === null}
      onDone={submitMark}
      onCancel={onCancel}
    >
      {methodControl}
      <EditorInstruction text={RULER_TEXT.instructions[points.length]} />
      <EditorFrame
        shot={shot}
        label={SCALE_TEXT.photoLabel}
        viewport={viewport}
        gesture={editor.gesture}
      >
        <MarkOverlay
          path={path}
          highlightPath={highlightPath}
          side={cropSide}
          label={points.length > 0 ? RULER_TEXT.pointsLabel : null}
        />
      </EditorFrame>
      {result === null ? (
        <Button
          isCompact
          variant="text"
          label={RULER_TEXT.placeByHand}
          onPress={editor.placePoints}
        />
      ) : (
        <AdjustmentControls onMove={editor.moveSelectedPoint}>
          <View role="radiogroup" aria-label={RULER_TEXT.pointChoiceLabel} style={styles.choices}>
            {points.map((_point, index) => (
              <ChipButton
                key={index}
                role="radio"
                label={String(index + 1)}
                aria-label={RULER_TEXT.formatPointLabel(index + 1)}
                isSelected={index === selectedIndex}
                onPress={() => editor.setSelectedIndex(index)}
              />
            ))}
          </View>
        </AdjustmentControls>
      )}
    </EditorLayout>
  );
}

const styles = StyleSheet.create({ choices: { flexDirection: "row", gap: SPACING.xs } });
