import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ChipButton } from "@/components/ui/ChipButton";
import { CAPTURE_TEXT } from "@/constants/text/capture";
import { COMMON_TEXT } from "@/constants/text/common";
import { SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";

/** Of the frame's side: legible from across a room, or in a mirror. */
const FONT_SIZE_FRACTION = 0.44;
const LINE_HEIGHT_RATIO = 1.2;

interface CountdownOverlayProps {
  remainingSeconds: number;
  frameSide: number;
  onCancel: () => void;
}

export function CountdownOverlay({
  remainingSeconds,
  frameSide,
  onCancel,
}: CountdownOverlayProps): ReactElement {
  const { colors } = useTheme();
  const fontSize = frameSide * FONT_SIZE_FRACTION;

  return (
    <View style={[styles.overlay, { backgroundColor: colors.contourShadow }]}>
      <AppText
        role="timer"
        aria-label={CAPTURE_TEXT.formatCountdownLabel(remainingSeconds)}
        variant="display"
        color="onPhoto"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
      >
        {remainingSeconds}
      </AppText>
      <ChipButton
        icon="x"
        label={COMMON_TEXT.cancel}
        aria-label={CAPTURE_TEXT.cancelCountdown}
        fill="photoScrim"
        onPress={onCancel}
        style={styles.cancelButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
  cancelButton: { position: "absolute", bottom: SPACING.md },
});
