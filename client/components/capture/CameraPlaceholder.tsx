import type { ReactElement } from "react";
import { ActivityIndicator, ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { CAPTURE_TEXT } from "@/constants/text/capture";
import { COMMON_TEXT } from "@/constants/text/common";
import { ERROR_TEXT } from "@/constants/text/errors";
import { SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";

export function CameraStarting(): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[StyleSheet.absoluteFill, styles.content]}>
      <ActivityIndicator aria-hidden color={colors.cameraTextMuted} />
      <AppText variant="small" color="cameraTextMuted" align="center">
        {CAPTURE_TEXT.starting}
      </AppText>
    </View>
  );
}

export function CameraFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { title, message } = ERROR_TEXT.cameraFailed;

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <Icon name="camera-off" size={SIZES.iconLarge} color="cameraTextMuted" />
      <AppText role="alert" variant="bodyStrong" color="cameraText" align="center">
        {title}
      </AppText>
      <AppText variant="small" color="cameraTextMuted" align="center">
        {message}
      </AppText>
      <Button isCompact icon="refresh-cw" label={COMMON_TEXT.retry} onPress={onRetry} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    padding: SPACING.lg,
  },
});
