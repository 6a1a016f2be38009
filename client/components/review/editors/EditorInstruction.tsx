import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { TYPOGRAPHY } from "@/constants/theme";

interface EditorInstructionProps {
  text: string;
  isWarning?: boolean;
}

/** Also announces `text`, because iOS has no live regions. */
export function EditorInstruction({ text, isWarning }: EditorInstructionProps): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <View style={styles.container}>
      <AppText
        variant={isWarning ? "smallStrong" : "small"}
        color={isWarning ? "moderate" : "textPrimary"}
        align="center"
      >
        {text}
      </AppText>
    </View>
  );
}

// Two lines are reserved, so that the photo does not move between taps when the text changes.
const styles = StyleSheet.create({
  container: { minHeight: 2 * TYPOGRAPHY.small.lineHeight, justifyContent: "center" },
});
