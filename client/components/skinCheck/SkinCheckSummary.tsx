import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { ChipButton } from "@/components/ui/ChipButton";
import { IconLabel } from "@/components/ui/IconLabel";
import { ListHeading } from "@/components/ui/ListHeading";
import { Notice } from "@/components/ui/Notice";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { VirtualList } from "@/components/ui/VirtualList";
import { ATTENTION_TEXT } from "@/constants/text/attention";
import { COMMON_TEXT } from "@/constants/text/common";
import { formatDecimal } from "@/constants/text/formats";
import {
  FINDING_TEXT,
  formatNames,
  formatPhotographedCounts,
  SKIN_CHECK_SUMMARY_TEXT,
  SKIN_CHECK_TEXT,
} from "@/constants/text/skinCheck";
import { SPACING } from "@/constants/theme";
import { useFinishSkinCheck } from "@/hooks/skinCheck/queries";
import type { SkinCheckActions } from "@/hooks/skinCheck/useSkinCheckActions";
import { useToast } from "@/hooks/ui/useToast";
import {
  type Finding,
  getFindingSeverity,
  listReportSpotIds,
  sortStepsByUrgency,
  summarizeFindings,
} from "@/lib/rules/skinCheck/skinCheckFindings";
import { getItemName } from "@/lib/rules/skinCheck/skinCheckItems";
import { getGroupPosition, type GroupPosition } from "@/lib/rules/spots/spotGroups";
import type { SkinCheckStep, StepOutcome } from "@/types/skinCheck";

import { ItemRow } from "./ItemRow";

const OUTCOMES: StepOutcome[] = ["photographed", "selfChecked", "skipped"];
const SEVERITY_TONES = { elevated: "error", moderate: "warning", none: "info" } as const;

type SummaryItem =
  | { key: string; type: "heading"; outcome: StepOutcome; stepCount: number }
  | { key: string; type: SkinCheckStep["kind"]; step: SkinCheckStep; groupPosition: GroupPosition };

interface SkinCheckSummaryProps {
  steps: SkinCheckStep[];
  actions: SkinCheckActions;
}

export function SkinCheckSummary({ steps, actions }: SkinCheckSummaryProps): ReactElement {
  const navigation = useNavigation();
  const { mutateAsync: finishCheck } = useFinishSkinCheck();
  const { showError } = useToast();
  const skippedSteps = filterByOutcome(steps, "skipped");
  const spotIds = listReportSpotIds(steps);

  // Leaves first, because this screen shows the start of a new check once the stored one is gone.
  function handleDone(): void {
    navigation.goBack();
    finishCheck().catch(showError);
  }

  const footer = (
    <ButtonRow>
      <Button
        variant={spotIds.length > 0 ? "outline" : "filled"}
        label={COMMON_TEXT.done}
        onPress={handleDone}
      />
      {spotIds.length > 0 && (
        <Button
          icon="file-text"
          label={SKIN_CHECK_SUMMARY_TEXT.makeReport}
          onPress={() => navigation.navigate("ReportBuilder", { spotIds })}
        />
      )}
    </ButtonRow>
  );

  const listHeader = (
    <>
      <View style={styles.title}>
        <AppText role="heading" variant="title">
          {SKIN_CHECK_SUMMARY_TEXT.title}
        </AppText>
        <AppText color="textMuted">{formatPhotographedCounts(steps)}</AppText>
      </View>
      {summarizeFindings(steps).map((finding) => (
        <FindingNotice key={finding.kind} finding={finding} />
      ))}
    </>
  );

  const listFooter = (
    <>
      <ButtonRow>
        <ChipButton
          icon="chevron-left"
          label={SKIN_CHECK_TEXT.previousStep}
          onPress={() => actions.revisitStep(steps[steps.length - 1])}
        />
        {skippedSteps.length > 0 && (
          <ChipButton
            icon="rotate-ccw"
            label={SKIN_CHECK_SUMMARY_TEXT.revisitSkipped}
            onPress={() => actions.reopenSteps(skippedSteps)}
          />
        )}
      </ButtonRow>
      <IconLabel
        icon="info"
        text={`${SKIN_CHECK_SUMMARY_TEXT.limits} ${ATTENTION_TEXT.disclaimer}`}
        style={styles.title}
      />
    </>
  );

  return (
    <ScreenLayout isScrollable={false} footer={footer}>
      <VirtualList
        items={OUTCOMES.flatMap((outcome) => createGroupItems(steps, outcome))}
        renderItem={renderItem}
        header={listHeader}
        footer={listFooter}
        bottomInset={0}
      />
    </ScreenLayout>
  );
}

function FindingNotice({ finding }: { finding: Finding }): ReactElement {
  const { kind, steps } = finding;
  const { title, message } = FINDING_TEXT[kind];
  return (
    <Notice
      tone={SEVERITY_TONES[getFindingSeverity(finding)]}
      title={`${title}: ${formatNames(steps.map(getItemName))}`}
      message={message}
    />
  );
}

function renderItem(item: SummaryItem): ReactElement {
  if (item.type !== "heading")
    return <ItemRow item={item.step} groupPosition={item.groupPosition} />;
  const title = SKIN_CHECK_SUMMARY_TEXT.groups[item.outcome];
  return <ListHeading title={title} detail={formatDecimal(item.stepCount, 0)} />;
}

function filterByOutcome(steps: SkinCheckStep[], outcome: StepOutcome): SkinCheckStep[] {
  return steps.filter((step) => step.outcome === outcome);
}

function createGroupItems(steps: SkinCheckStep[], outcome: StepOutcome): SummaryItem[] {
  const groupSteps = sortStepsByUrgency(filterByOutcome(steps, outcome));
  if (groupSteps.length === 0) return [];
  return [
    { key: outcome, type: "heading", outcome, stepCount: groupSteps.length },
    ...groupSteps.map((step, index) => ({
      key: step.key,
      type: step.kind,
      step,
      groupPosition: getGroupPosition(index, groupSteps.length),
    })),
  ];
}

const styles = StyleSheet.create({
  title: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
});
