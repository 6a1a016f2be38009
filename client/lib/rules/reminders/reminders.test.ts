import { differenceInCalendarMonths } from "date-fns";
import fc from "fast-check";

import { getCalendarDay } from "@/lib/rules/photos/calendarDays";

import { getDueAt } from "./reminders";

const MONTHLY_SPOT = { status: "active", reminderMonths: 1, selfCheckedAt: null };
const TIME = { reminderHour: 19, reminderMinute: 0 };
const NOW = new Date(2027, 5, 15, 12);

describe("getDueAt", () => {
  it.each([
    [new Date(2027, 0, 8, 9, 41), new Date(2027, 1, 8, 19)],
    [new Date(2027, 0, 31), new Date(2027, 1, 28, 19)],
    [new Date(2028, 0, 31), new Date(2028, 1, 29, 19)],
    [new Date(2027, 11, 31, 23, 59), new Date(2028, 0, 31, 19)],
  ])("maps takenAt=%s to %s", (takenAt, expected) => {
    expect(getDueAt(MONTHLY_SPOT, getCalendarDay(takenAt), TIME, NOW)).toEqual(expected);
  });

  it("keeps reminderMinute", () => {
    const time = { reminderHour: 7, reminderMinute: 45 };

    expect(getDueAt(MONTHLY_SPOT, "2027-01-08", time, NOW)).toEqual(new Date(2027, 1, 8, 7, 45));
  });

  it("applies to a zone, which has no status", () => {
    const zone = { reminderMonths: 6, selfCheckedAt: null };

    expect(getDueAt(zone, "2027-01-08", TIME, NOW)).toEqual(new Date(2027, 6, 8, 19));
  });

  it("keeps the local hour across a daylight-saving change", () => {
    const takenAt = new Date(2027, 1, 20, 19);

    const reminderAt = getDueAt(MONTHLY_SPOT, getCalendarDay(takenAt), TIME, NOW);

    expect(reminderAt.getTimezoneOffset()).not.toBe(takenAt.getTimezoneOffset());
    expect(reminderAt.getHours()).toBe(19);
  });

  it("moves a reminder in the skipped daylight-saving hour to the next hour", () => {
    const reminderAt = getDueAt(MONTHLY_SPOT, "2027-02-14", { ...TIME, reminderHour: 2 }, NOW);

    expect(reminderAt).toEqual(new Date(2027, 2, 14, 3));
  });

  it.each([
    ["an archived spot", { ...MONTHLY_SPOT, status: "archived" }, "2027-01-01"],
    ["reminderMonths=0", { ...MONTHLY_SPOT, reminderMonths: 0 }, "2027-01-01"],
    ["a spot without photos", MONTHLY_SPOT, null],
  ])("returns null for %s", (_description, spot, startDay) => {
    expect(getDueAt(spot, startDay, TIME, NOW)).toBeNull();
  });

  it("always falls reminderMonths calendar months later", () => {
    fc.assert(
      fc.property(
        fc.date({ min: new Date(2000, 0), max: new Date(2040, 0), noInvalidDate: true }),
        fc.constantFrom(1, 3, 6, 12),
        fc.integer({ min: 0, max: 23 }),
        (takenAt, reminderMonths, hour) => {
          const reminderAt = getDueAt(
            { ...MONTHLY_SPOT, reminderMonths },
            getCalendarDay(takenAt),
            { ...TIME, reminderHour: hour },
            NOW,
          );
          expect(differenceInCalendarMonths(reminderAt, takenAt)).toBe(reminderMonths);
        },
      ),
      { seed: 1 },
    );
  });
});

describe("getDueAt with selfCheckedAt", () => {
  it("postpones an overdue item to a month after it", () => {
    const spot = { ...MONTHLY_SPOT, selfCheckedAt: NOW };

    expect(getDueAt(spot, "2026-01-08", TIME, NOW)).toEqual(new Date(2027, 6, 15, 19));
  });

  it("keeps a due date that is more than a month after it", () => {
    const spot = { ...MONTHLY_SPOT, reminderMonths: 12, selfCheckedAt: NOW };

    expect(getDueAt(spot, "2027-01-08", TIME, NOW)).toEqual(new Date(2028, 0, 8, 19));
  });

  it("ignores a value after the clock", () => {
    const spot = { ...MONTHLY_SPOT, selfCheckedAt: new Date(2035, 0, 1) };

    expect(getDueAt(spot, "2027-01-08", TIME, NOW)).toEqual(new Date(2027, 1, 8, 19));
  });
});
