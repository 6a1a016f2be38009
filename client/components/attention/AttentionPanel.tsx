import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { SectionCard } from "@/components/ui/SectionCard";
import { ATTENTION_TEXT, getReasonText } from "@/constants/text/attention";
import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import { SPACING } from "@/constants/theme";
import { isWarning } from "@/lib/rules/attention/attention";
import type { Attention } from "@/types/attention";
import type { PhotoMetrics } from "@/types/photo";

import { AttentionChip } from "./AttentionChip";
import { QualityBars } from "./QualityBars";

interface AttentionPanelProps {
  attention: Attention;
  photo: PhotoMetrics;
  /** False for a removed spot, whose advice has ended. */
  hasAdvice?: boolean;
  /** Shown between the reasons and the quality values. */
  children?: ReactNode;
}

export function AttentionPanel({
  attention,
  photo,
  hasAdvice,
  children,
}: AttentionPanelProps): ReactElement {
  return (
    <SectionCard
      title={SPOT_DETAIL_TEXT.attentionTitle}
      accessory={<AttentionChip attention={attention} />}
    >
      <AttentionReasons attention={attention} hasAdvice={hasAdvice} />
      {children}
      <View>
        <QualityBars
          confidence={photo.measurement.contourConfidence}
          comparability={photo.comparison?.comparability ?? null}
          isTraced={photo.measurement.isTraced}
        />
        <AppText variant="caption" color="textMuted">
          {ATTENTION_TEXT.disclaimer}
        </AppText>
      </View>
    </SectionCard>
  );
}

interface AttentionReasonsProps {
  attention: Attention;
  /** Shown for a moderate or elevated level. */
  warningAdvice?: string;
  hasAdvice?: boolean;
}

export function AttentionReasons({
  attention,
  warningAdvice = ATTENTION_TEXT.warningAdvice,
  hasAdvice = true,
}: AttentionReasonsProps): ReactElement | null {
  if (attention.reasons.length === 0 && !isWarning(attention)) return null;

  return (
    <View style={styles.reasons}>
      {attention.reasons.map((reason) => (
        <AppText key={reason.kind} variant="small">
          {getReasonText(reason)}
        </AppText>
      ))}
      {hasAdvice && isWarning(attention) && (
        <AppText variant="smallStrong">{warningAdvice}</AppText>
      )}
      {hasAdvice && attention.status === "baselineOnly" && (
        <AppText variant="smallStrong">{ATTENTION_TEXT.baselineAdvice}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ reasons: { gap: SPACING.xs } });
