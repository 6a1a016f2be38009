import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ListSkeleton, Skeleton } from "@/components/ui/Skeleton";
import { OPACITY, RADII, SIZES } from "@/constants/theme";
import type { FrameSize } from "@/types/geometry";

import { BodyFigure } from "./BodyFigure";

export function BodySkeleton({ mapFrame }: { mapFrame: FrameSize }): ReactElement {
  return (
    <>
      <Skeleton style={styles.control} />
      <View style={[mapFrame, styles.figure]}>
        <BodyFigure view="front" frame={mapFrame} />
      </View>
      <ListSkeleton rowCount={1} />
    </>
  );
}

const styles = StyleSheet.create({
  control: { height: SIZES.touchTarget, borderRadius: RADII.input },
  figure: { opacity: OPACITY.disabled },
});
