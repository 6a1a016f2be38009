import { useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconLabel } from "@/components/ui/IconLabel";
import { ListRow } from "@/components/ui/ListRow";
import { formatDate } from "@/constants/text/formats";
import { REMINDER_INTERVAL_LABELS } from "@/constants/text/spot";
import { ZONE_LIST_TEXT, ZONE_TEXT } from "@/constants/text/zones";
import { RADII, SPACING } from "@/constants/theme";
import { useReminderPermissionNote } from "@/hooks/reminders/useReminderPermissionNote";
import type { ZoneOverview } from "@/types/zone";

export function ZoneReminderCard({
  overview: { zone, nextReminderAt, isOverdue },
}: {
  overview: ZoneOverview;
}): ReactElement {
  const navigation = useNavigation();
  const permissionNote = useReminderPermissionNote();
  const dueText = isOverdue
    ? ZONE_LIST_TEXT.overdue
    : nextReminderAt && ZONE_TEXT.formatNextReminder(formatDate(nextReminderAt));

  return (
    <Card style={styles.card}>
      <ListRow
        hasChevron
        icon="bell"
        title={ZONE_TEXT.reminder}
        subtitle={compact([REMINDER_INTERVAL_LABELS[zone.reminderMonths], dueText]).join(" · ")}
        onPress={() => navigation.navigate("EditZone", { zoneId: zone.id })}
      />
      {nextReminderAt !== null && permissionNote !== null && (
        <IconLabel icon="bell-off" text={permissionNote} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.row,
  },
});
