import { z } from "zod";

import { calendarDaySchema } from "@/types/calendarDay";
import { ITEM_KINDS } from "@/types/skinCheck";
import { spotSchema } from "@/types/spot";

import type { ReadHandle } from "./connection";
import { selectRecords, timestampColumn } from "./rows";

const reminderSourceSchema = spotSchema
  .pick({ id: true, status: true, reminderMonths: true })
  .extend({
    kind: z.enum(ITEM_KINDS),
    selfCheckedAt: timestampColumn.nullable(),
    takenAt: timestampColumn,
    takenOn: calendarDaySchema,
  });
export type ReminderSource = z.infer<typeof reminderSourceSchema>;

/** Each spot and zone that has a photo, with its newest one that is not after `now`, or else any. */
export function selectReminderSources(reader: ReadHandle, now: Date): Promise<ReminderSource[]> {
  return selectRecords(
    reader,
    reminderSourceSchema,
    `SELECT spots.id, 'spot' AS kind, status, reminderMonths, selfCheckedAt, takenAt, takenOn
     FROM spots JOIN photos ON photos.id = COALESCE(
       (SELECT id FROM photos WHERE spotId = spots.id AND takenAt <= ?1 ORDER BY takenAt DESC LIMIT 1),
       baselinePhotoId
     )
     UNION ALL
     SELECT zones.id, 'zone', 'active', reminderMonths, selfCheckedAt, takenAt, takenOn
     FROM zones JOIN zonePhotos ON zonePhotos.id = COALESCE(
       (SELECT id FROM zonePhotos WHERE zoneId = zones.id AND takenAt <= ?1 ORDER BY takenAt DESC LIMIT 1),
       (SELECT id FROM zonePhotos WHERE zoneId = zones.id LIMIT 1)
     )`,
    [now.getTime()],
  );
}
