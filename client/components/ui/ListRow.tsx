import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { SIZES, SPACING } from "@/constants/theme";
import { useHaptics } from "@/hooks/ui/useHaptics";
import { useTheme } from "@/hooks/ui/useTheme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { SpringPressable } from "./SpringPressable";
import { SwitchIndicator } from "./SwitchIndicator";

interface ListRowProps {
  title: string;
  icon?: IconName;
  subtitle?: string;
  value?: string;
  /** Without it the row is static text. */
  onPress?: () => void;
  /** When defined, the row is a switch that `onPress` toggles. */
  isChecked?: boolean;
  /** Defaults to true for a pressable row that has no value and is no switch. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  icon,
  subtitle,
  value,
  onPress,
  isChecked,
  hasChevron,
  isDestructive = false,
  isBusy = false,
  isDisabled,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const { playSelection } = useHaptics();
  const isSwitch = isChecked !== undefined;
  const isChevronShown = hasChevron ?? (onPress !== undefined && !isSwitch && value === undefined);

  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? "destructive" : "accent"} />}
      <View style={styles.text}>
        <AppText color={isDestructive ? "destructive" : "textPrimary"}>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText variant="small" color="textMuted" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {isBusy && <ActivityIndicator aria-hidden color={colors.accent} />}
      {isSwitch && <SwitchIndicator isOn={isChecked} />}
      {isChevronShown && !isBusy && (
        <Icon name="chevron-right" size={SIZES.iconMedium} color="textMuted" />
      )}
    </>
  );

  if (onPress === undefined) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }

  return (
    <SpringPressable
      role={isSwitch ? "switch" : "button"}
      aria-label={[title, subtitle, value].filter(Boolean).join(", ")}
      aria-checked={isChecked}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={() => {
        if (isBusy) return;
        if (isSwitch) playSelection();
        onPress();
      }}
      style={styles.row}
    >
      {content}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.input,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1, gap: SPACING.xxs },
  value: { maxWidth: "50%" },
});
