import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { SectionCard } from "@/components/ui/SectionCard";
import { formatPersonSummary, REPORT_BUILDER_TEXT } from "@/constants/text/reports";
import { useReportPerson } from "@/hooks/reports/queries";
import type { ReportOptions } from "@/types/navigation/reports";

export type ReportSettings = Required<
  Pick<ReportOptions, "zonePhotoIds" | "includeMeasurements" | "includeTrends">
>;

interface ReportSettingsFieldsProps {
  settings: ReportSettings;
  isSummaryOnly: boolean;
  /** Null when there is no zone photo to choose. */
  onChooseZonePhotos: (() => void) | null;
  onChange: (settings: ReportSettings) => void;
}

export function ReportSettingsFields({
  settings,
  isSummaryOnly,
  onChooseZonePhotos,
  onChange,
}: ReportSettingsFieldsProps): ReactElement {
  const navigation = useNavigation();
  const person = useReportPerson();
  const { zonePhotoIds, includeMeasurements, includeTrends } = settings;

  return (
    <>
      <SectionCard title={REPORT_BUILDER_TEXT.include} isList>
        <ListRow
          icon="user"
          title={REPORT_BUILDER_TEXT.person}
          subtitle={formatPersonSummary(person)}
          onPress={() => navigation.navigate("ReportPerson")}
        />
        {onChooseZonePhotos && (
          <ListRow
            icon="maximize"
            title={REPORT_BUILDER_TEXT.zonePhotos}
            subtitle={REPORT_BUILDER_TEXT.formatZonePhotoCount(zonePhotoIds.length)}
            onPress={onChooseZonePhotos}
          />
        )}
        {!isSummaryOnly && (
          <>
            <ListRow
              icon="grid"
              title={REPORT_BUILDER_TEXT.tables}
              subtitle={REPORT_BUILDER_TEXT.tablesSubtitle}
              isChecked={includeMeasurements}
              onPress={() => onChange({ ...settings, includeMeasurements: !includeMeasurements })}
            />
            <ListRow
              icon="trending-up"
              title={REPORT_BUILDER_TEXT.trends}
              subtitle={REPORT_BUILDER_TEXT.trendsSubtitle}
              isChecked={includeTrends}
              onPress={() => onChange({ ...settings, includeTrends: !includeTrends })}
            />
          </>
        )}
      </SectionCard>
      {isSummaryOnly && (
        <Notice
          icon="lock"
          title={REPORT_BUILDER_TEXT.freeTitle}
          message={REPORT_BUILDER_TEXT.freeMessage}
          actions={[
            {
              label: REPORT_BUILDER_TEXT.seePro,
              onPress: () => navigation.navigate("Paywall", { gate: "report" }),
            },
          ]}
        />
      )}
    </>
  );
}
