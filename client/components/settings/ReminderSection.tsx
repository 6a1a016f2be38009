import { setHours, startOfYear } from "date-fns";
import { type ReactElement, useState } from "react";

import { DateTimeDialog } from "@/components/ui/DateTimeDialog";
import { ListRow } from "@/components/ui/ListRow";
import { SectionCard } from "@/components/ui/SectionCard";
import { formatTime } from "@/constants/text/formats";
import { SETTINGS_TEXT } from "@/constants/text/settings";
import { useServices } from "@/contexts/ServicesContext";
import { useNotificationPermission } from "@/hooks/reminders/queries";
import { useSettings, useUpdateSettings } from "@/hooks/settings/queries";
import { useToast } from "@/hooks/ui/useToast";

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
