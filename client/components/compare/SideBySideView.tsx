import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PhotoCaption } from "@/components/photos/PhotoCaption";
import { ScaleBar } from "@/components/photos/ScaleBar";
import { ZoomView } from "@/components/zoom/ZoomView";
import { COMPARE_TEXT, getComparedPhotoName } from "@/constants/text/compare";
import { formatDate } from "@/constants/text/formats";
import { RADII, SPACING } from "@/constants/theme";
import { useZoom } from "@/hooks/zoom/useZoom";
import type { Alignment } from "@/types/analysis";
import type { ComparedPair } from "@/types/compare";

import { ComparedPhoto } from "./ComparedPhoto";

export interface PairViewProps {
  pair: ComparedPair;
  /** Null shows both photos as they were taken. */
  alignment: Alignment | null;
}

export function SideBySideView({ pair, alignment }: PairViewProps): ReactElement {
  const zoom = useZoom();
  const { earlier, later } = pair;
  const panes = [
    { photo: earlier, alignment, frameWidthMm: (alignment ? later : earlier).frameWidthMm },
    { photo: later, alignment: null, frameWidthMm: later.frameWidthMm },
  ];

  return (
    <View style={styles.row}>
      {panes.map((pane) => {
        const name = getComparedPhotoName(pane.photo, pair);
        return (
          <ZoomView
            key={pane.photo.id}
            zoom={zoom}
            label={COMPARE_TEXT.formatPhotoLabel(name, formatDate(pane.photo.takenOn))}
            style={styles.pane}
            overlay={
              <>
                {pane.frameWidthMm !== null && (
                  <ScaleBar frameWidthMm={pane.frameWidthMm} zoom={zoom} />
                )}
                <PhotoCaption text={name} />
              </>
            }
          >
            <ComparedPhoto photo={pane.photo} alignment={pane.alignment} />
          </ZoomView>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  pane: { flex: 1, borderRadius: RADII.row },
});
