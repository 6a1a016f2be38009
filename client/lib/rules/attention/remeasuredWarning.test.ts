import { getRemeasuredWarning } from "./remeasuredWarning";

const ELEVATED = { level: "elevated", takenOn: "2027-01-10" };

it("keeps the stronger of two lowered warnings", () => {
  const loweredWarning = { attention: { level: "moderate" }, takenOn: "2027-02-10" };

  expect(getRemeasuredWarning(ELEVATED, { loweredWarning, newUrgency: "low" })).toEqual(ELEVATED);
});

it("drops a warning whose level has returned", () => {
  expect(
    getRemeasuredWarning(ELEVATED, { loweredWarning: null, newUrgency: "elevated" }),
  ).toBeNull();
});
