import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { CAPTURE_TEXT } from "@/constants/text/capture";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import type { CameraSession } from "@/hooks/capture/useCameraSession";
import type { PhotoSource } from "@/hooks/capture/useImageSource";
import { useTheme } from "@/hooks/ui/useTheme";

const SHUTTER_SIZE = 76;

interface ShutterBarProps {
  session: CameraSession;
  photoSource: PhotoSource;
}

export function ShutterBar({ session, photoSource }: ShutterBarProps): ReactElement {
  const { colors } = useTheme();
  const isBusy = photoSource.pendingSource !== null;
  const isFront = session.settings.cameraFacing === "front";

  return (
    <View style={styles.bar}>
      <IconButton
        icon="image"
        label={CAPTURE_TEXT.chooseFromPhotos}
        color="cameraText"
        fill="cameraControl"
        onPress={photoSource.choosePhoto}
        style={styles.sideButton}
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
      <IconButton
        icon="refresh-cw"
        label={isFront ? CAPTURE_TEXT.useBackCamera : CAPTURE_TEXT.useFrontCamera}
        color="cameraText"
        fill="cameraControl"
        isDisabled={isBusy}
        onPress={() => session.changeSettings({ cameraFacing: isFront ? "back" : "front" })}
        style={styles.sideButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", justifyContent: "space-around" },
  sideButton: { width: SIZES.input, height: SIZES.input },
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderWidth: SPACING.xs,
    borderRadius: RADII.pill,
  },
  disc: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
});
