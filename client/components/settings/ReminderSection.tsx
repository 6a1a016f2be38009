import { startOfYear } from "date-fns";
import { type ReactElement, useState } from "react";
import { Platform } from "react-native";

import { DateTimeDialog } from "@/components/ui/DateTimeDialog";
import { ListRow } from "@/components/ui/ListRow";
import { SectionCard } from "@/components/ui/SectionCard";
import { formatTime } from "@/constants/text/formats";
import { HIBERNATION_TEXT, SETTINGS_TEXT } from "@/constants/text/settings";
import { useServices } from "@/contexts/ServicesContext";
import { useNotificationPermission } from "@/hooks/reminders/queries";
import { useSettings, useUpdateSettings } from "@/hooks/settings/queries";
import { useConfirmation } from "@/hooks/ui/useConfirmation";
import { useToast } from "@/hooks/ui/useToast";
import { setReminderTime } from "@/lib/rules/reminders/reminders";

/** Android 12. */
const MIN_HIBERNATION_API_LEVEL = 31;

export function ReminderSection(): ReactElement {
  const { camera, clock } = useServices();
  const settings = useSettings();
  const { mutate: saveSettings } = useUpdateSettings();
  const { showError } = useToast();
  const isPermissionDenied = useNotificationPermission().data === "denied";
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // January 1 has all 24 hours, unlike a day on which daylight saving starts.
  const reminderTime = setReminderTime(startOfYear(clock.getNow()), settings);

  function saveTime(time: Date): void {
    const changes = { reminderHour: time.getHours(), reminderMinute: time.getMinutes() };
    saveSettings(changes, { onError: showError });
  }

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
      {canSystemHibernateApp() && <HibernationRow />}
      <DateTimeDialog
        isVisible={isPickerOpen}
        title={SETTINGS_TEXT.reminderTime}
        mode="time"
        value={reminderTime}
        onChange={saveTime}
        onClose={() => setIsPickerOpen(false)}
      />
    </SectionCard>
  );
}

function canSystemHibernateApp(): boolean {
  return Platform.OS === "android" && Platform.Version >= MIN_HIBERNATION_API_LEVEL;
}

/**
 * Android drops the alarms of an app that is unused for a few months. Only the user can exempt it,
 * on the app's page of the system settings, and no installed library reads that switch.
 */
function HibernationRow(): ReactElement {
  const { camera } = useServices();
  const requestConfirmation = useConfirmation();
  const { showError } = useToast();

  async function offerExemption(): Promise<void> {
    if (await requestConfirmation(HIBERNATION_TEXT)) await camera.openSettings();
  }

  return (
    <ListRow
      icon="clock"
      title={HIBERNATION_TEXT.title}
      subtitle={HIBERNATION_TEXT.subtitle}
      onPress={() => void offerExemption().catch(showError)}
    />
  );
}
