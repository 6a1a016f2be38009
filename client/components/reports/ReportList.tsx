import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { SPACING } from "@/constants/theme";
import { useReportActions } from "@/hooks/reports/useReportActions";
import { useBottomInset } from "@/hooks/ui/useBottomInset";
import type { StoredReport } from "@/lib/operations/reports/reports";
import type { SpotOverview } from "@/types/spotViews";

import { ReportRow } from "./ReportRow";

interface ReportListProps {
  reports: StoredReport[];
  spots: SpotOverview[];
}

export function ReportList({ reports, spots }: ReportListProps): ReactElement {
  const navigation = useNavigation();
  const { exportReport, requestDeletion } = useReportActions();
  const paddingBottom = useBottomInset();
  const labelsById = new Map(spots.map(({ spot }) => [spot.id, spot.label]));

  return (
    <ScreenLayout isScrollable={false}>
      <FlashList
        data={reports}
        keyExtractor={({ id }) => id}
        // A new report is inserted at the top, and must scroll into view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        renderItem={({ item: report }) => (
          <ReportRow
            report={report}
            spotLabels={report.spotIds.flatMap((spotId) => labelsById.get(spotId) ?? [])}
            onExport={(target) => exportReport(report, target)}
            onMakeAgain={() => navigation.navigate("ReportBuilder", { spotIds: report.spotIds })}
            onDelete={() => requestDeletion(report)}
          />
        )}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm },
});
