import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
} from "@notifee/react-native";
import { Platform } from "react-native";

import { NOTIFICATION_TEXT } from "@/constants/text/notifications";
import type { PermissionStatus, ReminderScheduler, ScheduledReminder } from "@/types/services";

import { registerTapHandlers } from "./reminderTaps";

const CHANNEL_ID = "reminders";
/** The drawable that plugins/withNotificationIcon.js adds. */
const SMALL_ICON_NAME = "notification_icon";

export function createReminderScheduler(): ReminderScheduler {
  return {
    getPermission,
    requestPermission,
    listReminders,
    scheduleReminder,
    cancelReminder: (reminderId) => notifee.cancelNotification(reminderId),
    dismissDisplayedReminders: () => notifee.cancelDisplayedNotifications(),
    cancelAllReminders: () => notifee.cancelAllNotifications(),
    subscribeToTaps: registerTapHandlers(),
  };
}

async function getPermission(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const status = getPermissionStatus(authorizationStatus);
  if (Platform.OS !== "android" || status !== "denied") return status;

  // Android reports a permission that was never requested as denied. `requestPermission` creates
  // the channel, which therefore records the request across launches.
  return (await notifee.isChannelCreated(CHANNEL_ID)) ? "denied" : "undetermined";
}

async function requestPermission(): Promise<PermissionStatus> {
  await createChannel();
  const settings = await notifee.requestPermission({ badge: false, carPlay: false });
  return getPermissionStatus(settings.authorizationStatus);
}

function getPermissionStatus(authorizationStatus: AuthorizationStatus): PermissionStatus {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return "undetermined";
  return authorizationStatus === AuthorizationStatus.DENIED ? "denied" : "granted";
}

/** Idempotent, and a no-op on iOS. */
async function createChannel(): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: NOTIFICATION_TEXT.channelName,
    importance: AndroidImportance.DEFAULT,
    sound: "default",
  });
}

async function listReminders(): Promise<ScheduledReminder[]> {
  const triggerNotifications = await notifee.getTriggerNotifications();
  return triggerNotifications.flatMap(({ notification, trigger }) =>
    notification.id && trigger.type === TriggerType.TIMESTAMP
      ? [{ id: notification.id, fireAt: new Date(trigger.timestamp) }]
      : [],
  );
}

async function scheduleReminder({ id, fireAt }: ScheduledReminder): Promise<void> {
  await createChannel();
  await notifee.createTriggerNotification(
    {
      id,
      title: NOTIFICATION_TEXT.title,
      body: NOTIFICATION_TEXT.body,
      ios: { sound: "default" },
      // Without `pressAction`, a tap does not open the app.
      android: {
        channelId: CHANNEL_ID,
        smallIcon: SMALL_ICON_NAME,
        pressAction: { id: "default" },
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt.getTime(),
      // The default alarm type is exact, and schedules nothing without SCHEDULE_EXACT_ALARM.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}
