import { type ReactElement, useState } from "react";
import { useDerivedValue } from "react-native-reanimated";

import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { COIN_REGIONS } from "@/constants/coins";
import { COIN_TEXT, SCALE_TEXT } from "@/constants/text/reviewEditors";
import { type CoinCircleState, useCoinCircle } from "@/hooks/review/useCoinCircle";
import type { CoinMark } from "@/types/photoEdits";

import { BusyCaption } from "../BusyCaption";
import { AdjustmentControls, ResizeButtons } from "./AdjustmentControls";
import { CoinFields } from "./CoinFields";
import { EditorFrame } from "./EditorFrame";
import { EditorInstruction } from "./EditorInstruction";
import { EditorLayout } from "./EditorLayout";
import { MarkOverlay } from "./MarkOverlay";
import { buildCoinPath, EMPTY_PATH } from "./markPaths";
import type { ScaleMethodProps } from "./scaleMethodProps";

const RESIZE_FACTOR = 1.02;
const COINS = COIN_REGIONS.flatMap(({ coins }) => coins);

export function CoinEditor({
  shot,
  viewport,
  initialMark,
  methodControl,
  onDone,
  onCancel,
}: ScaleMethodProps<CoinMark>): ReactElement {
  const [coinId, setCoinId] = useState(initialMark?.coinId || null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const editor = useCoinCircle(shot, viewport, initialMark?.circle ?? null);
  const { circle, liveCircle } = editor;
  const { crop, cropSide } = viewport;
  const path = useDerivedValue(() => {
    const current = liveCircle.get();
    return current === null ? EMPTY_PATH : buildCoinPath(current, { crop: crop.get(), cropSide });
  });

  function submitMark(): void {
    setIsSubmitted(true);
    const coin = COINS.find(({ id }) => id === coinId);
    if (coin === undefined || circle === null) return;
    onDone({ kind: "coin", coinId: coin.id, circle, lengthMm: coin.diameterMm });
  }

  return (
    <EditorLayout
      title={SCALE_TEXT.title}
      hasUnsavedWork={circle !== (initialMark?.circle ?? null)}
      fields={
        <CoinFields
          coinId={coinId}
          error={isSubmitted && coinId === null ? COIN_TEXT.coinRequired : undefined}
          onChange={setCoinId}
        />
      }
      isDoneDisabled={circle === null || editor.isFinding}
      onDone={submitMark}
      onCancel={onCancel}
    >
      {methodControl}
      <EditorInstruction text={getInstruction(editor)} isWarning={editor.isNotFound} />
      <EditorFrame
        shot={shot}
        label={SCALE_TEXT.photoLabel}
        viewport={viewport}
        gesture={editor.gesture}
      >
        <MarkOverlay path={path} side={cropSide} label={circle && COIN_TEXT.circleLabel} />
        {editor.isFinding && <BusyCaption text={COIN_TEXT.finding} />}
      </EditorFrame>
      <ErrorNotice error={editor.error} onRetry={editor.retryFinding} />
      {circle === null ? (
        <Button
          isCompact
          variant="text"
          label={COIN_TEXT.placeByHand}
          onPress={editor.placeCircle}
        />
      ) : (
        <AdjustmentControls onMove={editor.moveCircle}>
          <ResizeButtons labels={COIN_TEXT} factor={RESIZE_FACTOR} onResize={editor.resizeCircle} />
        </AdjustmentControls>
      )}
    </EditorLayout>
  );
}

function getInstruction({ circle, isNotFound }: CoinCircleState): string {
  if (isNotFound) return COIN_TEXT.notFound;
  return circle === null ? COIN_TEXT.tapInstruction : COIN_TEXT.adjustInstruction;
}
