import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { SpringPressable } from "@/components/ui/SpringPressable";
import { CAPTURE_TEXT } from "@/constants/text/capture";
import { RADII, SPACING } from "@/constants/theme";
import type { CameraSession } from "@/hooks/capture/useCameraSession";
import type { PhotoSource } from "@/hooks/capture/useImageSource";
import { useTheme } from "@/hooks/ui/useTheme";

import { ShutterBarButton } from "./ShutterBarButton";

const SHUTTER_SIZE = 76;

interface ShutterBarProps {
  session: CameraSession;
  photoSource: PhotoSource;
  /** `ShutterBarButton`s at the two ends. Pass both or neither, which keeps the shutter centered. */
  leadingButton?: ReactNode;
  trailingButton?: ReactNode;
}

export function ShutterBar({
  session,
  photoSource,
  leadingButton,
  trailingButton,
}: ShutterBarProps): ReactElement {
  const { colors } = useTheme();
  const isBusy = photoSource.pendingSource !== null;
  const isFront = session.settings.cameraFacing === "front";

  return (
    <View style={styles.bar}>
      {leadingButton}
      <ShutterBarButton
        icon="image"
        caption={CAPTURE_TEXT.captions.chooseFromPhotos}
        label={CAPTURE_TEXT.chooseFromPhotos}
        onPress={photoSource.choosePhoto}
      />
      <SpringPressable
        aria-label={CAPTURE_TEXT.takePhoto}
        aria-busy={isBusy}
        isDisabled={session.cameraStatus !== "ready"}
        onPress={() => session.pressShutter()}
        style={[styles.ring, { borderColor: colors.cameraText }]}
      >
        <View style={[styles.disc, { backgroundColor: colors.cameraText }]}>
          {isBusy && <ActivityIndicator aria-hidden color={colors.cameraBackground} />}
        </View>
      </SpringPressable>
      <ShutterBarButton
        icon="refresh-cw"
        caption={CAPTURE_TEXT.captions.switchCamera}
        label={isFront ? CAPTURE_TEXT.useBackCamera : CAPTURE_TEXT.useFrontCamera}
        isDisabled={isBusy}
        onPress={() => session.changeSettings({ cameraFacing: isFront ? "back" : "front" })}
      />
      {trailingButton}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center" },
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderWidth: SPACING.xs,
    borderRadius: RADII.pill,
  },
  disc: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
});
