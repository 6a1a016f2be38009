import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ChipButton } from "@/components/ui/ChipButton";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { IconLabel } from "@/components/ui/IconLabel";
import { formatCount, formatDate, formatTime } from "@/constants/text/formats";
import { formatReportKind, formatSpotLabels, REPORT_LIST_TEXT } from "@/constants/text/reports";
import { SHARE_TEXT } from "@/constants/text/share";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import type { ExportTarget } from "@/hooks/reports/queries";
import { useTheme } from "@/hooks/ui/useTheme";
import type { StoredReport } from "@/lib/operations/reports/reports";

interface ReportRowProps {
  report: StoredReport;
  spotLabels: string[];
  onExport: (target: ExportTarget) => void;
  onMakeAgain: () => void;
  onDelete: () => void;
}

export function ReportRow({
  report,
  spotLabels,
  onExport,
  onMakeAgain,
  onDelete,
}: ReportRowProps): ReactElement {
  const { colors } = useTheme();
  const { shareSheet } = useServices();
  const { createdAt, spotIds, isFileMissing } = report;
  const title = `${formatDate(createdAt)}, ${formatTime(createdAt)}`;
  const actionLabel = isFileMissing ? REPORT_LIST_TEXT.makeAgain : REPORT_LIST_TEXT.exportAgain;

  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      <View accessible style={styles.summary}>
        <View style={[styles.tile, { backgroundColor: colors.accentMuted }]}>
          <Icon name="file-text" color="accent" />
        </View>
        <View style={styles.details}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="small">{formatSpotLabels(spotLabels)}</AppText>
          <AppText variant="caption" color="textMuted">
            {formatCount(spotIds.length, "spot")} · {formatReportKind(report)}
          </AppText>
          {isFileMissing && (
            <IconLabel
              icon="alert-triangle"
              text={REPORT_LIST_TEXT.fileMissing}
              variant="captionStrong"
              color="moderate"
              style={styles.warning}
            />
          )}
        </View>
      </View>
      <View style={styles.actions}>
        <ChipButton
          label={actionLabel}
          aria-label={REPORT_LIST_TEXT.formatActionLabel(actionLabel, title)}
          icon={isFileMissing ? "refresh-cw" : "share"}
          fill="surfaceRaised"
          onPress={isFileMissing ? onMakeAgain : () => onExport("shareSheet")}
          style={styles.mainAction}
        />
        {shareSheet.saveToDirectory && !isFileMissing && (
          <IconButton
            icon="folder"
            label={REPORT_LIST_TEXT.formatActionLabel(SHARE_TEXT.saveToDirectory, title)}
            fill="surfaceRaised"
            onPress={() => onExport("directory")}
          />
        )}
        <IconButton
          icon="trash-2"
          label={REPORT_LIST_TEXT.formatActionLabel(REPORT_LIST_TEXT.delete, title)}
          color="destructive"
          fill="surfaceRaised"
          onPress={onDelete}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.md, marginBottom: SPACING.md, padding: SPACING.lg, borderRadius: RADII.row },
  summary: { flexDirection: "row", gap: SPACING.md },
  tile: {
    width: SIZES.thumbnailSmall,
    height: SIZES.thumbnailSmall,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.input,
  },
  details: { flex: 1, gap: SPACING.xxs },
  warning: { marginTop: SPACING.xs },
  actions: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  mainAction: { flex: 1 },
});
