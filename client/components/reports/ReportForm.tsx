import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";

import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { useEntitlement } from "@/hooks/paywall/queries";
import { useReportSelection } from "@/hooks/reports/useReportSelection";
import { isReportSummaryOnly } from "@/lib/rules/paywall/tiers";
import type { SpotOverview } from "@/types/spotViews";

import { ReportBuilderFooter } from "./ReportBuilderFooter";
import { type ReportSettings, ReportSettingsFields } from "./ReportSettingsFields";
import { SpotChoiceList } from "./SpotChoiceList";

const DEFAULT_SETTINGS: ReportSettings = {
  personName: "",
  includeMeasurements: true,
  includeTrends: true,
};

interface ReportFormProps {
  spots: SpotOverview[];

  initialSpotIds: string[] | undefined;
}

export function ReportForm(props: ReportFormProps): ReactElement {
  const navigation = useNavigation();
  const isSummaryOnly = isReportSummaryOnly(useEntitlement().isPro);
  const selection = useReportSelection({ ...props, isSummaryOnly });
  const [settings, setSettings] = useState(DEFAULT_SETTINGS);
  const { spotIds, photoIds } = selection;

  function openPreview(): void {
    Keyboard.dismiss();
    navigation.navigate("ReportPreview", { ...settings, spotIds, photoIds });
  }

  return (
    <ScreenLayout
      isScrollable={false}
      footer={
        <ReportBuilderFooter
          spotCount={spotIds.length}
          photoCount={photoIds.length}
          onPreview={openPreview}
        />
      }
    >
      <SpotChoiceList selection={selection} canChoosePhotos={!isSummaryOnly}>
        <ReportSettingsFields
          settings={settings}
          isSummaryOnly={isSummaryOnly}
          onChange={setSettings}
        />
      </SpotChoiceList>
    </ScreenLayout>
  );
}
