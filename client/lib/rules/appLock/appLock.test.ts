import { addSeconds } from "date-fns";

import { shouldLockAfter } from "./appLock";

const STARTED_AT = new Date(2027, 2, 10, 12);

it.each([
  { seconds: 0, isForSystemUi: false, expected: false },
  { seconds: 59, isForSystemUi: false, expected: false },
  { seconds: 60, isForSystemUi: false, expected: true },
  { seconds: -1, isForSystemUi: false, expected: true },
  { seconds: 599, isForSystemUi: true, expected: false },
  { seconds: 600, isForSystemUi: true, expected: true },
])(
  "returns $expected after $seconds s with isForSystemUi=$isForSystemUi",
  ({ seconds, isForSystemUi, expected }) => {
    const period = { startedAt: STARTED_AT, isForSystemUi };

    expect(shouldLockAfter(period, addSeconds(STARTED_AT, seconds))).toBe(expected);
  },
);
