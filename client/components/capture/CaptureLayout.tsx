import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { CAPTURE_TEXT } from "@/constants/text/capture";
import { MAX_COMPACT_FONT_SCALE, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";

const MAX_SINGLE_LINE_LENGTH = 20;

interface CaptureLayoutProps {
  title?: string;
  headerButton?: ReactNode;
  /** False makes the children fit the screen, as the camera must. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function CaptureLayout({
  title = "",
  headerButton,
  isScrollable = true,
  children,
}: CaptureLayoutProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const padding = { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, SPACING.sm) };

  return (
    <View style={[styles.screen, padding, { backgroundColor: colors.cameraBackground }]}>
      <View style={styles.header}>
        <IconButton
          icon="x"
          label={CAPTURE_TEXT.closeCamera}
          color="cameraText"
          onPress={() => navigation.goBack()}
        />
        {title !== "" && (
          <AppText
            role="heading"
            variant={title.length > MAX_SINGLE_LINE_LENGTH ? "smallStrong" : "subheading"}
            color="cameraText"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
        )}
        <View style={styles.headerButton}>{headerButton}</View>
      </View>
      {isScrollable ? (
        <ScrollView tabIndex={0} contentContainerStyle={styles.scrollContent}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
  headerButton: { width: SIZES.touchTarget },
  scrollContent: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACING.xl,
    paddingHorizontal: SPACING.gutter,
  },
  fixedContent: {
    flex: 1,
    justifyContent: "space-evenly",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
  },
});
