import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Illustration } from "@/components/ui/illustrations/Illustration";
import type { IllustrationName } from "@/components/ui/illustrations/illustrationShapes";
import { SIZES, SPACING } from "@/constants/theme";

import { AppText } from "./AppText";

const MIN_REGULAR_WINDOW_HEIGHT = 650;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const { height } = useWindowDimensions();
  const size = height < MIN_REGULAR_WINDOW_HEIGHT ? SIZES.illustrationSmall : SIZES.illustration;

  return (
    <View style={styles.container}>
      <Illustration name={illustration} size={size} />
      <View style={styles.column}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText variant="small" color="textMuted" align="center">
          {message}
        </AppText>
      </View>
      {children && <View style={styles.column}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  column: { width: "100%", maxWidth: SIZES.maxDialogWidth, gap: SPACING.sm },
});
