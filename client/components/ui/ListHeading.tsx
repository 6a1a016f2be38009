import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/theme";

import { AppText } from "./AppText";

interface ListHeadingProps {
  title: string;
  /** Muted text after the title, such as a count. */
  detail?: string;
}

export function ListHeading({ title, detail }: ListHeadingProps): ReactElement {
  return (
    <AppText role="heading" variant="bodyStrong" style={styles.heading}>
      {title}
      {detail !== undefined && <AppText color="textMuted">{`  ${detail}`}</AppText>}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
