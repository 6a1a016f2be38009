import { useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit";
import type { ReactElement } from "react";

import { Notice } from "@/components/ui/Notice";
import { ATTENTION_TEXT, getReasonText } from "@/constants/text/attention";
import { MARK_SEARCH_TEXT } from "@/constants/text/marks";
import { STEP_RESULT_TEXT } from "@/constants/text/skinCheck";
import { isWarning } from "@/lib/rules/attention/attention";
import { isRetakeAdvised } from "@/lib/rules/skinCheck/skinCheckFindings";
import type { Attention } from "@/types/attention";
import type { SkinCheckItem, SkinCheckStep } from "@/types/skinCheck";
import type { ZoneOverview } from "@/types/zone";

/** Renders nothing for an open or skipped step. */
export function StepResult({ step }: { step: SkinCheckStep }): ReactElement | null {
  if (step.outcome === "selfChecked") return <SelfCheckResult item={step} />;
  if (step.outcome !== "photographed") return null;
  if (step.kind === "zone") return <ZoneResult overview={step.overview} />;
  const { assessment } = step.overview;
  return assessment && <SpotResult attention={assessment.attention} step={step} />;
}

function SelfCheckResult({ item }: { item: SkinCheckItem }): ReactElement {
  const { nextReminderAt } = item.overview;
  const sentences = [
    STEP_RESULT_TEXT.selfCheckedMessage,
    nextReminderAt && STEP_RESULT_TEXT.formatNextReminder(nextReminderAt),
  ];
  return (
    <Notice
      icon="eye"
      title={STEP_RESULT_TEXT.selfChecked}
      message={compact(sentences).join(" ")}
    />
  );
}

function SpotResult({
  attention,
  step,
}: {
  attention: Attention;
  step: SkinCheckStep;
}): ReactElement {
  const reasonText = attention.reasons.map(getReasonText).join(" ");
  const title = STEP_RESULT_TEXT.spotTitles[attention.status];
  if (!isWarning(attention)) return <Notice title={title} message={reasonText} />;

  const advice = isRetakeAdvised(step)
    ? ATTENTION_TEXT.warningAdvice
    : STEP_RESULT_TEXT.repeatedWarningAdvice;
  return (
    <Notice
      tone={attention.level === "elevated" ? "error" : "warning"}
      title={title}
      message={`${reasonText} ${advice}`}
    />
  );
}

function ZoneResult({ overview }: { overview: ZoneOverview }): ReactElement | null {
  const navigation = useNavigation();
  const { zone, latestPhoto, unansweredMarkCount, isSearchPending } = overview;
  const params = { zoneId: zone.id };
  if (latestPhoto === null) return null;

  if (unansweredMarkCount > 0) {
    return (
      <Notice
        tone="warning"
        title={MARK_SEARCH_TEXT.formatMarkCount(unansweredMarkCount)}
        message={STEP_RESULT_TEXT.marksMessage}
        actions={[
          {
            label: STEP_RESULT_TEXT.checkMarks,
            onPress: () => navigation.navigate("MarkReview", params),
          },
        ]}
      />
    );
  }

  const status = isSearchPending ? "pending" : latestPhoto.searchStatus;
  const action =
    status === "pending"
      ? { label: STEP_RESULT_TEXT.openZone, onPress: () => navigation.navigate("Zone", params) }
      : {
          label: STEP_RESULT_TEXT.comparePhotos,
          onPress: () => navigation.navigate("ZoneCompare", params),
        };
  return (
    <Notice
      title={STEP_RESULT_TEXT.saved}
      message={STEP_RESULT_TEXT.zoneMessages[status]}
      actions={status === "first" ? [] : [action]}
    />
  );
}
