import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { useEntitlement } from "@/hooks/paywall/queries";
import { useReportPerson } from "@/hooks/reports/queries";
import { useReportSelection } from "@/hooks/reports/useReportSelection";
import type { ReportChoices } from "@/lib/operations/reports/reportChoices";
import { isReportSummaryOnly } from "@/lib/rules/paywall/tiers";

import { ReportBuilderFooter } from "./ReportBuilderFooter";
import { ReportPresets } from "./ReportPresets";
import { type ReportSettings, ReportSettingsFields } from "./ReportSettingsFields";
import { SpotChoiceList } from "./SpotChoiceList";
import { ZonePhotoSheet } from "./ZonePhotoSheet";

const DEFAULT_SETTINGS: ReportSettings = {
  zonePhotoIds: [],
  includeMeasurements: true,
  includeTrends: true,
};

interface ReportFormProps {
  choices: ReportChoices;
  initialSpotIds: string[] | undefined;
}

export function ReportForm({ choices, initialSpotIds }: ReportFormProps): ReactElement {
  const navigation = useNavigation();
  const person = useReportPerson();
  const isSummaryOnly = isReportSummaryOnly(useEntitlement().isPro);
  const selection = useReportSelection({ spots: choices.spots, initialSpotIds, isSummaryOnly });
  const [settings, setSettings] = useState(DEFAULT_SETTINGS);
  const [isZoneSheetVisible, setIsZoneSheetVisible] = useState(false);
  const { spotIds, photoIds } = selection;

  return (
    <ScreenLayout
      isScrollable={false}
      footer={
        <ReportBuilderFooter
          spotCount={spotIds.length}
          photoCount={photoIds.length + settings.zonePhotoIds.length}
          onPreview={() =>
            navigation.navigate("ReportPreview", { ...settings, ...person, spotIds, photoIds })
          }
        />
      }
    >
      <SpotChoiceList selection={selection} canChoosePhotos={!isSummaryOnly}>
        <ReportPresets selection={selection} />
        <ReportSettingsFields
          settings={settings}
          isSummaryOnly={isSummaryOnly}
          onChooseZonePhotos={
            choices.zonePhotos.length > 0 ? () => setIsZoneSheetVisible(true) : null
          }
          onChange={setSettings}
        />
      </SpotChoiceList>
      <ZonePhotoSheet
        isVisible={isZoneSheetVisible}
        photos={choices.zonePhotos}
        chosenIds={settings.zonePhotoIds}
        onChange={(zonePhotoIds) => setSettings({ ...settings, zonePhotoIds })}
        onClose={() => setIsZoneSheetVisible(false)}
      />
    </ScreenLayout>
  );
}
