import { minBy } from "es-toolkit";

import { runRead } from "@/lib/database/connection";
import { selectReminderSources } from "@/lib/database/reminders";
import { selectSettings } from "@/lib/database/settings";
import { getDueAt, getReminderStartDay } from "@/lib/rules/reminders/reminders";
import type { CoreServices } from "@/types/services";
import type { ItemReference } from "@/types/skinCheck";

export interface DueItem extends ItemReference {
  dueAt: Date;
}

/** Each spot and zone that has a reminder, whether `dueAt` is past or future. */
export async function listDueItems({ clock, database }: CoreServices): Promise<DueItem[]> {
  const now = clock.getNow();
  const { time, sources } = await runRead(database, async (reader) => ({
    time: await selectSettings(reader),
    sources: await selectReminderSources(reader, now),
  }));
  return sources.flatMap((source) => {
    const dueAt = getDueAt(source, getReminderStartDay([source], now), time, now);
    return dueAt === null ? [] : [{ id: source.id, kind: source.kind, dueAt }];
  });
}

/** The soonest due date that is still in the future, or null without one. */
export async function findNextDueAt(services: CoreServices): Promise<Date | null> {
  const now = services.clock.getNow();
  const futureItems = (await listDueItems(services)).filter(({ dueAt }) => dueAt > now);
  return minBy(futureItems, ({ dueAt }) => dueAt.getTime())?.dueAt ?? null;
}
