import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorToken, RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { SpringPressable } from "./SpringPressable";

type NoticeTone = "info" | "warning" | "error";

const TONE_STYLES: Record<NoticeTone, { icon: IconName; color: ColorToken; fill?: ColorToken }> = {
  info: { icon: "info", color: "accent" },
  warning: { icon: "alert-triangle", color: "moderate", fill: "moderateFill" },
  error: { icon: "alert-circle", color: "destructive", fill: "destructiveFill" },
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: NoticeTone;
  icon?: IconName;
  actions?: { label: string; onPress: () => void }[];
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = "info",
  icon,
  actions = [],
  children,
}: NoticeProps): ReactElement {
  const { colors, controlFill } = useTheme();
  const { icon: toneIcon, color, fill } = TONE_STYLES[tone];
  const textColor = tone === "info" ? "textPrimary" : color;

  return (
    <View style={[styles.notice, { backgroundColor: fill ? colors[fill] : controlFill }]}>
      <Icon name={icon ?? toneIcon} color={color} />
      <View style={styles.body}>
        {title !== undefined && (
          <AppText variant="smallStrong" color={textColor}>
            {title}
          </AppText>
        )}
        <AppText role={tone === "error" ? "alert" : undefined} variant="small" color={textColor}>
          {message}
        </AppText>
        {children}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <SpringPressable
                key={label}
                aria-label={label}
                onPress={() => onPress()}
                style={styles.action}
              >
                <View style={[styles.actionPill, { borderColor: colors[color] }]}>
                  <AppText variant="smallStrong" color={color} align="center">
                    {label}
                  </AppText>
                </View>
              </SpringPressable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.row },
  body: { flex: 1, gap: SPACING.xxs },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.sm,
    marginTop: SPACING.xs,
    marginBottom: -SPACING.xs,
  },
  action: { minHeight: SIZES.touchTarget, maxWidth: "100%", justifyContent: "center" },
  actionPill: {
    paddingHorizontal: SPACING.md + SPACING.xxs,
    paddingVertical: SPACING.xs + SPACING.xxs,
    borderRadius: RADII.row,
    borderWidth: 1,
  },
});
