import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

import { AppText } from "./AppText";
import { IconLabel } from "./IconLabel";

export interface FieldProps {
  label: string;
  /** The control still has `label` as its accessibility label. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

export function FieldLayout({
  label,
  isLabelHidden = false,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="smallStrong">{label}</AppText>}
      {children}
      {error !== undefined && (
        <IconLabel
          role="alert"
          icon="alert-circle"
          variant="small"
          color="destructive"
          text={error}
        />
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
