import { Canvas, Image, Skia } from "@shopify/react-native-skia";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { OPACITY } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import type { PixelRect } from "@/types/geometry";

interface GhostImageProps {
  filePath: string;
  label: string;
  cropWindow: PixelRect;
  /** Clockwise on the screen. */
  quarterTurnCount: number;
  /** The system mirrors the front camera's preview, but stored photos are never mirrored. */
  isMirrored: boolean;
}

export function GhostImage({
  filePath,
  label,
  cropWindow,
  quarterTurnCount,
  isMirrored,
}: GhostImageProps): ReactElement | null {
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

  // The preview is portrait, so a landscape photo was taken with the phone on its side.
  const isLandscape = image.width() > image.height();
  const degrees = (90 * (quarterTurnCount + (isLandscape ? 1 : 0))) % 360;
  const isTransposed = degrees % 180 !== 0;
  const width = isTransposed ? cropWindow.height : cropWindow.width;
  const height = isTransposed ? cropWindow.width : cropWindow.height;
  const placement = {
    left: cropWindow.x + (cropWindow.width - width) / 2,
    top: cropWindow.y + (cropWindow.height - height) / 2,
    transform: [{ rotate: `${degrees}deg` }, { scaleX: isMirrored ? -1 : 1 }],
  };

  return (
    <View accessible role="img" aria-label={label} style={[styles.ghost, placement]}>
      <Canvas style={{ width, height }}>
        <Image image={image} fit="contain" width={width} height={height} opacity={OPACITY.ghost} />
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  ghost: { position: "absolute", pointerEvents: "none" },
});
