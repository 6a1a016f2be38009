import type { ReactElement } from "react";

import { IconLabel } from "@/components/ui/IconLabel";
import { ListRow } from "@/components/ui/ListRow";
import { SectionCard } from "@/components/ui/SectionCard";
import { SPOT_STATUS_RULES } from "@/constants/spotStatuses";
import { BODY_TEXT } from "@/constants/text/body";
import { formatDate } from "@/constants/text/formats";
import { formatLocation, REMINDER_INTERVAL_LABELS } from "@/constants/text/spot";
import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import { useReminderPermissionNote } from "@/hooks/reminders/useReminderPermissionNote";
import type { SpotOverview } from "@/types/spotViews";

export function SpotFactsCard({ overview }: { overview: SpotOverview }): ReactElement {
  const { spot } = overview;
  const reminderMonths = SPOT_STATUS_RULES[spot.status].hasReminder ? spot.reminderMonths : 0;
  const permissionNote = useReminderPermissionNote();

  return (
    <SectionCard isList title={SPOT_DETAIL_TEXT.detailsTitle}>
      <ListRow
        icon="map-pin"
        title={formatLocation(spot)}
        subtitle={SPOT_DETAIL_TEXT.location}
        value={BODY_TEXT.formatSpotNumber(spot.spotNumber)}
      />
      <ListRow
        icon={reminderMonths === 0 ? "bell-off" : "bell"}
        title={REMINDER_INTERVAL_LABELS[reminderMonths]}
        subtitle={getReminderSubtitle(overview)}
      />
      {reminderMonths > 0 && permissionNote !== null && (
        <IconLabel icon="bell-off" color="moderate" text={permissionNote} />
      )}
      {spot.selfCheckedAt && (
        <ListRow
          icon="eye"
          title={formatDate(spot.selfCheckedAt)}
          subtitle={SPOT_DETAIL_TEXT.selfChecked}
        />
      )}
      {spot.notes.trim() !== "" && (
        <ListRow icon="edit-3" title={spot.notes} subtitle={SPOT_DETAIL_TEXT.notes} />
      )}
    </SectionCard>
  );
}

function getReminderSubtitle({ nextReminderAt, isOverdue }: SpotOverview): string {
  if (nextReminderAt === null) return SPOT_DETAIL_TEXT.reminder;
  const date = formatDate(nextReminderAt);
  return isOverdue
    ? SPOT_DETAIL_TEXT.formatOverdue(date)
    : SPOT_DETAIL_TEXT.formatNextReminder(date);
}
