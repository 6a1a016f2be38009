import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { type DerivedValue, useAnimatedStyle } from "react-native-reanimated";

import { getShotExtent } from "@/lib/rules/review/crop";
import type { Crop } from "@/types/photoEdits";
import type { LoadedImage } from "@/types/services";

interface ShotImageProps {
  shot: LoadedImage;
  crop: DerivedValue<Crop>;
  /** The displayed side of `crop`, in points. */
  cropSide: number;
  /** The accessibility label. */
  label: string;
}

/** Fills its parent, and places the uncropped shot so that `crop` is at the center. */
export function ShotImage({ shot, crop, cropSide, label }: ShotImageProps): ReactElement {
  const [width, height] = getShotExtent(shot);
  const cropStyle = useAnimatedStyle(() => {
    const { center, fraction, rotationDegrees } = crop.get();
    return {
      transform: [
        { rotate: `${rotationDegrees}deg` },
        { scale: 1 / fraction },
        { translateX: -center[0] * cropSide },
        { translateY: -center[1] * cropSide },
      ],
    };
  });

  return (
    <View accessible role="img" aria-label={label} style={styles.container}>
      <Animated.View style={[{ width: width * cropSide, height: height * cropSide }, cropStyle]}>
        <Image
          source={shot.source}
          cachePolicy="none"
          allowDownscaling={false}
          accessibilityLabel=""
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
});
