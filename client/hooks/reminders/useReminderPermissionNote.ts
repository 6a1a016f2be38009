import { NOTIFICATION_TEXT } from "@/constants/text/notifications";

import { useNotificationPermission } from "./queries";

/** The text to show beside a reminder date. Null unless notifications are refused. */
export function useReminderPermissionNote(): string | null {
  return useNotificationPermission().data === "denied" ? NOTIFICATION_TEXT.permissionNote : null;
}
