import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PhotoCaption } from "@/components/photos/PhotoCaption";
import { ScaleBar } from "@/components/photos/ScaleBar";
import { ZoomView } from "@/components/zoom/ZoomView";
import { COMPARE_TEXT, getComparedPhotoName } from "@/constants/text/compare";
import { formatDate } from "@/constants/text/formats";
import { SPACING } from "@/constants/theme";
import { useZoom } from "@/hooks/zoom/useZoom";
import { framePair } from "@/lib/rules/compare/pairFraming";
import type { Alignment } from "@/types/analysis";
import { type ComparedPair, PAIR_SIDES } from "@/types/compare";

import { ComparedPhoto } from "./ComparedPhoto";
import { getFramedWidthMm } from "./pairGeometry";
import { type PairPicker, PhotoPickerPill } from "./PhotoPickerButtons";

const PANE_ASPECT_RATIO = 1.45;

export interface PairViewProps {
  pair: ComparedPair;
  /** Null neither turns nor resizes a photo to match the other. */
  alignment: Alignment | null;
  picker: PairPicker;
}

/** One photo above the other, so that each has the screen's full width. They zoom together. */
export function SideBySideView({ pair, alignment, picker }: PairViewProps): ReactElement {
  const zoom = useZoom();
  const framing = framePair(pair, alignment, PANE_ASPECT_RATIO);

  return (
    <View style={styles.panes}>
      {PAIR_SIDES.map((side) => {
        const photo = pair[side];
        const frameWidthMm = getFramedWidthMm(photo, framing[side]);
        return (
          <ZoomView
            key={side}
            zoom={zoom}
            label={COMPARE_TEXT.formatPhotoLabel(
              getComparedPhotoName(photo, pair),
              formatDate(photo.takenOn),
            )}
            style={styles.pane}
            overlay={
              <>
                {frameWidthMm !== null && <ScaleBar frameWidthMm={frameWidthMm} zoom={zoom} />}
                {alignment === null && (
                  <PhotoCaption text={COMPARE_TEXT.notToScale} corner="topLeft" />
                )}
                <PhotoPickerPill pair={pair} side={side} picker={picker} />
              </>
            }
          >
            <ComparedPhoto photo={photo} matrix={framing[side]} />
          </ZoomView>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { gap: SPACING.xs },
  pane: { aspectRatio: PANE_ASPECT_RATIO },
});
