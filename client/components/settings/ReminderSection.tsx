import { setHours, startOfYear } from "date-fns";
import { useState, type ReactElement } from "react";

import { DateTimeDialog } from "@/components/DateTimeDialog";
import { ListRow } from "@/components/ListRow";
import { SectionCard } from "@/components/SectionCard";
import { formatTime } from "@/constants/text/formats";
import { SETTINGS_TEXT } from "@/constants/text/settings";
import { useServices } from "@/contexts/ServicesContext";
import { useNotificationPermission } from "@/hooks/queries/reminders";
import { useSettings, useUpdateSettings } from "@/hooks/queries/settings";
import { useToast } from "@/hooks/useToast";

export function ReminderSection(): ReactElement {
  const { camera, clock } = useServices();
  const { reminderHour } = useSettings();
  const { mutate: saveSettings } = useUpdateSettings();
  const { showError } = useToast();
  const isPermissionDenied = useNotificationPermission().data === "denied";
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // January 1 has all 24 hours, unlike a day on which daylight saving starts.
  const reminderTime = setHours(startOfYear(clock.getNow()), reminderHour);

  return (
    <SectionCard title={SETTINGS_TEXT.remindersSection} isList>
      <ListRow
        icon="bell"
        title={SETTINGS_TEXT.reminderTime}
        value={formatTime(reminderTime)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPermissionDenied && (
        <ListRow
          icon="bell-off"
          title={SETTINGS_TEXT.notificationsOff}
          subtitle={SETTINGS_TEXT.notificationsOffSubtitle}
          onPress={() => void camera.openSettings().catch(showError)}
        />
      )}
      <DateTimeDialog
        isVisible={isPickerOpen}
        title={SETTINGS_TEXT.reminderTime}
        mode="time"
        value={reminderTime}
        onChange={(time) => saveSettings({ reminderHour: time.getHours() }, { onError: showError })}
        onClose={() => setIsPickerOpen(false)}
      />
    </SectionCard>
  );
}
