import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo } from "react-native";

import { AppText } from "@/components/AppText";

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
    <AppText
      variant={isWarning ? "smallStrong" : "small"}
      color={isWarning ? "moderate" : "textPrimary"}
      align="center"
    >
      {text}
    </AppText>
  );
}
