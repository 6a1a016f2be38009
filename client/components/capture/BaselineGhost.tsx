import { Canvas, Image, Skia } from "@shopify/react-native-skia";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CAPTURE_TEXT } from "@/constants/text/capture";
import { OPACITY } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import type { PixelRect } from "@/types/geometry";

interface BaselineGhostProps {
  filePath: string;
  cropWindow: PixelRect;
  /** The system mirrors the front camera's preview, but stored photos are never mirrored. */
  isMirrored: boolean;
}

export function BaselineGhost({
  filePath,
  cropWindow,
  isMirrored,
}: BaselineGhostProps): ReactElement | null {
  const { fileStore } = useServices();
  const { data: image } = useQuery({
    queryKey: ["ghostImage", filePath],
    queryFn: async () =>
      Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(await fileStore.readFile(filePath))),
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });
  if (!image) return null;
  const { x, y, width, height } = cropWindow;

  return (
    <View
      accessible
      role="img"
      aria-label={CAPTURE_TEXT.ghostImage}
      style={[styles.ghost, { left: x, top: y }, isMirrored && styles.mirrored]}
    >
      <Canvas style={{ width, height }}>
        <Image image={image} fit="cover" width={width} height={height} opacity={OPACITY.ghost} />
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  ghost: { position: "absolute", pointerEvents: "none" },
  mirrored: { transform: [{ scaleX: -1 }] },
});
