import { isReminderOverdue } from "@/lib/rules/reminders/reminders";
import { getLegacySpotId } from "@/lib/rules/reminders/reminderSchedule";
import type { CoreServices } from "@/types/services";
import type { ItemReference } from "@/types/skinCheck";

import { listDueItems } from "./dueItems";

/**
 * The item that a tapped reminder stands for, or null unless exactly one is overdue. It is decided
 * at the tap, because items can be photographed or deleted while a notification is displayed.
 */
export async function findReminderTarget(
  services: CoreServices,
  reminderId: string,
): Promise<ItemReference | null> {
  const legacySpotId = getLegacySpotId(reminderId);
  if (legacySpotId !== null) return { id: legacySpotId, kind: "spot" };

  const now = services.clock.getNow();
  const items = await listDueItems(services);
  const overdueItems = items.filter(({ dueAt }) => isReminderOverdue(dueAt, now));
  return overdueItems.length === 1 ? overdueItems[0] : null;
}
