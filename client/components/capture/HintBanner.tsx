import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { HINT_TEXT } from "@/constants/text/capture";
import {
  type ColorToken,
  MAX_COMPACT_FONT_SCALE,
  RADII,
  SIZES,
  SPACING,
  TYPOGRAPHY,
} from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";
import { getHintAdvice, isLiveHint } from "@/lib/rules/capture/captureGuidance";
import type { HintStatus } from "@/types/capture";
import type { CaptureSettings } from "@/types/photo";

export const HINT_ICONS: Record<HintStatus, IconName> = {
  tooDark: "moon",
  tooBright: "sun",
  holdStill: "activity",
  noSpot: "search",
  moveLeft: "arrow-left",
  moveRight: "arrow-right",
  moveUp: "arrow-up",
  moveDown: "arrow-down",
  moveCloser: "zoom-in",
  moveBack: "zoom-out",
  ready: "check",
  checking: "more-horizontal",
  off: "eye-off",
  failed: "pause",
  storageFull: "pause",
};

interface HintBannerProps {
  status: HintStatus;
  settings: CaptureSettings;
  /** Keeps its height while hidden, so that the preview does not move. */
  isHidden: boolean;
}

export function HintBanner({ status, settings, isHidden }: HintBannerProps): ReactElement {
  const { colors } = useTheme();
  const { color, fill } = getStatusColors(status);

  return (
    <View aria-hidden={isHidden} style={[styles.banner, isHidden && styles.hidden]}>
      <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
        <Icon name={HINT_ICONS[status]} size={SIZES.iconMedium} color={color} />
        <AppText variant="bodyStrong" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {HINT_TEXT[status].label}
        </AppText>
      </View>
      <AppText
        variant="caption"
        color="cameraTextMuted"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.advice}
      >
        {getHintAdvice(status, settings)}
      </AppText>
    </View>
  );
}

function getStatusColors(status: HintStatus): Record<"color" | "fill", ColorToken> {
  if (status === "ready") return { color: "cameraAccent", fill: "cameraAccentMuted" };
  if (isLiveHint(status)) return { color: "cameraWarning", fill: "cameraWarningFill" };
  return { color: "cameraTextMuted", fill: "transparent" };
}

const styles = StyleSheet.create({
  banner: { alignItems: "center", gap: SPACING.xxs },
  hidden: { opacity: 0 },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  advice: { height: TYPOGRAPHY.caption.lineHeight * MAX_COMPACT_FONT_SCALE },
});
