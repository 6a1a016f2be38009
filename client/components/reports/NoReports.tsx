import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { REPORT_LIST_TEXT } from "@/constants/text/reports";

export function NoReports({ hasSpots }: { hasSpots: boolean }): ReactElement {
  const navigation = useNavigation();

  return (
    <ScreenLayout>
      <EmptyState
        illustration="reports"
        title={REPORT_LIST_TEXT.emptyTitle}
        message={hasSpots ? REPORT_LIST_TEXT.emptyMessage : REPORT_LIST_TEXT.noSpotsMessage}
      >
        <Button
          label={hasSpots ? REPORT_LIST_TEXT.newReport : REPORT_LIST_TEXT.addSpot}
          icon="plus"
          onPress={() => navigation.navigate(hasSpots ? "ReportBuilder" : "NewSpot")}
        />
      </EmptyState>
    </ScreenLayout>
  );
}
