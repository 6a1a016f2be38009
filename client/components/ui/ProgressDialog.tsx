import { noop } from "es-toolkit";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { COMMON_TEXT } from "@/constants/text/common";
import { SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";
import type { Progress } from "@/types/progress";

import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { ProgressBar } from "./ProgressBar";

interface ProgressDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** Null shows a spinner. */
  progress: Progress | null;
  /** Only the Cancel button calls it, so that a stray backdrop tap aborts nothing. */
  onCancel?: () => void;
}

export function ProgressDialog({
  isVisible,
  title,
  message,
  progress,
  onCancel,
}: ProgressDialogProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Dialog isVisible={isVisible} title={title} message={message} onDismiss={noop}>
      <View style={styles.indicator}>
        {progress === null || progress.totalCount === 0 ? (
          <ActivityIndicator aria-label={title} color={colors.accent} />
        ) : (
          <ProgressBar label={title} fraction={progress.completedCount / progress.totalCount} />
        )}
      </View>
      {onCancel && <Button label={COMMON_TEXT.cancel} variant="text" onPress={onCancel} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  indicator: { height: SPACING.xxxl, justifyContent: "center" },
});
