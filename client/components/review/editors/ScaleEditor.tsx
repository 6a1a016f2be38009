import { type ReactElement, useState } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SCALE_TEXT } from "@/constants/text/reviewEditors";
import { useViewport } from "@/hooks/review/useViewport";
import { useHeaderButton } from "@/hooks/ui/useHeader";
import { getShotExtent, getViewportLimits } from "@/lib/rules/review/crop";
import type { ScaleMark } from "@/types/photoEdits";

import { CoinEditor } from "./CoinEditor";
import type { EditorProps } from "./EditorLayout";
import { RulerEditor } from "./RulerEditor";

const METHOD_OPTIONS = [
  { value: "coin", label: SCALE_TEXT.coin },
  { value: "ruler", label: SCALE_TEXT.ruler },
] as const;

/** Shows the uncropped shot, because the coin or the ruler usually lies outside the crop. */
export function ScaleEditor({
  target: { shot },
  edits: { crop, scaleMark },
  onApply,
  onCancel,
}: EditorProps): ReactElement {
  const [method, setMethod] = useState<ScaleMark["kind"]>(scaleMark?.kind ?? "coin");
  const limits = getViewportLimits([0, 0], getShotExtent(shot));
  const viewport = useViewport({ ...crop, center: [0, 0], fraction: limits.maxFraction }, limits);
  useHeaderButton(
    scaleMark !== null && (
      <IconButton
        icon="trash-2"
        color="destructive"
        label={SCALE_TEXT.remove}
        onPress={() => onApply({ scaleMark: null })}
      />
    ),
  );

  const methodProps = {
    shot,
    viewport,
    methodControl: (
      <SegmentedControl
        label={SCALE_TEXT.methodLabel}
        options={METHOD_OPTIONS}
        value={method}
        onChange={setMethod}
      />
    ),
    onDone: (mark: ScaleMark) => onApply({ scaleMark: mark }),
    onCancel,
  };

  return method === "coin" ? (
    <CoinEditor {...methodProps} initialMark={scaleMark?.kind === "coin" ? scaleMark : null} />
  ) : (
    <RulerEditor {...methodProps} initialMark={scaleMark?.kind === "ruler" ? scaleMark : null} />
  );
}
