import { useState, type ReactElement, type ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { COMMON_TEXT } from "@/constants/text/common";

import { AppText } from "./AppText";
import { BottomSheet } from "./BottomSheet";
import { SpringPressable } from "./SpringPressable";

export interface Metric {
  label: string;
  value: string;
  /** One sentence. */
  explanation: string;
}

interface ExplainedValueProps {
  metric: Metric;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens the explanation of `metric` in a sheet when its children are tapped. */
export function ExplainedValue({ metric, style, children }: ExplainedValueProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SpringPressable
        aria-label={`${metric.label}, ${metric.value}`}
        accessibilityHint={COMMON_TEXT.explanationHint}
        onPress={() => setIsOpen(true)}
        style={style}
      >
        {children}
      </SpringPressable>
      <BottomSheet isVisible={isOpen} title={metric.label} onClose={() => setIsOpen(false)}>
        <AppText variant="display" color="accent">
          {metric.value}
        </AppText>
        <AppText>{metric.explanation}</AppText>
      </BottomSheet>
    </>
  );
}
