import type { CalendarDay } from "@/types/calendarDay";
import type { DateAnomaly } from "@/types/photo";

import { formatDate } from "./formats";

export const DATE_ANOMALY_TEXT: Record<
  DateAnomaly,
  { title: string; formatMessage: (day: CalendarDay) => string }
> = {
  future: {
    title: "When was this photo taken?",
    formatMessage: (day) =>
      `It is dated ${formatDate(day)}, which is after this phone's date. Correct its date, or the phone's.`,
  },
  backdated: {
    title: "Was the phone's date right?",
    formatMessage: (day) =>
      `The photo dated ${formatDate(day)} was taken after a photo with a later date, so it counts as the newer one. Correct the date that is wrong.`,
  },
};

export const PHOTO_DATE_TEXT = {
  checkDate: "Check the date",
  clockQuestion: "Is this phone's date right?",
  formatClockConflict: (clockDay: CalendarDay, photoDay: CalendarDay): string =>
    `It says ${formatDate(clockDay)}, but this spot already has a photo dated ${formatDate(photoDay)}. This photo counts as the newer one.`,
} as const;
