import { createClock } from "./clock";

afterEach(() => jest.useRealTimers());

it("reads the system time on every call", () => {
  const clock = createClock();

  jest.useFakeTimers({ now: new Date("2027-03-01T12:00:00Z") });

  expect(clock.getNow()).toEqual(new Date("2027-03-01T12:00:00Z"));
});
