import type { ReactElement } from "react";
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { MAX_FONT_SCALE, TYPOGRAPHY, type ColorToken, type TextVariant } from "@/constants/theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface IconLabelProps {
  icon: IconName;
  text: string;
  variant?: TextVariant;
  color?: ColorToken;
  role?: "alert";
  style?: StyleProp<ViewStyle>;
}

/** Static text with an icon beside its first line. */
export function IconLabel({
  icon,
  text,
  variant = "caption",
  color = "textMuted",
  role,
  style,
}: IconLabelProps): ReactElement {
  const { fontSize, lineHeight } = TYPOGRAPHY[variant];
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  return (
    <View style={[styles.row, { gap: fontSize / 2 }, style]}>
      <View style={[styles.icon, { height: lineHeight * fontScale }]}>
        <Icon name={icon} size={fontSize * fontScale} color={color} />
      </View>
      <AppText role={role} variant={variant} color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: "100%", flexDirection: "row" },
  icon: { justifyContent: "center" },
  text: { flexShrink: 1 },
});
