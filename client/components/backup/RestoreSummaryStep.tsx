import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import type { IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { SectionCard } from "@/components/ui/SectionCard";
import { RESTORE_COUNT_TEXT, RESTORE_TEXT } from "@/constants/text/backup";
import { COMMON_TEXT } from "@/constants/text/common";
import type { RestoreCounts, RestoreSummary } from "@/types/backup";

import { StepHeading } from "./StepHeading";

interface SummaryRow {
  icon: IconName;
  title: string;
}

const COUNT_ROWS: { name: keyof RestoreCounts; icon: IconName }[] = [
  { name: "spotCount", icon: "target" },
  { name: "photoCount", icon: "image" },
  { name: "repairedPhotoCount", icon: "rotate-ccw" },
  { name: "locationPhotoCount", icon: "crosshair" },
  { name: "pinCount", icon: "map-pin" },
  { name: "symptomCount", icon: "activity" },
];

export function RestoreSummaryStep({ summary }: { summary: RestoreSummary }): ReactElement {
  const navigation = useNavigation();
  const rows = listSummaryRows(summary);
  const footer = <Button label={COMMON_TEXT.done} onPress={() => navigation.goBack()} />;

  if (rows.length === 0) {
    return (
      <ScreenLayout footer={footer}>
        <EmptyState
          illustration="restore"
          title={RESTORE_TEXT.unchangedTitle}
          message={RESTORE_TEXT.formatUnchangedMessage(summary.backupCreatedAt)}
        />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout footer={footer}>
      <StepHeading
        illustration="restore"
        title={RESTORE_TEXT.doneTitle}
        message={RESTORE_TEXT.formatDoneMessage(summary.backupCreatedAt)}
      />
      <SectionCard title={RESTORE_TEXT.addedTitle} isList>
        {rows.map((row) => (
          <ListRow key={row.icon} {...row} />
        ))}
      </SectionCard>
    </ScreenLayout>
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
