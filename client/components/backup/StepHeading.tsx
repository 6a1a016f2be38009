import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Illustration } from "@/components/ui/illustrations/Illustration";
import type { IllustrationName } from "@/components/ui/illustrations/illustrationShapes";
import { SIZES, SPACING } from "@/constants/theme";

/** A step's controls must fit beneath the heading, so a short screen shows no illustration. */
const MIN_ILLUSTRATED_HEIGHT = 640;
const ILLUSTRATION_HEIGHT_FRACTION = 0.16;

interface StepHeadingProps {
  illustration: IllustrationName;
  title: string;
  message: string;
}

export function StepHeading({ illustration, title, message }: StepHeadingProps): ReactElement {
  const { height } = useWindowDimensions();
  const size = Math.min(SIZES.illustration, height * ILLUSTRATION_HEIGHT_FRACTION);

  return (
    <View style={styles.heading}>
      {height >= MIN_ILLUSTRATED_HEIGHT && <Illustration name={illustration} size={size} />}
      <View collapsable={false} aria-live="polite" style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText variant="small" color="textMuted" align="center">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "center", gap: SPACING.lg, paddingBottom: SPACING.sm },
  text: { width: "100%", maxWidth: SIZES.maxDialogWidth, gap: SPACING.sm },
});
