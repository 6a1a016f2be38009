import { addDays, differenceInCalendarMonths } from "date-fns";
import fc from "fast-check";

import { getCalendarDay } from "@/lib/rules/photos/calendarDays";

import { getNextReminderAt, selectSchedulableReminders } from "./reminders";

const MONTHLY_SPOT = { status: "active", reminderMonths: 1 };

describe("getNextReminderAt", () => {
  it.each([
    [new Date(2027, 0, 8, 9, 41), new Date(2027, 1, 8, 19)],
    [new Date(2027, 0, 31), new Date(2027, 1, 28, 19)],
    [new Date(2028, 0, 31), new Date(2028, 1, 29, 19)],
    [new Date(2027, 11, 31, 23, 59), new Date(2028, 0, 31, 19)],
  ])("maps takenAt=%s to %s", (takenAt, expected) => {
    expect(getNextReminderAt(MONTHLY_SPOT, getCalendarDay(takenAt), 19)).toEqual(expected);
  });

  it("keeps the local hour across a daylight-saving change", () => {
    const takenAt = new Date(2027, 1, 20, 19);

    const reminderAt = getNextReminderAt(MONTHLY_SPOT, getCalendarDay(takenAt), 19);

    expect(reminderAt.getTimezoneOffset()).not.toBe(takenAt.getTimezoneOffset());
    expect(reminderAt.getHours()).toBe(19);
  });

  it("moves a reminder in the skipped daylight-saving hour to the next hour", () => {
    const reminderAt = getNextReminderAt(MONTHLY_SPOT, "2027-02-14", 2);

    expect(reminderAt).toEqual(new Date(2027, 2, 14, 3));
  });

  it.each([
    ["an archived spot", { ...MONTHLY_SPOT, status: "archived" }, "2027-01-01"],
    ["reminderMonths=0", { ...MONTHLY_SPOT, reminderMonths: 0 }, "2027-01-01"],
    ["a spot without photos", MONTHLY_SPOT, null],
  ])("returns null for %s", (_description, spot, startDay) => {
    expect(getNextReminderAt(spot, startDay, 19)).toBeNull();
  });

  it("always falls reminderMonths calendar months later", () => {
    fc.assert(
      fc.property(
        fc.date({ min: new Date(2000, 0), max: new Date(2040, 0), noInvalidDate: true }),
        fc.constantFrom(1, 3, 6, 12),
        fc.integer({ min: 0, max: 23 }),
        (takenAt, reminderMonths, hour) => {
          const reminderAt = getNextReminderAt(
            { ...MONTHLY_SPOT, reminderMonths },
            getCalendarDay(takenAt),
            hour,
          );
          expect(differenceInCalendarMonths(reminderAt, takenAt)).toBe(reminderMonths);
        },
      ),
      { seed: 1 },
    );
  });
});

describe("selectSchedulableReminders", () => {
  const now = new Date(2027, 0, 1);

  it("drops a reminder that is already due", () => {
    expect(selectSchedulableReminders([{ spotId: "due", fireAt: now }], now)).toEqual([]);
  });

  it("keeps the 64 soonest of 70 reminders", () => {
    const reminders = Array.from({ length: 70 }, (_, index) => ({
      spotId: String(index),
      fireAt: addDays(now, index + 1),
    }));

    expect(selectSchedulableReminders([...reminders].reverse(), now)).toEqual(
      reminders.slice(0, 64),
    );
  });
});
