import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { SectionCard } from "@/components/ui/SectionCard";
import { TextField } from "@/components/ui/TextField";
import { REPORT_BUILDER_TEXT } from "@/constants/text/reports";
import type { ReportOptions } from "@/types/navigation/reports";
import { MAX_LABEL_LENGTH } from "@/types/spot";

export type ReportSettings = Omit<ReportOptions, "spotIds" | "photoIds">;

interface ReportSettingsFieldsProps {
  settings: ReportSettings;
  isSummaryOnly: boolean;
  onChange: (settings: ReportSettings) => void;
}

export function ReportSettingsFields({
  settings,
  isSummaryOnly,
  onChange,
}: ReportSettingsFieldsProps): ReactElement {
  const navigation = useNavigation();
  const { personName, includeMeasurements, includeTrends } = settings;

  return (
    <>
      <TextField
        label={REPORT_BUILDER_TEXT.name}
        hint={REPORT_BUILDER_TEXT.nameHint}
        value={personName}
        maxLength={MAX_LABEL_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={(text) => onChange({ ...settings, personName: text })}
      />
      {isSummaryOnly ? (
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
      ) : (
        <SectionCard title={REPORT_BUILDER_TEXT.include} isList>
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
        </SectionCard>
      )}
    </>
  );
}
