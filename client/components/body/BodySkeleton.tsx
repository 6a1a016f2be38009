import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ListSkeleton } from "@/components/ui/Skeleton";
import { OPACITY } from "@/constants/theme";
import type { FrameSize } from "@/types/geometry";

import { BodyFigure } from "./BodyFigure";

export function BodySkeleton({ mapFrame }: { mapFrame: FrameSize }): ReactElement {
  return (
    <>
      <View style={[mapFrame, styles.figure]}>
        <BodyFigure view="front" frame={mapFrame} />
      </View>
      <ListSkeleton rowCount={1} />
    </>
  );
}

const styles = StyleSheet.create({
  figure: { opacity: OPACITY.disabled },
});
