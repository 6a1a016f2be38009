import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SIZES, SPACING } from "@/constants/theme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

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
        <View style={styles.error}>
          <Icon name="alert-circle" size={SIZES.iconSmall} color="destructive" />
          <AppText role="alert" variant="small" color="destructive" style={styles.errorText}>
            {error}
          </AppText>
        </View>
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
  error: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  errorText: { flex: 1 },
});
