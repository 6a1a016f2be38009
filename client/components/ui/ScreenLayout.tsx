import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/theme";
import { useBottomInset } from "@/hooks/ui/useBottomInset";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import { useTheme } from "@/hooks/ui/useTheme";

interface ScreenLayoutProps {
  /** Pinned above the tab bar, the home indicator and the keyboard. */
  footer?: ReactNode;
  /** False gives the children the whole area with no padding, for a list that scrolls itself. */
  isScrollable?: boolean;
  /** False adds the status bar inset. */
  hasHeader?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ScreenLayout({
  footer,
  isScrollable = true,
  hasHeader = true,
  contentStyle,
  children,
}: ScreenLayoutProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const footerSize = useLayoutSize();
  const backgroundColor = colors.background;
  const contentPaddingBottom = SPACING.lg + (footer ? 0 : bottomInset);

  return (
    <View style={[styles.fill, { backgroundColor, paddingTop: hasHeader ? 0 : insets.top }]}>
      {isScrollable ? (
        <KeyboardAwareScrollView
          tabIndex={0}
          bottomOffset={footerSize.height + SPACING.xxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: contentPaddingBottom },
            contentStyle,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={footerSize.onLayout}
            style={[styles.footer, { backgroundColor, paddingBottom: bottomInset + SPACING.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
  },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
});
