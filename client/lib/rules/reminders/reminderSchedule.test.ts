import { addDays, differenceInCalendarDays, min } from "date-fns";
import { range } from "es-toolkit";
import fc from "fast-check";

import { setReminderTime } from "./reminders";
import { buildReminderSchedule, getLegacySpotId } from "./reminderSchedule";

const TIME = { reminderHour: 7, reminderMinute: 45 };
const NOW = new Date(2027, 0, 1, 12);

function createTime(monthIndex: number, day: number, year = 2027) {
  return new Date(year, monthIndex, day, 7, 45);
}

function listFireTimes(dueDates: Date[], now = NOW, time = TIME) {
  return buildReminderSchedule(dueDates, time, now).map(({ fireAt }) => fireAt);
}

it("is empty without due dates", () => {
  expect(listFireTimes([])).toEqual([]);
});

it("repeats a reminder after a week, and then monthly", () => {
  expect(listFireTimes([createTime(1, 10)]).slice(0, 4)).toEqual([
    createTime(1, 10),
    createTime(1, 17),
    createTime(2, 17),
    createTime(3, 17),
  ]);
});

it("gives 40 items that are due together the schedule of one", () => {
  const dueDates = range(40).map(() => createTime(1, 10));

  expect(listFireTimes(dueDates)).toEqual(listFireTimes([createTime(1, 10)]));
});

it("gives long overdue items one shared reminder a month", () => {
  const dueDates = [createTime(5, 20, 2025), createTime(2, 3, 2026), createTime(9, 28, 2026)];

  expect(listFireTimes(dueDates)).toEqual(range(12).map((month) => createTime(month, 27)));
});

it("returns to the 31st after a shorter month", () => {
  expect(listFireTimes([createTime(11, 24, 2026)]).slice(0, 3)).toEqual([
    createTime(0, 31),
    createTime(1, 28),
    createTime(2, 31),
  ]);
});

it("does not carry the skipped daylight-saving hour into the repeats", () => {
  const time = { reminderHour: 2, reminderMinute: 30 };
  const dueAt = setReminderTime(new Date(2027, 2, 14), time);

  expect(listFireTimes([dueAt], NOW, time)[1]).toEqual(new Date(2027, 2, 21, 2, 30));
});

it("tells a version 1 id from a current one", () => {
  const [{ id }] = buildReminderSchedule([createTime(1, 10)], TIME, NOW);

  expect([getLegacySpotId("spot-1"), getLegacySpotId(id)]).toEqual(["spot-1", null]);
});

describe("for any due dates and time of day", () => {
  const scenarios = fc
    .record({
      dayOffsets: fc.array(fc.integer({ min: -900, max: 366 }), {
        minLength: 1,
        maxLength: 120,
        size: "max",
      }),
      reminderHour: fc.integer({ min: 0, max: 23 }),
      reminderMinute: fc.integer({ min: 0, max: 59 }),
      now: fc.date({ min: new Date(2026, 0), max: new Date(2029, 0), noInvalidDate: true }),
    })
    .map(({ dayOffsets, now, ...time }) => {
      const dueDates = dayOffsets.map((offset) => setReminderTime(addDays(now, offset), time));
      return { dueDates, time, now, fireTimes: listFireTimes(dueDates, now, time) };
    });

  function assertProperty(predicate) {
    fc.assert(fc.property(scenarios, predicate), { seed: 1 });
  }

  it("fits the 64 pending notifications of iOS", () => {
    assertProperty(({ fireTimes }) => fireTimes.length <= 64);
  });

  it("has only future reminders", () => {
    assertProperty(({ fireTimes, now }) => fireTimes.every((fireAt) => fireAt > now));
  });

  it("has no reminder before the first item is due", () => {
    assertProperty(({ fireTimes, dueDates }) => fireTimes[0] >= min(dueDates));
  });

  it("has the next due date", () => {
    assertProperty(({ fireTimes, dueDates, now }) => {
      const futureDates = dueDates.filter((dueAt) => dueAt > now);
      if (futureDates.length > 0) expect(fireTimes).toContainEqual(min(futureDates));
    });
  });

  it("spaces the first 12 reminders 1 to 31 days apart", () => {
    assertProperty(({ fireTimes }) =>
      range(11)
        .map((index) => differenceInCalendarDays(fireTimes[index + 1], fireTimes[index]))
        .every((dayCount) => dayCount >= 1 && dayCount <= 31),
    );
  });

  it("keeps the later reminders in place when it is rebuilt after the first", () => {
    assertProperty(({ fireTimes, dueDates, time }) => {
      const rebuiltTimes = listFireTimes(dueDates, fireTimes[0], time);
      expect(rebuiltTimes).toEqual(expect.arrayContaining(fireTimes.slice(1)));
    });
  });
});
