import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ChipButton } from "@/components/ui/ChipButton";
import { IconButton } from "@/components/ui/IconButton";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { SKIN_CHECK_TEXT } from "@/constants/text/skinCheck";
import { formatLocation } from "@/constants/text/spot";
import { SPACING } from "@/constants/theme";
import type { SkinCheckActions } from "@/hooks/skinCheck/useSkinCheckActions";
import { getItemRecord } from "@/lib/rules/skinCheck/skinCheckItems";
import type { SkinCheckStep } from "@/types/skinCheck";

import { ItemRow } from "./ItemRow";
import { SpotLocator } from "./SpotLocator";
import { StepButtons } from "./StepButtons";
import { StepResult } from "./StepResult";
import { ZoneReference } from "./ZoneReference";

interface StepViewProps {
  step: SkinCheckStep;
  steps: SkinCheckStep[];
  actions: SkinCheckActions;
}

export function StepView({ step, steps, actions }: StepViewProps): ReactElement {
  const index = steps.indexOf(step);
  const progressText = SKIN_CHECK_TEXT.formatProgress(index + 1, steps.length);
  const location = formatLocation(getItemRecord(step));
  const heading = step.kind === "zone" ? SKIN_CHECK_TEXT.formatZoneHeading(location) : location;

  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`${progressText}, ${heading}`),
    [progressText, heading],
  );

  return (
    <ScreenLayout
      footer={<StepButtons step={step} actions={actions} />}
      contentStyle={styles.content}
    >
      <View style={styles.navigation}>
        <IconButton
          icon="chevron-left"
          fill="surface"
          label={SKIN_CHECK_TEXT.previousStep}
          isDisabled={index === 0}
          onPress={() => actions.revisitStep(steps[index - 1])}
        />
        <View style={styles.progress}>
          <AppText variant="captionStrong" color="textMuted">
            {progressText}
          </AppText>
          <ProgressBar fraction={(index + 1) / steps.length} label={progressText} />
        </View>
        <ChipButton
          label={SKIN_CHECK_TEXT.finishEarly}
          aria-label={SKIN_CHECK_TEXT.finishEarlyLabel}
          onPress={actions.skipRemainingSteps}
        />
      </View>
      <AppText role="heading" variant="heading" style={styles.heading}>
        {heading}
      </AppText>
      <ItemRow item={step} />
      <StepResult step={step} />
      {step.kind === "spot" ? (
        <SpotLocator overview={step.overview} isPhotographed={step.outcome === "photographed"} />
      ) : (
        <ZoneReference overview={step.overview} />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xs },
  navigation: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  progress: { flex: 1, gap: SPACING.xs },
  heading: { paddingHorizontal: SPACING.xs },
});
