import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import type { IconName } from "@/components/ui/Icon";
import { IconLabel } from "@/components/ui/IconLabel";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { SectionCard } from "@/components/ui/SectionCard";
import { RESTORE_COUNT_TEXT, RESTORE_TEXT } from "@/constants/text/backup";
import { COMMON_TEXT } from "@/constants/text/common";
import type { RestoreFlow } from "@/hooks/backup/useRestoreFlow";
import type { PickedBackup, RestoreCounts, RestoreSummary } from "@/types/backup";

import { StepHeading } from "./StepHeading";

interface SummaryRow {
  icon: IconName;
  title: string;
}

const COUNT_ROWS: { name: keyof RestoreCounts; icon: IconName }[] = [
  { name: "spotCount", icon: "target" },
  { name: "photoCount", icon: "image" },
  { name: "repairedPhotoCount", icon: "rotate-ccw" },
  { name: "repairedRecordCount", icon: "tool" },
  { name: "zoneCount", icon: "grid" },
  { name: "zonePhotoCount", icon: "crosshair" },
  { name: "visitCount", icon: "user" },
  { name: "pinCount", icon: "map-pin" },
  { name: "symptomCount", icon: "activity" },
];

interface RestorePreviewStepProps {
  preview: RestoreSummary;
  flow: RestoreFlow;
  backup: PickedBackup;
}

export function RestorePreviewStep({
  preview,
  flow,
  backup,
}: RestorePreviewStepProps): ReactElement {
  const hasAdditions = listSummaryRows(preview).length > 0;
  const footer = (
    <>
      {hasAdditions && (
        <Button label={RESTORE_TEXT.restore} onPress={() => flow.startRestore(backup)} />
      )}
      <Button
        label={RESTORE_TEXT.chooseAnother}
        variant={hasAdditions ? "text" : "outline"}
        isBusy={flow.isPicking}
        onPress={flow.pickFile}
      />
    </>
  );

  return (
    <ScreenLayout footer={footer}>
      <StepHeading
        illustration="restore"
        title={hasAdditions ? RESTORE_TEXT.previewTitle : RESTORE_TEXT.unchangedTitle}
        message={RESTORE_TEXT.formatTotals(preview)}
      />
      <RestoreChanges summary={preview} addedTitle={RESTORE_TEXT.previewAddedTitle} />
      {hasAdditions && <IconLabel icon="info" text={RESTORE_TEXT.deletedNote} />}
    </ScreenLayout>
  );
}

export function RestoreSummaryStep({ summary }: { summary: RestoreSummary }): ReactElement {
  const navigation = useNavigation();

  return (
    <ScreenLayout footer={<Button label={COMMON_TEXT.done} onPress={() => navigation.goBack()} />}>
      <StepHeading
        illustration="restore"
        title={RESTORE_TEXT.doneTitle}
        message={RESTORE_TEXT.formatDoneMessage(summary.backupCreatedAt)}
      />
      <RestoreChanges summary={summary} addedTitle={RESTORE_TEXT.addedTitle} />
    </ScreenLayout>
  );
}

function RestoreChanges({
  summary,
  addedTitle,
}: {
  summary: RestoreSummary;
  addedTitle: string;
}): ReactElement {
  const rows = listSummaryRows(summary);
  const { pausedLabels, differingNames } = summary;

  return (
    <>
      {pausedLabels.length > 0 && (
        <Notice
          tone="warning"
          icon="lock"
          title={RESTORE_TEXT.pausedTitle}
          message={RESTORE_TEXT.formatPaused(pausedLabels)}
        />
      )}
      {rows.length > 0 && (
        <SectionCard title={addedTitle} isList>
          {rows.map((row) => (
            <ListRow key={row.icon} {...row} />
          ))}
        </SectionCard>
      )}
      {differingNames.length > 0 && (
        <Notice
          title={RESTORE_TEXT.differingTitle}
          message={RESTORE_TEXT.formatDiffering(differingNames)}
        />
      )}
    </>
  );
}

function listSummaryRows(summary: RestoreSummary): SummaryRow[] {
  const rows = COUNT_ROWS.filter(({ name }) => summary.counts[name] > 0).map(({ name, icon }) => ({
    icon,
    title: RESTORE_COUNT_TEXT[name](summary.counts[name]),
  }));
  if (summary.arePreferencesRestored)
    rows.push({ icon: "settings", title: RESTORE_TEXT.preferences });
  if (summary.isAppLockRestored) rows.push({ icon: "lock", title: RESTORE_TEXT.appLock });
  return rows;
}
